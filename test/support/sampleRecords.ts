import { range } from 'd3-array';

import { addDays } from '../../src/domain/localDate';
import { getTriggerTagId } from '../../src/domain/recordIds';
import type { Deletion } from '../../src/schemas/deletion';
import type { SeverityEntry } from '../../src/schemas/severityEntry';
import type { RecordByTable } from '../../src/schemas/tables';
import type { TriggerTag } from '../../src/schemas/triggerTag';

import {
  buildCalibration,
  buildDevice,
  buildSeverityEntry,
  buildSleepNight,
  buildTherapySession,
  buildTherapySettings,
  buildUserProfile,
  buildWeatherSnapshot,
  TEST_USER_ID,
} from './builders';

export function buildTriggerTag(label = 'Stress'): TriggerTag {
  return { id: getTriggerTagId(TEST_USER_ID, label), userId: TEST_USER_ID, label, updatedAt: 1 };
}

export function buildDeletion(record: SeverityEntry | TriggerTag, updatedAt: number): Deletion {
  return 'date' in record
    ? { id: record.id, table: 'severityEntries', date: record.date, updatedAt }
    : { id: record.id, table: 'triggerTags', date: null, updatedAt };
}

/** One entry for each of the `dayCount` days before 2027-01-07. */
export function buildPastEntries(dayCount: number): SeverityEntry[] {
  return range(-dayCount, 0).map((dayOffset) =>
    buildSeverityEntry({ date: addDays('2027-01-07', dayOffset) }),
  );
}

export const SAMPLE_RECORD_BY_TABLE: RecordByTable = {
  profiles: buildUserProfile(),
  devices: buildDevice(),
  calibrations: buildCalibration(),
  therapySettings: buildTherapySettings(),
  triggerTags: buildTriggerTag(),
  deletions: buildDeletion(buildSeverityEntry({ date: '2027-01-05' }), 1),
  severityEntries: buildSeverityEntry(),
  therapySessions: buildTherapySession(),
  sleepNights: buildSleepNight(),
  weatherSnapshots: buildWeatherSnapshot(),
};
