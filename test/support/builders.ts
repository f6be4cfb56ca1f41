import { randomUUID } from 'node:crypto';

import { getDeviceId, getProfileId, getSeverityEntryId } from '../../src/domain/recordIds';
import { buildDefaultTherapySettings } from '../../src/domain/therapyDefaults';
import type { Calibration } from '../../src/schemas/calibration';
import type { Device } from '../../src/schemas/device';
import type { SeverityEntry } from '../../src/schemas/severityEntry';
import type { SleepNight } from '../../src/schemas/sleepNight';
import type { StatusSnapshot } from '../../src/schemas/statusSnapshot';
import type { TherapySession } from '../../src/schemas/therapySession';
import type { TherapySettings } from '../../src/schemas/therapySettings';
import type { UserProfile } from '../../src/schemas/userProfile';
import type { WeatherSnapshot } from '../../src/schemas/weatherSnapshot';
import { DEFAULT_UNIT } from '../fakes/simulatedUnit';

/** Thursday 2027-01-07, 09:00 in New York. */
export const TEST_NOW_MS = Date.parse('2027-01-07T09:00:00-05:00');
export const TEST_UID = 'test-uid';
export const TEST_USER_ID = getProfileId(TEST_UID);
export const TEST_DEVICE_ID = getDeviceId(TEST_USER_ID, DEFAULT_UNIT.serial);

export function buildUserProfile(overrides: Partial<UserProfile> = {}): UserProfile {
  return {
    id: TEST_USER_ID,
    authSubject: TEST_UID,
    createdAt: TEST_NOW_MS,
    timezone: 'America/New_York',
    zipCode: null,
    reminderTime: null,
    disclaimerAcceptedAt: TEST_NOW_MS,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildDevice(overrides: Partial<Device> = {}): Device {
  return {
    id: TEST_DEVICE_ID,
    userId: TEST_USER_ID,
    serial: DEFAULT_UNIT.serial,
    firmware: DEFAULT_UNIT.firmware,
    pairedAt: TEST_NOW_MS,
    status: 'paired',
    batteryPct: 80,
    batteryUpdatedAt: TEST_NOW_MS,
    electrodeInstalledAt: TEST_NOW_MS,
    electrodeUsedMinutes: 0,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildCalibration(overrides: Partial<Calibration> = {}): Calibration {
  return {
    id: randomUUID(),
    deviceId: TEST_DEVICE_ID,
    thresholdLevel: 40,
    createdAt: TEST_NOW_MS,
    result: 'success',
    updatedAt: 1,
    ...overrides,
  };
}

export function buildTherapySettings(overrides: Partial<TherapySettings> = {}): TherapySettings {
  const defaults = buildDefaultTherapySettings(overrides.deviceId ?? TEST_DEVICE_ID);
  return { ...defaults, syncedToDevice: true, updatedAt: 1, ...overrides };
}

export function buildTherapySession(overrides: Partial<TherapySession> = {}): TherapySession {
  const { startedAt = Date.parse('2027-01-07T07:00:00-05:00'), actualMinutes = 60 } = overrides;
  return {
    id: randomUUID(),
    deviceId: TEST_DEVICE_ID,
    startedAt,
    endedAt: startedAt + actualMinutes * 60_000,
    plannedMinutes: 60,
    actualMinutes,
    meanLevel: 52,
    endReason: 'completed',
    source: 'device',
    utcOffsetMinutes: -300,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildSleepNight(overrides: Partial<SleepNight> = {}): SleepNight {
  return {
    id: randomUUID(),
    deviceId: TEST_DEVICE_ID,
    nightOf: '2027-01-06',
    totalSleepMin: 408,
    efficiencyPct: 86,
    latencyMin: 24,
    wasoMin: 42,
    awakenings: 3,
    legMovements: 37,
    positionChanges: 18,
    outOfBedMin: 9,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildSeverityEntry(overrides: Partial<SeverityEntry> = {}): SeverityEntry {
  const { userId = TEST_USER_ID, date = '2027-01-07', total = 5 } = overrides;
  return {
    id: getSeverityEntryId(userId, date),
    userId,
    date,
    pain: total,
    fatigue: total,
    sleep: total,
    activity: total,
    mood: total,
    total,
    triggerTags: [],
    note: '',
    updatedAt: 1,
    ...overrides,
  };
}

export function buildWeatherSnapshot(overrides: Partial<WeatherSnapshot> = {}): WeatherSnapshot {
  return {
    id: randomUUID(),
    userId: TEST_USER_ID,
    observedAt: TEST_NOW_MS,
    utcOffsetMinutes: -300,
    tempC: -2,
    humidityPct: 84,
    pressureHpa: 1016,
    pressureChange24h: 0,
    updatedAt: 1,
    ...overrides,
  };
}

export function buildStatusSnapshot(overrides: Partial<StatusSnapshot> = {}): StatusSnapshot {
  return {
    state: 'idle',
    level: 0,
    batteryPct: 80,
    electrodeOk: true,
    firmware: DEFAULT_UNIT.firmware,
    receivedAt: TEST_NOW_MS,
    endsAt: null,
    nextStartAt: null,
    ...overrides,
  };
}
