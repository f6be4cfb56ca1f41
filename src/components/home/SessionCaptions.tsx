import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HomeState } from '../../domain/homeState';
import { isInNightWindow } from '../../domain/nightWindow';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useCurrentTimeHHmm } from '../../hooks/useHomeState';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { selectDeviceProgram, selectSessionMinutes } from '../../stores/deviceStore';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';

import { getStateName } from './stateName';

/** Under the ring: what to do next, or the program and the night mode that the device confirmed. */
export function SessionCaptions({ state }: { state: HomeState }): ReactElement {
  const program = useDeviceState(selectDeviceProgram);
  const minutes = useDeviceState(selectSessionMinutes);
  const timeHHmm = useCurrentTimeHHmm();
  const { formatTimeHHmm } = useTimeFormat();

  if ('isEstimate' in state && state.isEstimate)
    return <Caption text={getText('home.estimateCaption')} />;
  const name = getStateName(state);
  if (name !== 'running' && name !== 'waiting' && name !== 'ready' && name !== 'nightPause') {
    return <Caption text={getText(`home.states.${name}.caption`)} />;
  }

  const isNightModeActive = program.sleepMode !== 'off' && isInNightWindow(timeHHmm, program);
  const pattern = getText(`device.pattern.${program.pattern}`);
  const mode = getText(`device.sleepMode.${program.sleepMode}`);
  return (
    <View className="gap-1">
      {(name === 'running' || !isNightModeActive) && (
        <Caption icon="activity" text={getText('home.program', { pattern, minutes })} />
      )}
      {isNightModeActive && (
        <Caption
          icon="moon"
          text={getText('home.nightUntil', { mode, time: formatTimeHHmm(program.nightEnd) })}
        />
      )}
    </View>
  );
}

function Caption({ icon, text }: { icon?: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {icon && <Icon name={icon} size={15} color="textMuted" />}
      <AppText variant="secondary" color="textMuted" className="shrink text-center">
        {text}
      </AppText>
    </View>
  );
}
