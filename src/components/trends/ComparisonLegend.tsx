import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import type { MetricTrend } from '../../hooks/useTrends';
import { getText } from '../../locales';
import { getMetricLabel } from '../../locales/formatMetric';
import { COMPARISON_DASH, LINE_WIDTH } from '../charts/PlotPage';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

import { formatComparisonValue, formatLabeledComparison } from './formatComparisonValue';

interface ComparisonLegendProps {
  comparison: MetricTrend;
  selectedIndex: number;
  onRemove: () => void;
}

export function ComparisonLegend({
  comparison,
  selectedIndex,
  onRemove,
}: ComparisonLegendProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center gap-2.5">
      <Svg width={23} height={4}>
        <Path
          d="M0 2H23"
          stroke={colors.chartComparison}
          strokeWidth={LINE_WIDTH}
          strokeDasharray={COMPARISON_DASH}
        />
      </Svg>
      <View
        accessible
        role="group"
        aria-label={formatLabeledComparison(comparison, selectedIndex)}
        className="flex-1"
      >
        <AppText variant="caption" weight="semibold" color="chartComparison">
          {getText('trends.comparison.legend', {
            metric: getMetricLabel(comparison.series.metricId),
          })}
        </AppText>
        <AppText weight="bold" color="onDark">
          {formatComparisonValue(comparison, selectedIndex)}
        </AppText>
      </View>
      <IconButton
        icon="x"
        variant="onDark"
        label={getText('trends.comparison.remove')}
        onPress={onRemove}
      />
    </View>
  );
}
