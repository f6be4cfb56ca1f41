import { z } from 'zod';

import {
  idSchema,
  localDateSchema,
  minuteCountSchema,
  percentSchema,
  syncedRecordSchema,
} from './primitives';

const eventCountSchema = z.int().min(0).max(10_000);

export const SLEEP_DIMENSIONS = [
  'totalSleepMin',
  'efficiencyPct',
  'latencyMin',
  'wasoMin',
  'awakenings',
  'legMovements',
  'positionChanges',
  'outOfBedMin',
] as const;

export const sleepNightSchema = syncedRecordSchema.extend({
  deviceId: idSchema,
  /** The date of the evening on which the night began. */
  nightOf: localDateSchema,
  totalSleepMin: minuteCountSchema,
  efficiencyPct: percentSchema,
  latencyMin: minuteCountSchema,
  wasoMin: minuteCountSchema,
  awakenings: eventCountSchema,
  legMovements: eventCountSchema,
  positionChanges: eventCountSchema,
  outOfBedMin: minuteCountSchema,
});

export type SleepDimension = (typeof SLEEP_DIMENSIONS)[number];
export type SleepNight = z.infer<typeof sleepNightSchema>;
