import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useEffect, useState } from 'react';

import { getHistoryRange } from '../../domain/historyRange';
import { addDays } from '../../domain/localDate';
import { useCheckInEntry } from '../../hooks/useCheckIn';
import { useToday } from '../../hooks/useClockValue';
import { getText } from '../../locales';
import { formatDate } from '../../locales/format';
import type { LocalDate } from '../../schemas/primitives';
import type { SeverityEntry } from '../../schemas/severityEntry';
import { DateSheet } from '../ui/DateSheet';
import { QueryContent } from '../ui/QueryContent';
import { Screen } from '../ui/Screen';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';

import { CheckInForm } from './CheckInForm';
import { type DaySelection, LateNightDayChoice, OtherDayDraftNotice } from './DayChoices';
import { ReminderPermissionNotice } from './ReminderPermissionNotice';
import { SavedCheckIn } from './SavedCheckIn';

interface CheckInEditorProps extends DaySelection {
  onBack?: () => void;
  /** Called when the user dismisses the success state. */
  onDone: () => void;
}

function formatSubtitle(date: LocalDate, today: LocalDate): string {
  if (date !== today && date !== addDays(today, -1)) return formatDate(date, 'longWithYear');
  return getText('checkIn.relativeDate', {
    dayName: getText(date === today ? 'common.today' : 'common.yesterday'),
    date: formatDate(date, 'long'),
  });
}

/** One day's check-in as a whole screen: its loading, form and success states. */
export const CheckInEditor = memo(function CheckInEditor({
  date,
  onSelectDate,
  onBack,
  onDone,
}: CheckInEditorProps): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const entryQuery = useCheckInEntry(date);
  const [isChoosingDate, setIsChoosingDate] = useState(false);
  const [savedEntry, setSavedEntry] = useState<SeverityEntry | null>(null);
  useEffect(() => navigation.addListener('blur', () => setSavedEntry(null)), [navigation]);

  function selectDate(nextDate: LocalDate): void {
    setIsChoosingDate(false);
    setSavedEntry(null);
    onSelectDate(nextDate);
  }

  const header: ScreenHeaderProps = {
    title: getText('checkIn.title'),
    subtitle: formatSubtitle(date, today),
    onBack,
    action: {
      icon: 'calendar',
      label: getText('checkIn.chooseDay'),
      onPress: () => setIsChoosingDate(true),
    },
  };

  function renderScreen(): ReactElement {
    if (savedEntry?.date === date) {
      return (
        <Screen {...header}>
          <SavedCheckIn
            total={savedEntry.total}
            onDone={onDone}
            onEdit={() => setSavedEntry(null)}
          />
          <OtherDayDraftNotice date={date} onSelectDate={selectDate} />
          <ReminderPermissionNotice />
        </Screen>
      );
    }
    if (entryQuery.data === undefined) {
      return (
        <Screen {...header}>
          <QueryContent query={entryQuery}>{() => null}</QueryContent>
        </Screen>
      );
    }
    return (
      <CheckInForm
        key={date}
        header={header}
        date={date}
        entry={entryQuery.data}
        onSaved={setSavedEntry}
      >
        <LateNightDayChoice date={date} onSelectDate={selectDate} />
        <OtherDayDraftNotice date={date} onSelectDate={selectDate} />
      </CheckInForm>
    );
  }

  return (
    <>
      {renderScreen()}
      {isChoosingDate && (
        <DateSheet
          title={getText('checkIn.chooseDay')}
          selectedDate={date}
          selectableRange={getHistoryRange(today)}
          onSelect={selectDate}
          onClose={() => setIsChoosingDate(false)}
        />
      )}
    </>
  );
});
