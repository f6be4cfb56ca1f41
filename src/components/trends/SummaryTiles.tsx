import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { MetricId } from '../../domain/metrics';
import type { TrendPoint } from '../../domain/trendSeries';
import { summarizePoints } from '../../domain/trendSummary';
import { getText } from '../../locales';
import { formatMetricParts } from '../../locales/formatMetric';
import { formatPointValue } from '../../locales/formatTrend';
import { AppText } from '../ui/AppText';

const STATISTIC_NAMES = ['lowest', 'average', 'highest'] as const;

interface SummaryTilesProps {
  metricId: MetricId;
  points: readonly TrendPoint[];
}

export const SummaryTiles = memo(function SummaryTiles({
  metricId,
  points,
}: SummaryTilesProps): ReactElement {
  const summary = summarizePoints(points);
  return (
    <View className="-mx-1 -mb-1 flex-row flex-wrap gap-1.5">
      {STATISTIC_NAMES.map((name) => {
        const label = getText(`trends.summary.${name}`);
        const [figure, unit] = summary ? formatMetricParts(metricId, summary[name]) : ['–'];
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={getText('trends.labeledValue', {
              label,
              value: formatPointValue(metricId, summary?.[name]),
            })}
            className="min-w-[30%] grow items-center rounded-input bg-chartGrid px-0.5 py-2"
          >
            <AppText variant="caption" weight="semibold" color="chartLabel">
              {label}
            </AppText>
            <AppText variant="secondary" weight="bold" color="onDark" className="tracking-[-0.4px]">
              {figure}
              {unit !== undefined && (
                <AppText variant="caption" color="chartLabel">{` ${unit}`}</AppText>
              )}
            </AppText>
          </View>
        );
      })}
    </View>
  );
});
