import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { listMetricIds, METRICS } from '../../domain/metrics';
import type { Trends } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { getMetricLabel } from '../../locales/formatMetric';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { RadioRow } from '../ui/RadioRow';
import { Sheet } from '../ui/Sheet';
import { Touchable } from '../ui/Touchable';

interface MetricTitleProps {
  trends: Trends;
  color: 'chartLine' | 'primary';
}

/** The metric's name. If its group has other metrics, it is the button that offers them. */
export function MetricTitle({ trends, color }: MetricTitleProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { metricId } = trends.series;
  const { group } = METRICS[metricId];
  const metricIds = listMetricIds(group);
  const groupLabel = getText(`trends.groups.${group}`);
  const title = (
    <AppText variant="heading" color={color} className="shrink">
      {getMetricLabel(metricId)}
    </AppText>
  );
  if (metricIds.length === 1)
    return <View className="min-h-touch shrink justify-center">{title}</View>;

  return (
    <View className="shrink">
      <Touchable
        aria-label={getText('trends.changeMetric', { metric: getMetricLabel(metricId) })}
        onPress={() => setIsSheetOpen(true)}
        className="flex-row items-center gap-1"
      >
        {title}
        <Icon name="chevron-down" color={color} />
      </Touchable>
      {isSheetOpen && (
        <Sheet title={groupLabel} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={groupLabel} className="gap-2">
            {metricIds.map((optionId) => (
              <RadioRow
                key={optionId}
                title={getMetricLabel(optionId)}
                isSelected={optionId === metricId}
                onPress={() => {
                  setIsSheetOpen(false);
                  trends.selectMetric(optionId);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </View>
  );
}
