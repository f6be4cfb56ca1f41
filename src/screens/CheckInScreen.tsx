import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { CheckInEditor } from '../components/checkIn/CheckInEditor';
import { useHasDraft } from '../hooks/useCheckIn';
import { useToday } from '../hooks/useClockValue';
import type { TabScreenProps } from '../navigation/routes';

export function CheckInScreen({ navigation }: TabScreenProps<'CheckIn'>): ReactElement {
  const isFocused = useIsFocused();
  const today = useToday();
  const [previousToday, setPreviousToday] = useState(today);
  const [date, setDate] = useState(today);
  const hasDraft = useHasDraft(date);

  // The tab returns to today at midnight and when it is left, unless its day has unsaved input.
  const isNewDay = today !== previousToday;
  if (isNewDay) setPreviousToday(today);
  if ((isNewDay || !isFocused) && !hasDraft && date !== today) setDate(today);

  return (
    <CheckInEditor date={date} onSelectDate={setDate} onDone={() => navigation.navigate('Home')} />
  );
}
