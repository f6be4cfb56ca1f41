import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sumTherapyMinutesByDate } from '../../domain/therapyMinutes';
import { useClockValue, useToday } from '../../hooks/useClockValue';
import { useLiveSessions } from '../../hooks/useLiveSessions';
import { useSessionsOnDate } from '../../hooks/useSessionsOnDate';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import type { TherapySession } from '../../schemas/therapySession';
import { getCurrentMinuteOfDay } from '../../services/currentTime';
import { DayStrip } from '../charts/DayStrip';
import { toStripSession } from '../charts/toStripSession';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CardFigure } from '../ui/CardFigure';
import { Icon } from '../ui/Icon';
import { QueryContent } from '../ui/QueryContent';
import { Touchable } from '../ui/Touchable';

export function TodayCard(): ReactElement {
  const query = useSessionsOnDate(useToday());
  return (
    <QueryContent query={query} loadingHeight={96}>
      {(sessions) => <TodaySessions storedSessions={sessions} />}
    </QueryContent>
  );
}

function TodaySessions({
  storedSessions,
}: {
  storedSessions: readonly TherapySession[];
}): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const nowMinute = useClockValue(getCurrentMinuteOfDay);
  const sessions = useLiveSessions(storedSessions);
  const duration = formatDuration(sumTherapyMinutesByDate(sessions).get(today) ?? 0);
  const sessionCount = getText('common.sessionCount', { count: sessions.length });

  return (
    <Touchable onPress={() => navigation.navigate('DayDetail', { date: today })}>
      <Card
        label={getText('common.today')}
        accessory={<CardFigure value={duration} suffix={getText('home.today.soFar')} />}
      >
        <DayStrip
          label={getText('home.today.stripLabel', { sessions: sessionCount, duration })}
          sessions={sessions.map((session) => toStripSession(session, today))}
          nowMinute={nowMinute}
        />
        <View className="flex-row items-center justify-between gap-3">
          <AppText variant="secondary" color="textMuted" className="shrink">
            {sessions.length === 0 ? getText('home.today.empty') : sessionCount}
          </AppText>
          <Icon name="chevron-right" />
        </View>
      </Card>
    </Touchable>
  );
}
