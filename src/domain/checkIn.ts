import { sum } from 'd3-array';

import type { CheckInDraft, CheckInFormValues } from '../schemas/checkInForm';
import type { LocalDate } from '../schemas/primitives';
import { SCORE_NAMES, type SeverityEntry } from '../schemas/severityEntry';

import { MINUTES_PER_HOUR } from './timeUnits';

const YESTERDAY_OFFER_END_MINUTE = 4 * MINUTES_PER_HOUR;

/** The mean of the five `scores`, rounded. */
export function computeSeverityTotal(scores: readonly number[]): number {
  return Math.round(sum(scores) / SCORE_NAMES.length);
}

export function isYesterdayOffered(minuteOfDay: number): boolean {
  return minuteOfDay < YESTERDAY_OFFER_END_MINUTE;
}

export function buildFormValues(date: LocalDate, entry: SeverityEntry | null): CheckInFormValues {
  return {
    date,
    pain: entry?.pain ?? null,
    fatigue: entry?.fatigue ?? null,
    sleep: entry?.sleep ?? null,
    activity: entry?.activity ?? null,
    mood: entry?.mood ?? null,
    triggerTags: entry?.triggerTags ?? [],
    newTag: '',
    note: entry?.note ?? '',
  };
}

/**
 * The fields of `values` that differ from `storedValues`, or null if none does. The other fields
 * are left out, so that they keep following the stored entry when another phone changes it.
 */
export function buildDraft(
  values: CheckInFormValues,
  storedValues: CheckInFormValues,
): CheckInDraft | null {
  const changedFields = Object.entries(values).filter(
    ([name, value]) =>
      JSON.stringify(value) !== JSON.stringify(storedValues[name as keyof CheckInFormValues]),
  );
  return changedFields.length === 0 ? null : Object.fromEntries(changedFields);
}
