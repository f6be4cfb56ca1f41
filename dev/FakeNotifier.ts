import { listReminderOccurrences, type ReminderOccurrence } from '../src/domain/reminderSchedule';
import type { Clock } from '../src/ports/Clock';
import type { Notifier } from '../src/ports/Notifier';
import { ListenerSet, type Unsubscribe } from '../src/ports/subscription';
import type { LocalDate } from '../src/schemas/primitives';

export class FakeNotifier implements Notifier {
  /** A request turns `undetermined` into `granted`. */
  permission: 'undetermined' | 'granted' | 'denied' = 'undetermined';
  occurrences: ReminderOccurrence[] = [];
  isReminderDisplayed = false;

  private pressedDate: LocalDate | null = null;
  private readonly pressListeners = new ListenerSet();

  constructor(private readonly clock: Clock) {}

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async requestPermission(): Promise<boolean> {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.hasPermission();
  }

  async schedule(timeHHmm: string, firstDate?: LocalDate): Promise<void> {
    this.occurrences = listReminderOccurrences(this.clock, timeHHmm, firstDate);
  }

  async cancel(): Promise<void> {
    this.occurrences = [];
    this.isReminderDisplayed = false;
  }

  async dismissDisplayedReminders(): Promise<void> {
    this.isReminderDisplayed = false;
  }

  async takePressedDate(): Promise<LocalDate | null> {
    const { pressedDate } = this;
    this.pressedDate = null;
    return pressedDate;
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    return this.pressListeners.subscribe(listener);
  }

  pressReminder(dueDate: LocalDate): void {
    this.pressedDate = dueDate;
    this.pressListeners.emit();
  }
}
