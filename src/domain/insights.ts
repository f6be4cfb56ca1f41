import { median, rollup, sort } from 'd3-array';

import type { LocalDate } from '../schemas/primitives';
import type { SeverityEntry } from '../schemas/severityEntry';
import type { WeatherSnapshot } from '../schemas/weatherSnapshot';

import { compareGroups, type GroupComparison } from './groupComparison';
import { getLocalDayNumber, toDayNumber } from './localDate';
import { isPressureDrop } from './pressureDrop';
import { getTagKey } from './tagLabel';

export const MIN_INSIGHT_ENTRY_COUNT = 7;
export const HIGH_SEVERITY_TOTAL = 7;
const TOP_TAG_COUNT = 5;

type DiaryEntry = Pick<SeverityEntry, 'date' | 'total' | 'triggerTags'>;

export interface Diary {
  entries: readonly DiaryEntry[];
  /** A date is absent if its therapy is unknown. */
  therapyMinutesByDate: ReadonlyMap<LocalDate, number>;
  snapshots: readonly Pick<
    WeatherSnapshot,
    'observedAt' | 'utcOffsetMinutes' | 'pressureChange24h'
  >[];
}

export interface TagInsight {
  highDayCount: number;
  otherDayCount: number;
  /** The most frequent on high-severity days first. Each count is of days with that tag. */
  topTags: { label: string; highDayCount: number; otherDayCount: number }[];
}

export type Insights =
  | { kind: 'insufficientData'; entryCount: number }
  | {
      kind: 'ready';
      /** Days with more therapy, then days with less. */
      therapy: GroupComparison;
      /** Days of or after a pressure drop, then other days with a pressure reading. */
      pressure: GroupComparison;
      tags: TagInsight;
    };

function listTotals(entries: readonly { total: number }[]): number[] {
  return entries.map(({ total }) => total);
}

function compareByTherapy({ entries, therapyMinutesByDate }: Diary): GroupComparison {
  const days = entries.flatMap(({ date, total }) => {
    const minutes = therapyMinutesByDate.get(date);
    return minutes === undefined ? [] : [{ minutes, total }];
  });
  const medianMinutes = median(days, ({ minutes }) => minutes) ?? 0;
  const isAnyAboveMedian = days.some(({ minutes }) => minutes > medianMinutes);
  const hasMoreTherapy = ({ minutes }: { minutes: number }): boolean =>
    isAnyAboveMedian ? minutes > medianMinutes : minutes >= medianMinutes;
  return compareGroups(
    listTotals(days.filter(hasMoreTherapy)),
    listTotals(days.filter((day) => !hasMoreTherapy(day))),
  );
}

function compareByPressure({ entries, snapshots }: Diary): GroupComparison {
  const measuredDayNumbers = new Set<number>();
  const affectedDayNumbers = new Set<number>();
  for (const { observedAt, utcOffsetMinutes, pressureChange24h } of snapshots) {
    if (pressureChange24h === null) continue;
    const dayNumber = getLocalDayNumber(observedAt, utcOffsetMinutes);
    measuredDayNumbers.add(dayNumber);
    if (isPressureDrop(pressureChange24h)) affectedDayNumbers.add(dayNumber).add(dayNumber + 1);
  }
  const isAfterDrop = ({ date }: DiaryEntry): boolean => affectedDayNumbers.has(toDayNumber(date));
  const isMeasured = ({ date }: DiaryEntry): boolean => measuredDayNumbers.has(toDayNumber(date));
  return compareGroups(
    listTotals(entries.filter(isAfterDrop)),
    listTotals(entries.filter((entry) => isMeasured(entry) && !isAfterDrop(entry))),
  );
}

function countTags(entries: readonly DiaryEntry[]): Map<string, { label: string; count: number }> {
  return rollup(
    entries.flatMap(({ triggerTags }) => triggerTags),
    (labels) => ({ label: labels.at(-1) ?? '', count: labels.length }),
    getTagKey,
  );
}

function rankTags({ entries }: Diary): TagInsight {
  const highDays = entries.filter(({ total }) => total >= HIGH_SEVERITY_TOTAL);
  const otherDays = entries.filter(({ total }) => total < HIGH_SEVERITY_TOTAL);
  const otherCountsByKey = countTags(otherDays);
  const tags = [...countTags(highDays)].map(([key, { label, count }]) => ({
    label,
    highDayCount: count,
    otherDayCount: otherCountsByKey.get(key)?.count ?? 0,
  }));
  return {
    highDayCount: highDays.length,
    otherDayCount: otherDays.length,
    topTags: sort(
      tags,
      (tag) => -tag.highDayCount,
      (tag) => getTagKey(tag.label),
    ).slice(0, TOP_TAG_COUNT),
  };
}

export function computeInsights(diary: Diary): Insights {
  const entryCount = diary.entries.length;
  if (entryCount < MIN_INSIGHT_ENTRY_COUNT) return { kind: 'insufficientData', entryCount };
  return {
    kind: 'ready',
    therapy: compareByTherapy(diary),
    pressure: compareByPressure(diary),
    tags: rankTags(diary),
  };
}
