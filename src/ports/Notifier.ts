import type { LocalDate } from '../schemas/primitives';

import type { Unsubscribe } from './subscription';

/** The daily check-in reminder, as local notifications. */
export interface Notifier {
  /** Never shows a prompt. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still offers it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /** Replaces any earlier schedule. No reminder fires before `firstDate`, which defaults to today. */
  schedule(timeHHmm: string, firstDate?: LocalDate): Promise<void>;
  /** Removes the scheduled reminders and the displayed ones. */
  cancel(): Promise<void>;
  /** Leaves the schedule in place. */
  dismissDisplayedReminders(): Promise<void>;
  /** The due date of the last pressed reminder, once, including a press that launched the app. */
  takePressedDate(): Promise<LocalDate | null>;
  /** Fires when `takePressedDate` has a new value. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
