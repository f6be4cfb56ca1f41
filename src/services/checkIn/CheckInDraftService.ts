import { z } from 'zod';

import type { LocalValueDefinition } from '../../repositories/LocalValueRepository';
import { type CheckInDraft, checkInDraftSchema } from '../../schemas/checkInForm';
import { type LocalDate, localDateSchema } from '../../schemas/primitives';
import { createCheckInDraftStore } from '../../stores/checkInDraftStore';
import { runInBackground } from '../backgroundTask';
import { CoalescingTask } from '../CoalescingTask';
import type { UserContext } from '../userContext';

const DRAFTS_VALUE: LocalValueDefinition<Record<LocalDate, CheckInDraft>> = {
  name: 'checkIn/drafts',
  schema: z.record(localDateSchema, checkInDraftSchema),
  defaultValue: {},
};

/** Holds each day's unsaved input, so that it outlives the form and the process. */
export class CheckInDraftService {
  readonly store = createCheckInDraftStore();
  private isRestored = false;
  private readonly writeTask = new CoalescingTask(() =>
    this.context.localValues.writeValue(DRAFTS_VALUE, this.store.getState().draftsByDate),
  );

  constructor(private readonly context: UserContext) {}

  /** Must resolve before the first `setDraft`. Later calls do nothing. */
  async restoreDrafts(): Promise<void> {
    if (this.isRestored) return;
    this.store.setState({ draftsByDate: await this.context.localValues.readValue(DRAFTS_VALUE) });
    this.isRestored = true;
  }

  getDraft(date: LocalDate): CheckInDraft | null {
    return this.store.getState().draftsByDate[date] ?? null;
  }

  /** Null discards the draft. If storage fails, the change still holds in memory. */
  setDraft(date: LocalDate, draft: CheckInDraft | null): void {
    const { [date]: previousDraft, ...otherDrafts } = this.store.getState().draftsByDate;
    if (!draft && !previousDraft) return;
    this.store.setState({ draftsByDate: draft ? { ...otherDrafts, [date]: draft } : otherDrafts });
    runInBackground(this.context, 'writeCheckInDrafts', this.writeTask.requestRun());
  }
}
