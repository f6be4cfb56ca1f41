import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getLocalDate } from '../../domain/localDate';
import { getSessionSpanOnDate } from '../../domain/therapyMinutes';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import type { LocalDate } from '../../schemas/primitives';
import type { EndReason, TherapySession } from '../../schemas/therapySession';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { type Tone, TONE_COLORS } from '../ui/tones';

const APPEARANCE_BY_STATE: Record<EndReason | 'running', { icon: IconName; tone: Tone }> = {
  running: { icon: 'zap', tone: 'primary' },
  completed: { icon: 'check', tone: 'success' },
  user_stop: { icon: 'stop-circle', tone: 'neutral' },
  low_battery: { icon: 'battery', tone: 'warning' },
  electrode_off: { icon: 'zap-off', tone: 'warning' },
  disconnected: { icon: 'bluetooth', tone: 'warning' },
};

interface SessionRowProps {
  session: TherapySession;
  date: LocalDate;
}

export function SessionRow({ session, date }: SessionRowProps): ReactElement {
  const { formatTime } = useTimeFormat();
  const { startedAt, endedAt, utcOffsetMinutes } = session;
  const state = session.endReason ?? 'running';
  const { icon, tone } = APPEARANCE_BY_STATE[state];
  const start = formatTime(startedAt, utcOffsetMinutes);
  const midnightNote = getMidnightNote(session, date);

  return (
    <View accessible className="flex-row items-center gap-3 border-t border-border pt-3">
      <IconCircle icon={icon} tone={tone} size={40} />
      <View className="flex-1">
        <AppText weight="bold">
          {endedAt === null
            ? getText('dayDetail.therapy.since', { start })
            : getText('dayDetail.therapy.timeRange', {
                start,
                end: formatTime(endedAt, utcOffsetMinutes),
              })}
        </AppText>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <AppText variant="secondary" color="textMuted" className="shrink">
            {getText('dayDetail.therapy.details', {
              minutes: session.actualMinutes,
              level: session.meanLevel,
            })}
          </AppText>
          <AppText
            variant="secondary"
            weight="semibold"
            color={TONE_COLORS[tone].foreground}
            className="shrink"
          >
            {getText(`dayDetail.therapy.states.${state}`)}
          </AppText>
        </View>
        {midnightNote !== null && (
          <AppText variant="caption" color="textMuted">
            {midnightNote}
          </AppText>
        )}
      </View>
    </View>
  );
}

/** Null if the whole of `session` falls on `date`. */
function getMidnightNote(session: TherapySession, date: LocalDate): string | null {
  const { startMinute, endMinute } = getSessionSpanOnDate(session, date);
  const minuteCount = endMinute - startMinute;
  if (minuteCount === session.actualMinutes) return null;

  const startDate = getLocalDate(session.startedAt, session.utcOffsetMinutes);
  return getText(`dayDetail.therapy.${startDate < date ? 'startedDayBefore' : 'endedDayAfter'}`, {
    duration: formatDuration(minuteCount),
  });
}
