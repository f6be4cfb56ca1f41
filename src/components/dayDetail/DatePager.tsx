import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { addDays } from '../../domain/localDate';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import type { DateRange, LocalDate } from '../../schemas/primitives';
import { Button } from '../ui/Button';
import { DateSheet } from '../ui/DateSheet';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';

interface DatePagerProps extends Omit<ScreenHeaderProps, 'action'> {
  textScope: 'dayDetail.pager' | 'sleep.pager';
  date: LocalDate;
  range: DateRange;
  onChangeDate: (date: LocalDate) => void;
  children: ReactNode;
}

/** A `Screen` for one date of `range`, with a calendar action and previous and next buttons. */
export function DatePager({
  textScope,
  date,
  range,
  onChangeDate,
  children,
  ...headerProps
}: DatePagerProps): ReactElement {
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const calendarTitle = getText(`${textScope}.choose`);
  const previousDate = addDays(date, -1);
  const nextDate = addDays(date, 1);
  const previousLabel = formatDate(previousDate, 'monthDay');
  const nextLabel = formatDate(nextDate, 'monthDay');

  return (
    <Screen
      {...headerProps}
      action={{ icon: 'calendar', label: calendarTitle, onPress: () => setIsCalendarOpen(true) }}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            variant="neutral"
            size="small"
            icon="chevron-left"
            label={previousLabel}
            accessibilityLabel={getText(`${textScope}.previous`, { date: previousLabel })}
            isDisabled={previousDate < range.startDate}
            onPress={() => onChangeDate(previousDate)}
            className="flex-1"
          />
          <Button
            variant="neutral"
            size="small"
            trailingIcon="chevron-right"
            label={nextLabel}
            accessibilityLabel={getText(`${textScope}.next`, { date: nextLabel })}
            isDisabled={nextDate > range.endDate}
            onPress={() => onChangeDate(nextDate)}
            className="flex-1"
          />
        </View>
      }
    >
      {children}
      {isCalendarOpen && (
        <DateSheet
          title={calendarTitle}
          selectedDate={date}
          selectableRange={range}
          onSelect={(selectedDate) => {
            setIsCalendarOpen(false);
            onChangeDate(selectedDate);
          }}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </Screen>
  );
}
