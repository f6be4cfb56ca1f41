import { addDays } from '../../domain/localDate';
import type { Unsubscribe } from '../../ports/subscription';
import type { LocalDate } from '../../schemas/primitives';
import type { TableName } from '../../schemas/tables';
import { createReminderStore } from '../../stores/reminderStore';
import { runInBackground } from '../backgroundTask';
import { CoalescingTask } from '../CoalescingTask';
import { getToday } from '../currentTime';
import { PAIRED_DEVICE_TABLES, readPairedDevice } from '../device/pairedDevice';
import type { ProfileService } from '../ProfileService';
import type { UserContext } from '../userContext';

const SCHEDULE_TABLES: readonly TableName[] = [
  'profiles',
  'severityEntries',
  ...PAIRED_DEVICE_TABLES,
];

/** Derives this phone's notifications from the profile's `reminderTime` and today's entry. */
export class ReminderService {
  readonly store = createReminderStore();
  private readonly updateTask = new CoalescingTask(() => this.updateSchedule());
  private subscriptions: Unsubscribe[] = [];
  private isDisposed = false;
  /** The inputs of the schedule that the notifier holds. */
  private appliedScheduleKey: string | null = null;

  constructor(
    private readonly context: UserContext,
    private readonly profile: ProfileService,
  ) {}

  start(): Promise<void> {
    const { lifecycle, records } = this.context;
    this.subscriptions = [
      lifecycle.subscribeToForeground(() => this.requestUpdate()),
      records.subscribeToChanges((table) => {
        if (SCHEDULE_TABLES.includes(table)) this.requestUpdate();
      }),
    ];
    this.requestUpdate();
    return Promise.resolve();
  }

  /** Leaves the scheduled reminders in place, and resolves once no update is running. */
  dispose(): Promise<void> {
    this.isDisposed = true;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    return this.updateTask.requestRun();
  }

  /** Null turns the reminder off. A time is kept even if the permission is then denied. */
  async setReminderTime(reminderTime: string | null): Promise<void> {
    await this.profile.updateProfile({ reminderTime });
    if (reminderTime !== null) await this.requestPermission();
  }

  async requestPermission(): Promise<void> {
    this.store.setState({ permissionRequest: 'pending' });
    try {
      this.store.setState({ hasPermission: await this.context.notifier.requestPermission() });
    } finally {
      this.store.setState({ permissionRequest: 'answered' });
    }
    this.requestUpdate();
  }

  /** Also reports a press that happened before the call, such as the one that launched the app. */
  subscribeToPress(listener: (dueDate: LocalDate) => void): Unsubscribe {
    const { notifier } = this.context;
    const deliverPress = (): void => {
      const delivery = notifier.takePressedDate().then((dueDate) => {
        if (dueDate !== null) listener(dueDate);
      });
      runInBackground(this.context, 'deliverReminderPress', delivery);
    };
    deliverPress();
    return notifier.subscribeToPress(deliverPress);
  }

  private requestUpdate(): void {
    runInBackground(this.context, 'updateReminderSchedule', this.updateTask.requestRun());
  }

  private async updateSchedule(): Promise<void> {
    if (this.isDisposed) return;
    const { clock, notifier, records } = this.context;
    const today = getToday(clock);
    const [profile, paired, todaysEntries, hasPermission] = await Promise.all([
      this.profile.getProfile(),
      readPairedDevice(records),
      records.listInRange('severityEntries', { startDate: today, endDate: today }),
      notifier.hasPermission(),
    ]);
    this.store.setState({ hasPermission });

    // Without a calibrated device, neither the check-in nor the reminder's switch is reachable.
    const reminderTime = hasPermission && paired?.calibration ? profile?.reminderTime : null;
    const isCheckedIn = todaysEntries.length > 0;
    // An unchanged schedule is left alone: renewing it would drop an inexact alarm that is overdue.
    const scheduleKey = [reminderTime, today, isCheckedIn, clock.getTimeZone()].join();
    if (scheduleKey === this.appliedScheduleKey) return;

    this.appliedScheduleKey = null;
    if (reminderTime) await notifier.schedule(reminderTime, addDays(today, isCheckedIn ? 1 : 0));
    else await notifier.cancel();
    if (isCheckedIn) await notifier.dismissDisplayedReminders();
    this.appliedScheduleKey = scheduleKey;
  }
}
