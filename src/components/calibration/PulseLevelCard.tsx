import { range } from 'd3-array';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getText } from '../../locales';
import { MAX_LEVEL } from '../../schemas/primitives';
import type { CalibrationState } from '../../stores/calibrationStore';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

const LEVELS_PER_BAR = 4;
const LOWEST_BAR_FLEX = 14;

type ActiveState = Exclude<CalibrationState, { phase: 'idle' | 'aborted' }>;

export function PulseLevelCard({ state }: { state: ActiveState }): ReactElement {
  // Pulses rise for up to 100 seconds without a touch, and a screen lock would abort them.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const level = getShownLevel(state);
  const pendingName = state.phase === 'stopping' ? 'stopping' : 'starting';
  const captionName = state.phase === 'pulsing' ? 'prompt' : 'saving';
  return (
    <Card className="grow justify-center">
      <View className="items-center gap-1">
        <AppText variant="label" color="primary">
          {getText('calibration.pulses.label')}
        </AppText>
        <AppText
          variant="countdown"
          className="px-1 text-center"
          style={{ fontVariant: ['tabular-nums'] }}
        >
          {level === null
            ? getText(`calibration.pulses.${pendingName}`)
            : getText('calibration.pulses.level', { level })}
        </AppText>
      </View>
      <LevelBars level={level ?? 0} />
      <AppText weight="semibold" className="min-h-11 text-center">
        {getText(`calibration.pulses.${level === null ? 'waiting' : captionName}`)}
      </AppText>
    </Card>
  );
}

function LevelBars({ level }: { level: number }): ReactElement {
  return (
    <View aria-hidden className="max-h-48 min-h-20 grow gap-2">
      <View className="flex-1 flex-row gap-1">
        {range(0, MAX_LEVEL, LEVELS_PER_BAR).map((barLevel) => (
          <View key={barLevel} className="flex-1">
            <View style={{ flex: MAX_LEVEL - barLevel }} />
            <View
              className={`rounded-full ${barLevel < level ? 'bg-primary' : 'bg-track'}`}
              style={{ flex: LOWEST_BAR_FLEX + barLevel }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row justify-between">
        <AppText variant="subtitle" color="textMuted">
          {getText('calibration.pulses.lowest')}
        </AppText>
        <AppText variant="subtitle" color="textMuted">
          {getText('calibration.pulses.highest')}
        </AppText>
      </View>
    </View>
  );
}

function getShownLevel(state: ActiveState): number | null {
  if (state.phase === 'stopping') return null;
  return state.phase === 'pulsing' ? state.confirmedLevel : state.thresholdLevel;
}
