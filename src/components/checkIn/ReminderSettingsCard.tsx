import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { useUserServices } from '../../contexts/ServicesContext';
import { DEFAULT_REMINDER_TIME } from '../../domain/reminderSchedule';
import { useProfile } from '../../hooks/useProfile';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { getText } from '../../locales';
import { Card } from '../ui/Card';
import { ListRow, SwitchRow } from '../ui/ListRow';
import { TimeSheet } from '../ui/TimeSheet';
import { showSaveFailedToast } from '../ui/toast';

import { ReminderPermissionNotice } from './ReminderPermissionNotice';

export function ReminderSettingsCard(): ReactElement {
  const { reminder } = useUserServices();
  const reminderTime = useProfile().data?.reminderTime ?? null;
  const { formatTimeHHmm } = useTimeFormat();
  const [isChoosingTime, setIsChoosingTime] = useState(false);
  const change = useMutation({
    mutationFn: (timeHHmm: string | null) => reminder.setReminderTime(timeHHmm),
    onError: showSaveFailedToast,
  });

  return (
    <Card label={getText('reminder.label')}>
      <SwitchRow
        icon="bell"
        title={getText('reminder.toggle')}
        subtitle={getText('reminder.toggleDetail')}
        isOn={reminderTime !== null}
        onChange={(isOn) => change.mutate(isOn ? DEFAULT_REMINDER_TIME : null)}
      />
      {reminderTime !== null && (
        <ListRow
          icon="clock"
          title={getText('reminder.time')}
          subtitle={formatTimeHHmm(reminderTime)}
          onPress={() => setIsChoosingTime(true)}
        />
      )}
      <ReminderPermissionNotice />
      {isChoosingTime && (
        <TimeSheet
          title={getText('reminder.time')}
          initialTimeHHmm={reminderTime ?? DEFAULT_REMINDER_TIME}
          onSave={(timeHHmm) => {
            change.mutate(timeHHmm);
            setIsChoosingTime(false);
          }}
          onClose={() => setIsChoosingTime(false)}
        />
      )}
    </Card>
  );
}
