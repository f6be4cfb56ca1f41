import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from '../../contexts/ServicesContext';
import { useProfile } from '../../hooks/useProfile';
import { getText } from '../../locales';
import { selectPermissionProblem } from '../../stores/reminderStore';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

/** Shown while a reminder time is set and this phone cannot display notifications. */
export function ReminderPermissionNotice(): ReactElement | null {
  const { context, reminder } = useUserServices();
  const reminderTime = useProfile().data?.reminderTime;
  const problem = useStore(reminder.store, selectPermissionProblem);
  const isDenied = problem === 'denied';
  const remedy = useMutation({
    mutationFn: () => (isDenied ? context.openSystemSettings() : reminder.requestPermission()),
  });
  if (!reminderTime || problem === null) return null;

  return (
    <Notice
      tone="warning"
      icon="bell-off"
      title={getText(`reminder.permission.${problem}.title`)}
      message={getText(`reminder.permission.${problem}.message`)}
    >
      <Button
        variant="surface"
        size="small"
        label={getText(isDenied ? 'common.openSystemSettings' : 'reminder.permission.allow')}
        className="shrink grow"
        onPress={remedy.mutate}
      />
    </Notice>
  );
}
