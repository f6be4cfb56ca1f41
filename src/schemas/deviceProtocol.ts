import { z } from 'zod';

import { deviceSchema } from './device';
import {
  levelSchema,
  MAX_LEVEL,
  percentSchema,
  timestampSchema,
  utcOffsetMinutesSchema,
} from './primitives';
import { sleepNightSchema } from './sleepNight';
import { endReasonSchema, therapySessionSchema } from './therapySession';
import { intensityOffsetSchema, therapyProgramSchema } from './therapySettings';

export const deviceIdentitySchema = deviceSchema.pick({ serial: true, firmware: true });

export const deviceStatusSchema = z.object({
  state: z.enum(['running', 'idle', 'off']),
  /** 0 unless running. */
  remainingSec: z.int().min(0).max(86_400),
  /** Null when no automatic session is scheduled. */
  nextStartSec: z.int().min(0).max(172_800).nullable(),
  /** The level being delivered; 0 unless running. */
  level: z.int().min(0).max(MAX_LEVEL),
  batteryPct: percentSchema,
  electrodeOk: z.boolean(),
  firmware: deviceSchema.shape.firmware,
});

/** The argument of `writeSettings`. The device keeps the value of each omitted field. */
const deviceSettingsSchema = z
  .object({
    ...therapyProgramSchema.shape,
    thresholdLevel: levelSchema,
    intensityOffset: intensityOffsetSchema,
    timeMs: timestampSchema,
    utcOffsetMinutes: utcOffsetMinutesSchema,
  })
  .partial();

export const deviceCommandSchema = z.discriminatedUnion('name', [
  z.object({ name: z.literal('start') }),
  z.object({ name: z.literal('stop') }),
  z.object({ name: z.literal('setOffset'), offset: intensityOffsetSchema }),
  z.object({ name: z.literal('writeSettings'), settings: deviceSettingsSchema }),
  z.object({ name: z.literal('calibrateStep'), level: levelSchema }),
]);

/** The device logs its own `utcOffsetMinutes`, so that every phone stores an identical record. */
export const loggedSessionSchema = therapySessionSchema
  .omit({ deviceId: true, source: true, updatedAt: true })
  .extend({ endedAt: timestampSchema, endReason: endReasonSchema });

export const loggedSleepNightSchema = sleepNightSchema.omit({ deviceId: true, updatedAt: true });

export type DeviceIdentity = z.infer<typeof deviceIdentitySchema>;
export type DeviceStatus = z.infer<typeof deviceStatusSchema>;
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type DeviceCommand = z.infer<typeof deviceCommandSchema>;
export type LoggedSession = z.infer<typeof loggedSessionSchema>;
export type LoggedSleepNight = z.infer<typeof loggedSleepNightSchema>;

/** `unconfirmed` (timeout or lost link) means that the device may or may not have run the command. */
export type CommandOutcome =
  | { kind: 'confirmed' }
  | { kind: 'rejected'; code: string }
  | { kind: 'unconfirmed'; code: string };

export type BluetoothState = 'ready' | 'off' | 'unauthorized' | 'unsupported';
