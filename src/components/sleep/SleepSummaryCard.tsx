import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { clampNumber } from '../../domain/numbers';
import type { UsualSleep } from '../../domain/usualSleep';
import { getText } from '../../locales';
import { formatDuration, formatPercent } from '../../locales/format';
import type { SleepNight } from '../../schemas/sleepNight';
import { TYPE_SCALE } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { ProgressRing } from '../ui/ProgressRing';

import { formatSleepComparison, getDimensionLabel } from './formatSleep';

const RING_SIZE = 120;
const MIN_TEXT_WIDTH = 150;

interface SleepSummaryCardProps {
  night: SleepNight;
  usualSleep: UsualSleep | null;
}

export function SleepSummaryCard({ night, usualSleep }: SleepSummaryCardProps): ReactElement {
  const scale = clampNumber(useWindowDimensions().fontScale, 1, TYPE_SCALE.figure.maxScale);
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-center gap-3">
        <View accessible className="grow gap-1" style={{ flexBasis: MIN_TEXT_WIDTH * scale }}>
          <AppText variant="label">{getDimensionLabel('totalSleepMin')}</AppText>
          <AppText variant="title">{formatDuration(night.totalSleepMin)}</AppText>
          {usualSleep && (
            <>
              <AppText variant="secondary" color="textMuted">
                {formatSleepComparison(night, usualSleep)}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {getText('sleep.usualSummary', {
                  duration: formatDuration(usualSleep.totalSleepMin),
                  efficiency: formatPercent(usualSleep.efficiencyPct),
                })}
              </AppText>
            </>
          )}
        </View>
        <View accessible>
          <ProgressRing size={RING_SIZE * scale} fraction={night.efficiencyPct / 100}>
            <AppText variant="figure">{formatPercent(night.efficiencyPct)}</AppText>
            <AppText variant="compact" weight="medium" color="textMuted">
              {getText('sleep.efficiency')}
            </AppText>
          </ProgressRing>
        </View>
      </View>
    </Card>
  );
}
