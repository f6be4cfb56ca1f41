import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MAIN_METRIC_IDS, METRIC_GROUPS, METRICS } from '../../domain/metrics';
import { TREND_INTERVALS } from '../../domain/trendSeries';
import type { Trends } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';

export function TrendPickers({ trends }: { trends: Trends }): ReactElement {
  return (
    <View className="gap-2.5">
      <View
        role="radiogroup"
        aria-label={getText('trends.groupPicker')}
        className="flex-row flex-wrap gap-1.5"
      >
        {METRIC_GROUPS.map((group) => (
          <Chip
            key={group}
            role="radio"
            label={getText(`trends.groups.${group}`)}
            isSelected={group === METRICS[trends.series.metricId].group}
            onPress={() => trends.selectMetric(MAIN_METRIC_IDS[group])}
            className="grow !px-1.5"
          />
        ))}
      </View>
      <SegmentedControl
        label={getText('trends.intervalPicker')}
        options={TREND_INTERVALS.map((value) => ({
          value,
          label: getText(`trends.intervals.${value}`),
        }))}
        value={trends.position.interval}
        onChange={trends.selectInterval}
      />
    </View>
  );
}
