import type { z } from 'zod';

import { type Calibration, calibrationSchema } from './calibration';
import { type Deletion, deletionSchema } from './deletion';
import { type Device, deviceSchema } from './device';
import { type SeverityEntry, severityEntrySchema } from './severityEntry';
import { type SleepNight, sleepNightSchema } from './sleepNight';
import { type TherapySession, therapySessionSchema } from './therapySession';
import { type TherapySettings, therapySettingsSchema } from './therapySettings';
import { type TriggerTag, triggerTagSchema } from './triggerTag';
import { type UserProfile, userProfileSchema } from './userProfile';
import { type WeatherSnapshot, weatherSnapshotSchema } from './weatherSnapshot';

/** A table name is also the name of its Firestore collection under `users/{uid}`. */
export interface RecordByTable {
  profiles: UserProfile;
  devices: Device;
  calibrations: Calibration;
  therapySettings: TherapySettings;
  triggerTags: TriggerTag;
  deletions: Deletion;
  severityEntries: SeverityEntry;
  therapySessions: TherapySession;
  sleepNights: SleepNight;
  weatherSnapshots: WeatherSnapshot;
}

export type TableName = keyof RecordByTable;

/** Tables that grow with time and are stored by month. */
export type HistoryTableName =
  'severityEntries' | 'therapySessions' | 'sleepNights' | 'weatherSnapshots';

/** Tables of a few records, each stored under one key. */
export type SmallTableName = Exclude<TableName, HistoryTableName>;

export const SCHEMA_BY_TABLE: { [T in TableName]: z.ZodType<RecordByTable[T]> } = {
  profiles: userProfileSchema,
  devices: deviceSchema,
  calibrations: calibrationSchema,
  therapySettings: therapySettingsSchema,
  triggerTags: triggerTagSchema,
  deletions: deletionSchema,
  severityEntries: severityEntrySchema,
  therapySessions: therapySessionSchema,
  sleepNights: sleepNightSchema,
  weatherSnapshots: weatherSnapshotSchema,
};

export const TABLE_NAMES = Object.keys(SCHEMA_BY_TABLE) as TableName[];
