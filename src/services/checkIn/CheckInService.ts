import { computeSeverityTotal } from '../../domain/checkIn';
import { getSeverityEntryId, getTriggerTagId } from '../../domain/recordIds';
import { findTagLabel, listOfferedTagLabels, mergeTagLabels } from '../../domain/tagList';
import { type CheckInFormValues, createCheckInFormSchema } from '../../schemas/checkInForm';
import type { LocalDate } from '../../schemas/primitives';
import { SCORE_NAMES, type SeverityEntry } from '../../schemas/severityEntry';
import { normalizeTagLabel } from '../../schemas/triggerTag';
import { getToday } from '../currentTime';
import type { UserContext } from '../userContext';

import { CheckInDraftService } from './CheckInDraftService';

export class CheckInService {
  readonly drafts: CheckInDraftService;

  constructor(private readonly context: UserContext) {
    this.drafts = new CheckInDraftService(context);
  }

  async getEntry(date: LocalDate): Promise<SeverityEntry | null> {
    const range = { startDate: date, endDate: date };
    const [entry] = await this.context.records.listInRange('severityEntries', range);
    return entry ?? null;
  }

  /** Replaces the entry of `values.date`, with `values.newTag` added. Rejects invalid values. */
  async saveEntry(values: CheckInFormValues): Promise<SeverityEntry> {
    const { clock, records, userId } = this.context;
    const { newTag, ...fields } = createCheckInFormSchema(getToday(clock)).parse(values);
    const submittedDraft = this.drafts.getDraft(fields.date);
    const addedLabels = newTag === '' ? [] : [await this.addTag(newTag)];
    const entry = await records.saveRecord('severityEntries', {
      ...fields,
      id: getSeverityEntryId(userId, fields.date),
      userId,
      total: computeSeverityTotal(SCORE_NAMES.map((name) => fields[name])),
      triggerTags: mergeTagLabels(fields.triggerTags, addedLabels),
    });
    // Input that arrived during the write is not in the entry, so its draft stays.
    if (this.drafts.getDraft(entry.date) === submittedDraft) this.drafts.setDraft(entry.date, null);
    return entry;
  }

  deleteEntry(entry: SeverityEntry): Promise<void> {
    return this.context.records.deleteRecord('severityEntries', entry);
  }

  /** Undoes `deleteEntry`, unless that day has been filled in again. */
  async restoreEntry(entry: SeverityEntry): Promise<void> {
    if (await this.getEntry(entry.date)) return;
    await this.context.records.saveRecord('severityEntries', entry);
  }

  async listTagLabels(): Promise<string[]> {
    const { records, userId } = this.context;
    const [tags, deletions] = await Promise.all([
      records.listAll('triggerTags'),
      records.listAll('deletions'),
    ]);
    return listOfferedTagLabels(userId, tags, deletions);
  }

  /** Resolves to the tag's label, which is the existing one if `text` is a duplicate. */
  async addTag(text: string): Promise<string> {
    const existingLabel = findTagLabel(await this.listTagLabels(), text);
    if (existingLabel !== undefined) return existingLabel;
    const { records, userId } = this.context;
    const label = normalizeTagLabel(text);
    await records.saveRecord('triggerTags', { id: getTriggerTagId(userId, label), userId, label });
    return label;
  }

  /** Entries keep the label. */
  removeTag(label: string): Promise<void> {
    const { records, userId } = this.context;
    const id = getTriggerTagId(userId, label);
    return records.deleteRecord('triggerTags', { id, userId, label, updatedAt: 0 });
  }
}
