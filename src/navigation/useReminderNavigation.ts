import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useUserServices } from '../contexts/ServicesContext';

/** Opens the check-in for the day on which a pressed reminder was due. */
export function useReminderNavigation(): void {
  const { reminder } = useUserServices();
  const navigation = useNavigation();
  useEffect(
    () => reminder.subscribeToPress((date) => navigation.navigate('CheckInDay', { date })),
    [navigation, reminder],
  );
}
