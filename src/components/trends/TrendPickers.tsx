import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  MAIN_METRIC_IDS,
  METRIC_GROUPS,
  type MetricGroup,
  type MetricId,
} from '../../domain/metrics';
import { TREND_INTERVALS, type TrendInterval } from '../../domain/trendSeries';
import { getText } from '../../locales';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';

interface TrendPickersProps {
  selectedGroup: MetricGroup;
  interval: TrendInterval;
  onSelectMetric: (metricId: MetricId) => void;
  onSelectInterval: (interval: TrendInterval) => void;
}

export const TrendPickers = memo(function TrendPickers({
  selectedGroup,
  interval,
  onSelectMetric,
  onSelectInterval,
}: TrendPickersProps): ReactElement {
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
            isSelected={group === selectedGroup}
            onPress={() => onSelectMetric(MAIN_METRIC_IDS[group])}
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
        value={interval}
        onChange={onSelectInterval}
      />
    </View>
  );
});
