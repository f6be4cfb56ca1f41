import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MS_PER_SECOND } from '../../domain/timeUnits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useClockValue } from '../../hooks/useClockValue';
import { formatCountdown } from '../../locales/format';
import type { ColorName } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ProgressRing } from '../ui/ProgressRing';

export const RING_SIZE = 208;

interface CountdownProps {
  deadline: number;
  /** The duration that a full ring stands for. */
  totalMs: number;
  label: string;
  detail: string;
  color: ColorName;
}

/** The only component that renders every second. */
export function Countdown({
  deadline,
  totalMs,
  label,
  detail,
  color,
}: CountdownProps): ReactElement {
  const remainingMs = useClockValue(
    (clock) =>
      Math.max(0, Math.ceil((deadline - clock.getNowMs()) / MS_PER_SECOND) * MS_PER_SECOND),
    { periodMs: MS_PER_SECOND, anchorMs: deadline },
  );
  useAnnouncement(`${label}. ${detail}`);
  const text = formatCountdown(remainingMs);
  return (
    <ProgressRing size={RING_SIZE} fraction={remainingMs / totalMs} color={color}>
      <View accessible role="timer" className="items-center">
        <AppText
          variant="compact"
          weight="extrabold"
          color={color === 'primary' ? 'primary' : 'textMuted'}
          className="uppercase tracking-[0.8px]"
        >
          {label}
        </AppText>
        <AppText
          variant={text.includes(':') ? 'countdown' : 'title'}
          style={{ fontVariant: ['tabular-nums'] }}
          className="my-0.5 px-1"
        >
          {text}
        </AppText>
        <AppText variant="subtitle" color="textMuted">
          {detail}
        </AppText>
      </View>
    </ProgressRing>
  );
}
