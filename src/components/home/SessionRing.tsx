import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { HomeState } from '../../domain/homeState';
import { parseTimeHHmm, wrapMinuteOfDay } from '../../domain/timeOfDay';
import { MS_PER_MINUTE } from '../../domain/timeUnits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { selectDeviceProgram, selectSessionMinutes } from '../../stores/deviceStore';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { ProgressRing } from '../ui/ProgressRing';
import type { Tone } from '../ui/tones';

import { Countdown, RING_SIZE } from './Countdown';
import { getStateName, type StateName } from './stateName';

type StaticStateName = Exclude<StateName, 'running' | 'waiting'>;

const STATE_ICONS: Record<StaticStateName, { icon: IconName; tone: Tone }> = {
  connecting: { icon: 'bluetooth', tone: 'primary' },
  ready: { icon: 'check', tone: 'success' },
  starting: { icon: 'play', tone: 'primary' },
  stopping: { icon: 'stop-circle', tone: 'neutral' },
  deviceOff: { icon: 'power', tone: 'neutral' },
  outOfRange: { icon: 'radio', tone: 'neutral' },
  bluetoothUnavailable: { icon: 'bluetooth', tone: 'warning' },
  nightPause: { icon: 'moon', tone: 'primary' },
  user_stop: { icon: 'stop-circle', tone: 'neutral' },
  low_battery: { icon: 'battery-charging', tone: 'warning' },
  electrode_off: { icon: 'zap-off', tone: 'warning' },
  startUnconfirmed: { icon: 'help-circle', tone: 'warning' },
  stopUnconfirmed: { icon: 'alert-triangle', tone: 'danger' },
};

export function SessionRing({ state }: { state: HomeState }): ReactElement {
  const { formatTime } = useTimeFormat();
  const program = useDeviceState(selectDeviceProgram);
  const sessionMinutes = useDeviceState(selectSessionMinutes);

  if (state.kind === 'running') {
    return (
      <Countdown
        deadline={state.endsAt}
        totalMs={sessionMinutes * MS_PER_MINUTE}
        label={getText(state.isEstimate ? 'home.ring.runningEstimate' : 'home.ring.running')}
        detail={getText('home.ring.endsAt', { time: formatTime(state.endsAt) })}
        color={state.isEstimate ? 'textMuted' : 'primary'}
      />
    );
  }
  if (state.kind === 'waiting') {
    return (
      <Countdown
        deadline={state.startsAt}
        totalMs={program.gapMinutes * MS_PER_MINUTE}
        label={getText(state.isEstimate ? 'home.ring.waitingEstimate' : 'home.ring.waiting')}
        detail={getText('home.ring.startsAt', { time: formatTime(state.startsAt) })}
        color={state.isEstimate ? 'textMuted' : 'accent'}
      />
    );
  }
  if (state.kind === 'nightPause' && state.startsAt !== null) {
    const nightMinutes = wrapMinuteOfDay(
      parseTimeHHmm(program.nightEnd) - parseTimeHHmm(program.nightStart),
    );
    return (
      <Countdown
        deadline={state.startsAt}
        totalMs={nightMinutes * MS_PER_MINUTE}
        label={getText('home.ring.nightPause')}
        detail={getText('home.ring.startsAt', { time: formatTime(state.startsAt) })}
        color="accent"
      />
    );
  }

  return <StaticRing name={getStateName(state) as StaticStateName} />;
}

function StaticRing({ name }: { name: StaticStateName }): ReactElement {
  const title = getText(`home.states.${name}.title`);
  useAnnouncement(title);
  return (
    <ProgressRing size={RING_SIZE} fraction={0}>
      <View accessible className="items-center gap-2 px-5">
        <IconCircle size={56} {...STATE_ICONS[name]} />
        <AppText variant="figure" className="text-center">
          {title}
        </AppText>
      </View>
    </ProgressRing>
  );
}
