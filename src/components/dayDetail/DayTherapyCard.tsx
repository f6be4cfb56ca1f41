import type { ReactElement } from 'react';

import { useAppServices } from '../../contexts/ServicesContext';
import { sumTherapyMinutesByDate } from '../../domain/therapyMinutes';
import { useClockValue, useToday } from '../../hooks/useClockValue';
import { useLiveSessions } from '../../hooks/useLiveSessions';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import type { LocalDate } from '../../schemas/primitives';
import type { TherapySession } from '../../schemas/therapySession';
import { getCurrentMinuteOfDay } from '../../services/currentTime';
import { DayStrip } from '../charts/DayStrip';
import { toStripSession } from '../charts/toStripSession';
import { Card } from '../ui/Card';
import { CardFigure } from '../ui/CardFigure';
import { EmptyCard } from '../ui/EmptyCard';
import { Notice } from '../ui/Notice';

import { SessionRow } from './SessionRow';

interface DayTherapyCardProps {
  date: LocalDate;
  storedSessions: readonly TherapySession[];
}

export function DayTherapyCard({ date, storedSessions }: DayTherapyCardProps): ReactElement {
  const { clock } = useAppServices();
  const isToday = date === useToday();
  const nowMinute = useClockValue(getCurrentMinuteOfDay);
  const sessions = useLiveSessions(storedSessions);
  const title = getText('dayDetail.therapy.title');

  if (sessions.length === 0) {
    const message = getText(`dayDetail.therapy.${isToday ? 'emptyToday' : 'empty'}`);
    return <EmptyCard label={title} icon="zap" message={message} />;
  }

  const duration = formatDuration(sumTherapyMinutesByDate(sessions).get(date) ?? 0);
  const sessionCount = getText('common.sessionCount', { count: sessions.length });
  const hasOtherTimeZone = sessions.some(
    ({ startedAt, utcOffsetMinutes }) => utcOffsetMinutes !== clock.getUtcOffsetMinutes(startedAt),
  );
  return (
    <Card label={title} accessory={<CardFigure value={duration} suffix={sessionCount} />}>
      <DayStrip
        label={getText('dayDetail.therapy.stripLabel', { sessions: sessionCount, duration })}
        sessions={sessions.map((session) => toStripSession(session, date))}
        nowMinute={isToday ? nowMinute : undefined}
      />
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} date={date} />
      ))}
      {hasOtherTimeZone && (
        <Notice tone="neutral" icon="globe" message={getText('dayDetail.therapy.otherTimeZone')} />
      )}
    </Card>
  );
}
