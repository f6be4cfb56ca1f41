import type { ReactElement } from 'react';

import { DatePager } from '../components/dayDetail/DatePager';
import { NightTherapyCard } from '../components/sleep/NightTherapyCard';
import { SleepExplanationsCard } from '../components/sleep/SleepExplanationsCard';
import { SleepSummaryCard } from '../components/sleep/SleepSummaryCard';
import { SleepTiles } from '../components/sleep/SleepTiles';
import { MessageCard } from '../components/ui/MessageCard';
import { QueryContent } from '../components/ui/QueryContent';
import { getHistoryRange } from '../domain/historyRange';
import { addDays } from '../domain/localDate';
import { useToday } from '../hooks/useClockValue';
import { useSleepNight } from '../hooks/useSleepNight';
import { getText } from '../locales';
import { formatDate } from '../locales/format';
import type { StackScreenProps } from '../navigation/routes';

export function SleepNightScreen({
  navigation,
  route,
}: StackScreenProps<'SleepNight'>): ReactElement {
  const selectedDate = route.params.nightOf;
  const today = useToday();
  const query = useSleepNight(selectedDate);
  const isCurrentYear = formatDate(selectedDate, 'year') === formatDate(today, 'year');

  return (
    <DatePager
      title={getText('sleep.title')}
      subtitle={getText('sleep.nightOf', {
        date: formatDate(selectedDate, isCurrentYear ? 'weekdayMonthDay' : 'weekdayMonthDayYear'),
      })}
      onBack={() => navigation.goBack()}
      textScope="sleep.pager"
      date={selectedDate}
      range={{ ...getHistoryRange(today), endDate: addDays(today, -1) }}
      onChangeDate={(nightOf) => navigation.setParams({ nightOf })}
    >
      <QueryContent query={query} loadingHeight={120}>
        {({ nightOf, night, usualSleep, sessions }) => (
          <>
            {night ? (
              <>
                <SleepSummaryCard night={night} usualSleep={usualSleep} />
                <SleepTiles night={night} usualSleep={usualSleep} />
              </>
            ) : (
              <MessageCard
                icon="moon"
                title={getText('sleep.empty.title')}
                message={getText('sleep.empty.message')}
              />
            )}
            <NightTherapyCard nightOf={nightOf} storedSessions={sessions} />
            {night && <SleepExplanationsCard hasUsualSleep={usualSleep !== null} />}
          </>
        )}
      </QueryContent>
    </DatePager>
  );
}
