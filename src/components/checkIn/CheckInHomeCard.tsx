import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useCheckInEntry, useHasDraft } from '../../hooks/useCheckIn';
import { useToday } from '../../hooks/useClockValue';
import { getText } from '../../locales';
import { LinkCard } from '../ui/LinkCard';
import { QueryContent } from '../ui/QueryContent';

export function CheckInHomeCard(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const entryQuery = useCheckInEntry(today);
  const hasDraft = useHasDraft(today);

  // Not the tab, which may be showing the draft of an earlier day.
  function openCheckIn(): void {
    navigation.navigate('CheckInDay', { date: today });
  }

  return (
    <QueryContent query={entryQuery} loadingHeight={24}>
      {(entry) =>
        entry && !hasDraft ? (
          <LinkCard
            icon="check"
            tone="success"
            title={getText('checkIn.home.done')}
            subtitle={getText('checkIn.severityValue', { total: entry.total })}
            onPress={openCheckIn}
          />
        ) : (
          <LinkCard
            icon="heart"
            tone="onDark"
            title={getText(hasDraft ? 'checkIn.home.unfinished' : 'checkIn.home.prompt')}
            subtitle={getText(
              hasDraft ? 'checkIn.home.unfinishedDetail' : 'checkIn.home.promptDetail',
            )}
            onPress={openCheckIn}
          />
        )
      }
    </QueryContent>
  );
}
