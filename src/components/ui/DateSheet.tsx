import { range } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  fromDayNumber,
  getMonthStart,
  getWeekdayIndex,
  isInDateRange,
  toDayNumber,
} from '../../domain/localDate';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import type { DateRange, LocalDate } from '../../schemas/primitives';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

const GRID_MARGIN = 12;

interface DateSheetProps {
  title: string;
  selectedDate: LocalDate;
  selectableRange: DateRange;
  onSelect: (date: LocalDate) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  selectedDate,
  selectableRange,
  onSelect,
  onClose,
}: DateSheetProps): ReactElement {
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDate));
  const monthText = formatDate(monthStart, 'monthYear');
  const nextMonthStart = getMonthStart(monthStart, 1);
  const dates = range(toDayNumber(monthStart), toDayNumber(nextMonthStart)).map(fromDayNumber);

  // Where seven touch targets do not fit a row, the grid has five columns. Each cell names its
  // weekday, so it reads the same either way.
  const fitsWeek = useWindowDimensions().width - 2 * GRID_MARGIN >= 7 * MIN_TOUCH_SIZE;
  const cellWidthPct = fitsWeek ? 14.28 : 20;
  const leadingCellCount = fitsWeek ? getWeekdayIndex(monthStart) : 0;

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="chevron-left"
          label={getText('common.datePicker.previousMonth')}
          valueText={monthText}
          isDisabled={monthStart <= selectableRange.startDate}
          onPress={() => setMonthStart(getMonthStart(monthStart, -1))}
        />
        <AppText variant="heading" className="flex-1 text-center">
          {monthText}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={getText('common.datePicker.nextMonth')}
          valueText={monthText}
          isDisabled={nextMonthStart > selectableRange.endDate}
          onPress={() => setMonthStart(nextMonthStart)}
        />
      </View>
      {/* The minimum height keeps the month buttons in place from one month to the next. */}
      <View
        className="-mx-2 flex-row flex-wrap content-start"
        style={{ minHeight: (fitsWeek ? 6 : 7) * MIN_TOUCH_SIZE }}
      >
        <View style={{ width: `${leadingCellCount * cellWidthPct}%` }} />
        {dates.map((date) => {
          const isSelected = date === selectedDate;
          return (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'longWithYear')}
              aria-checked={isSelected}
              disabled={!isInDateRange(date, selectableRange)}
              onPress={() => onSelect(date)}
              className={`items-center justify-center rounded-input ${isSelected ? 'bg-primary' : 'bg-surface'}`}
              style={{ width: `${cellWidthPct}%` }}
            >
              <AppText variant="compact" color={isSelected ? 'onPrimary' : 'textMuted'}>
                {formatDate(date, 'weekday')}
              </AppText>
              <AppText weight="bold" color={isSelected ? 'onPrimary' : 'text'}>
                {formatDate(date, 'day')}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
