import { showToast } from '../../src/components/ui/toast';
import { getText } from '../../src/locales';
import { getToday } from '../../src/services/currentTime';
import type { DevEnvironment, DevModule } from '../DevEnvironment';
import { FakeNotifier } from '../FakeNotifier';

export function createReminderModule({ clock, host }: DevEnvironment): DevModule<'notifier'> {
  const notifier = new FakeNotifier(clock);
  notifier.permission = 'granted';

  /** A toast stands in for today's notification. */
  function fireReminder(): void {
    if (notifier.permission === 'denied') throw new Error('Notifications are denied');
    const dueDate = getToday(clock);
    showToast(getText('reminder.notification.title'), {
      action: { label: 'Open', onPress: () => notifier.pressReminder(dueDate) },
    });
  }

  function setPermission(permission: FakeNotifier['permission']): Promise<void> {
    notifier.permission = permission;
    return host.restartApp();
  }

  return {
    adapters: { notifier },
    controlGroups: [
      {
        title: 'Reminder',
        controls: [
          { label: 'Fire the reminder', run: fireReminder },
          { label: 'Deny notifications', run: () => setPermission('denied') },
          { label: 'Allow notifications', run: () => setPermission('granted') },
        ],
      },
    ],
  };
}
