import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { summarizeNightTherapy } from '../../domain/nightTherapy';
import { useDeviceState } from '../../hooks/useDeviceState';
import { useLiveSessions } from '../../hooks/useLiveSessions';
import { getText } from '../../locales';
import { formatDuration } from '../../locales/format';
import type { LocalDate } from '../../schemas/primitives';
import type { TherapySession } from '../../schemas/therapySession';
import { selectDeviceProgram } from '../../stores/deviceStore';
import { LinkCard } from '../ui/LinkCard';

interface NightTherapyCardProps {
  nightOf: LocalDate;
  storedSessions: readonly TherapySession[];
}

export function NightTherapyCard({ nightOf, storedSessions }: NightTherapyCardProps): ReactElement {
  const navigation = useNavigation();
  // Past settings are not stored, so the current night window applies to every night.
  const program = useDeviceState(selectDeviceProgram);
  const sessions = useLiveSessions(storedSessions);
  const { sessionCount, minuteCount, firstDate } = summarizeNightTherapy(
    sessions,
    nightOf,
    program,
  );
  const subtitle =
    sessionCount === 0
      ? getText('sleep.therapy.none')
      : getText('sleep.therapy.summary', {
          sessions: getText('common.sessionCount', { count: sessionCount }),
          duration: formatDuration(minuteCount),
        });

  return (
    <LinkCard
      icon="zap"
      title={getText('sleep.therapy.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('DayDetail', { date: firstDate })}
    />
  );
}
