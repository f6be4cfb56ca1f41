import type { ReactElement } from 'react';

import { DatePager } from '../components/dayDetail/DatePager';
import { DayCheckInCard } from '../components/dayDetail/DayCheckInCard';
import { DaySleepCard } from '../components/dayDetail/DaySleepCard';
import { DayTherapyCard } from '../components/dayDetail/DayTherapyCard';
import { DayWeatherCard } from '../components/dayDetail/DayWeatherCard';
import { QueryContent } from '../components/ui/QueryContent';
import { getHistoryRange } from '../domain/historyRange';
import { toDayNumber } from '../domain/localDate';
import { useToday } from '../hooks/useClockValue';
import { useDayDetail } from '../hooks/useDayDetail';
import { getText } from '../locales';
import { formatDate } from '../locales/format';
import type { StackScreenProps } from '../navigation/routes';
import type { LocalDate } from '../schemas/primitives';

export function DayDetailScreen({
  navigation,
  route,
}: StackScreenProps<'DayDetail'>): ReactElement {
  const selectedDate = route.params.date;
  const today = useToday();
  const query = useDayDetail(selectedDate);

  return (
    <DatePager
      title={formatDate(selectedDate, 'weekdayMonthDay')}
      subtitle={formatRelativeDate(selectedDate, today)}
      onBack={() => navigation.goBack()}
      textScope="dayDetail.pager"
      date={selectedDate}
      range={getHistoryRange(today)}
      onChangeDate={(date) => navigation.setParams({ date })}
    >
      <QueryContent query={query} loadingHeight={200}>
        {({ date, sessions, entry, night, snapshots }) => (
          <>
            <DayTherapyCard date={date} storedSessions={sessions} />
            <DayCheckInCard
              entry={entry}
              onOpen={() => navigation.navigate('CheckInDay', { date })}
            />
            <DaySleepCard
              night={night}
              isToday={date === today}
              onOpen={() => navigation.navigate('SleepNight', { nightOf: date })}
            />
            <DayWeatherCard date={date} snapshots={snapshots} />
          </>
        )}
      </QueryContent>
    </DatePager>
  );
}

function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = toDayNumber(today) - toDayNumber(date);
  if (dayCount <= 0) return getText('common.today');
  if (dayCount === 1) return getText('common.yesterday');
  return getText('dayDetail.daysAgo', { year: formatDate(date, 'year'), dayCount });
}
