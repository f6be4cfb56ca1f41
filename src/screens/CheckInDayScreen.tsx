import { type ReactElement, useEffect } from 'react';

import { CheckInEditor } from '../components/checkIn/CheckInEditor';
import { showToast } from '../components/ui/toast';
import { useHasDraft } from '../hooks/useCheckIn';
import { getText } from '../locales';
import type { StackScreenProps } from '../navigation/routes';

export function CheckInDayScreen({
  navigation,
  route,
}: StackScreenProps<'CheckInDay'>): ReactElement {
  const { date } = route.params;
  const hasDraft = useHasDraft(date);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (hasDraft) showToast(getText('checkIn.draft.kept'));
      }),
    [hasDraft, navigation],
  );

  return (
    <CheckInEditor
      date={date}
      onSelectDate={(nextDate) => navigation.setParams({ date: nextDate })}
      onBack={() => navigation.goBack()}
      onDone={() => navigation.goBack()}
    />
  );
}
