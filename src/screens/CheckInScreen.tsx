import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';

import { CheckInEditor } from '../components/checkIn/CheckInEditor';
import { useFirstOfferedDate, useHasDraft } from '../hooks/useCheckIn';
import { useToday } from '../hooks/useClockValue';
import type { TabScreenProps } from '../navigation/routes';

export function CheckInScreen({ navigation }: TabScreenProps<'CheckIn'>): ReactElement {
  const isFocused = useIsFocused();
  const today = useToday();
  const firstOfferedDate = useFirstOfferedDate();
  const [previousDates, setPreviousDates] = useState({ today, firstOfferedDate });
  const [date, setDate] = useState(today);
  const hasDraft = useHasDraft(date);
  const openHome = useCallback(() => navigation.navigate('Home'), [navigation]);

  // The tab returns to today at midnight and when it is left, unless its day has unsaved input.
  // At 04:00 it returns regardless, so that today's answers cannot replace an earlier day's entry.
  const isNewDay = today !== previousDates.today;
  const hasOfferEnded = firstOfferedDate !== previousDates.firstOfferedDate;
  if (isNewDay || hasOfferEnded) setPreviousDates({ today, firstOfferedDate });
  const shouldShowToday = hasOfferEnded || (!hasDraft && (isNewDay || !isFocused));
  if (shouldShowToday && date !== today) setDate(today);

  return <CheckInEditor date={date} onSelectDate={setDate} onDone={openHome} />;
}
