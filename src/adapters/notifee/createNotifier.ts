import notifee, {
  AlarmType,
  AndroidCategory,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { listReminderOccurrences } from '../../domain/reminderSchedule';
import { getText } from '../../locales';
import type { Clock } from '../../ports/Clock';
import type { Notifier } from '../../ports/Notifier';
import { ListenerSet, type Unsubscribe } from '../../ports/subscription';
import { type LocalDate, localDateSchema } from '../../schemas/primitives';
import { COLORS_BY_THEME } from '../../theme/tokens';

const CHANNEL_ID = 'check-in-reminder';

function getNotificationId(dueDate: LocalDate): string {
  return `${CHANNEL_ID}-${dueDate}`;
}

function buildNotification(dueDate: LocalDate): Notification {
  return {
    id: getNotificationId(dueDate),
    title: getText('reminder.notification.title'),
    body: getText('reminder.notification.body'),
    data: { dueDate },
    android: {
      channelId: CHANNEL_ID,
      category: AndroidCategory.REMINDER,
      // plugins/withNotificationIcon.ts adds this resource.
      smallIcon: 'ic_notification',
      color: COLORS_BY_THEME.light.primary,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function parseDueDate(notification: Notification | undefined): LocalDate | null {
  return localDateSchema.safeParse(notification?.data?.dueDate).data ?? null;
}

class NotifeeNotifier implements Notifier {
  private pressedDate: LocalDate | null = null;
  /** iOS reports the launching press as an event. Android can return it repeatedly: read it once. */
  private isInitialPressUnread = Platform.OS === 'android';
  private readonly pressListeners = new ListenerSet();

  constructor(private readonly clock: Clock) {}

  async hasPermission(): Promise<boolean> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    return (
      authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(CHANNEL_ID))
    );
  }

  async requestPermission(): Promise<boolean> {
    await notifee.requestPermission();
    return this.hasPermission();
  }

  /** Uses one trigger per day, because Android's daily repeat adds a fixed 24 hours. */
  async schedule(timeHHmm: string, firstDate?: LocalDate): Promise<void> {
    await notifee.createChannel({
      id: CHANNEL_ID,
      name: getText('reminder.label'),
      sound: 'default',
    });
    const occurrences = listReminderOccurrences(this.clock, timeHHmm, firstDate);
    const renewedIds = new Set(occurrences.map(({ dueDate }) => getNotificationId(dueDate)));
    const pendingIds = await notifee.getTriggerNotificationIds();
    // On Android a cancellation resolves before its database delete runs, which could then remove
    // a new trigger. So a renewed trigger is replaced by its id and never cancelled.
    await notifee.cancelTriggerNotifications(pendingIds.filter((id) => !renewedIds.has(id)));
    for (const { dueDate, fireAtMs } of occurrences) {
      await notifee.createTriggerNotification(buildNotification(dueDate), {
        type: TriggerType.TIMESTAMP,
        timestamp: fireAtMs,
        // An exact alarm needs a permission, without which Android 12+ silently schedules nothing.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  }

  cancel(): Promise<void> {
    return notifee.cancelAllNotifications();
  }

  dismissDisplayedReminders(): Promise<void> {
    return notifee.cancelDisplayedNotifications();
  }

  async takePressedDate(): Promise<LocalDate | null> {
    if (this.isInitialPressUnread) {
      this.isInitialPressUnread = false;
      const initialPress = await notifee.getInitialNotification();
      // Without `pressAction`, this is an old launch intent of an activity that Android recreated.
      if (initialPress?.pressAction) this.pressedDate ??= parseDueDate(initialPress.notification);
    }
    const { pressedDate } = this;
    this.pressedDate = null;
    return pressedDate;
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    return this.pressListeners.subscribe(listener);
  }

  handleEvent({ type, detail }: Event): void {
    if (type !== EventType.PRESS) return;
    this.pressedDate = parseDueDate(detail.notification);
    this.pressListeners.emit();
  }
}

/** Call once, at the top level of the entry file: Android can run the handler without any UI. */
export function createNotifier(clock: Clock): Notifier {
  const notifier = new NotifeeNotifier(clock);
  notifee.onForegroundEvent((event) => notifier.handleEvent(event));
  notifee.onBackgroundEvent((event) => Promise.resolve(notifier.handleEvent(event)));
  return notifier;
}
