import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listMetricIds, METRIC_GROUPS, type MetricId } from '../../domain/metrics';
import type { Trends } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { getMetricLabel } from '../../locales/formatMetric';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Sheet } from '../ui/Sheet';

interface ComparisonSheetProps {
  trends: Trends;
  onClose: () => void;
}

export function ComparisonSheet({ trends, onClose }: ComparisonSheetProps): ReactElement {
  function handleSelect(metricId: MetricId): void {
    trends.selectComparison(metricId);
    onClose();
  }

  return (
    <Sheet title={getText('trends.comparison.title')} onClose={onClose}>
      {METRIC_GROUPS.map((group) => {
        const metricIds = listMetricIds(group).filter((id) => id !== trends.series.metricId);
        if (metricIds.length === 0) return null;
        const label = getText(`trends.groups.${group}`);
        return (
          <View key={group} className="gap-2">
            <AppText role="heading" variant="label">
              {label}
            </AppText>
            <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
              {metricIds.map((metricId) => (
                <Chip
                  key={metricId}
                  role="radio"
                  label={getMetricLabel(metricId)}
                  isSelected={metricId === trends.comparison?.series.metricId}
                  onPress={() => handleSelect(metricId)}
                />
              ))}
            </View>
          </View>
        );
      })}
    </Sheet>
  );
}
