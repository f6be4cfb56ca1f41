import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { addDays } from '../../domain/localDate';
import type { UsualSleep } from '../../domain/usualSleep';
import { useToday } from '../../hooks/useClockValue';
import { useSleepNight } from '../../hooks/useSleepNight';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import { formatMetricValue } from '../../locales/formatMetric';
import type { SleepDimension, SleepNight } from '../../schemas/sleepNight';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardFigure } from '../ui/CardFigure';
import { DetailRow } from '../ui/DetailRow';
import { Icon } from '../ui/Icon';
import { LinkCard } from '../ui/LinkCard';
import { QueryContent } from '../ui/QueryContent';
import { Touchable } from '../ui/Touchable';

import { formatSleepComparison, getDimensionLabel } from './formatSleep';

const ROW_DIMENSIONS: readonly SleepDimension[] = ['efficiencyPct', 'awakenings'];

export function LastNightCard(): ReactElement {
  const navigation = useNavigation();
  const nightOf = addDays(useToday(), -1);
  const query = useSleepNight(nightOf);

  function openNight(): void {
    navigation.navigate('SleepNight', { nightOf });
  }

  return (
    <QueryContent query={query} loadingHeight={96}>
      {({ night, usualSleep }) =>
        night ? (
          <Touchable onPress={openNight}>
            <LastNightSummary night={night} usualSleep={usualSleep} />
          </Touchable>
        ) : (
          <LinkCard
            icon="moon"
            title={getText('sleep.lastNight.title')}
            subtitle={getText('sleep.lastNight.empty')}
            onPress={openNight}
          />
        )
      }
    </QueryContent>
  );
}

interface LastNightSummaryProps {
  night: SleepNight;
  usualSleep: UsualSleep | null;
}

function LastNightSummary({ night, usualSleep }: LastNightSummaryProps): ReactElement {
  return (
    <Card
      label={getText('sleep.lastNight.title')}
      accessory={
        <CardFigure
          value={formatDuration(night.totalSleepMin)}
          suffix={getText('sleep.lastNight.asleep')}
        />
      }
    >
      {ROW_DIMENSIONS.map((dimension) => (
        <DetailRow
          key={dimension}
          label={getDimensionLabel(dimension)}
          value={formatMetricValue(dimension, night[dimension])}
        />
      ))}
      <View className="flex-row items-center gap-3 border-t border-border pt-3">
        <AppText variant="secondary" color="textMuted" className="flex-1">
          {usualSleep
            ? formatSleepComparison(night, usualSleep)
            : getText('sleep.lastNight.details')}
        </AppText>
        <Icon name="chevron-right" />
      </View>
    </Card>
  );
}
