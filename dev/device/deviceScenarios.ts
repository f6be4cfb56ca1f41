import { randomUUID } from 'expo-crypto';

import { getNextOccurrence } from '../../src/domain/timeOfDay';
import { MS_PER_DAY, MS_PER_HOUR } from '../../src/domain/timeUnits';
import { LocalValueRepository } from '../../src/repositories/LocalValueRepository';
import { RecordRepository } from '../../src/repositories/RecordRepository';
import { PHONE_KEY_PREFIX } from '../../src/repositories/storageKeys';
import { UserDatabase } from '../../src/repositories/UserDatabase';
import { SIGNED_IN_USER_VALUE } from '../../src/services/account/accountValues';
import { readPairedDevice } from '../../src/services/device/pairedDevice';
import type { DeviceSimulator } from '../../test/fakes/DeviceSimulator';
import { createFactoryState, SimulatedFirmware } from '../../test/fakes/SimulatedFirmware';
import type { DevEnvironment } from '../DevEnvironment';

const WORN_ELECTRODE_MINUTES = 1150;
const OTHER_PHONE_OFFSET_STEP = 3;
const PAST_SESSION_TIME = '10:00';
const PAST_THRESHOLD_LEVEL = 40;

/** Electrode wear is counted by the app, so this edits the stored device record. */
export async function storeWornElectrode({ clock, storage }: DevEnvironment): Promise<void> {
  const phoneValues = new LocalValueRepository(storage, PHONE_KEY_PREFIX);
  const user = await phoneValues.readValue(SIGNED_IN_USER_VALUE);
  if (!user) throw new Error('No user is signed in');

  const database = new UserDatabase({ storage, createUuid: randomUUID }, user.uid);
  const records = new RecordRepository(database, clock);
  const paired = await readPairedDevice(records);
  if (!paired) throw new Error('No device is paired');
  await records.updateRecord('devices', paired.device.id, () => ({
    electrodeUsedMinutes: WORN_ELECTRODE_MINUTES,
  }));
}

export function changeOffsetFromAnotherPhone(simulator: DeviceSimulator): void {
  const { settings } = simulator.getState();
  const step = settings.intensityOffset > 0 ? -OTHER_PHONE_OFFSET_STEP : OTHER_PHONE_OFFSET_STEP;
  simulator.updateState({
    settings: { ...settings, intensityOffset: settings.intensityOffset + step },
  });
}

/** Appends one session and one night for each of the last `dayCount` days. */
export function appendPastLog(simulator: DeviceSimulator, dayCount: number): void {
  const { log, nowMs, settings } = simulator.getState();
  // The extra hour lets the last session end before nowMs.
  const startMs = nowMs - dayCount * MS_PER_DAY - MS_PER_HOUR;
  const state = createFactoryState(simulator.unit.serial, startMs, settings.utcOffsetMinutes);
  const { batteryMs } = state;
  const firmware = new SimulatedFirmware(state);
  state.settings.thresholdLevel = PAST_THRESHOLD_LEVEL;

  for (let dayIndex = 0; dayIndex < dayCount; dayIndex += 1) {
    firmware.advanceTo(
      getNextOccurrence(PAST_SESSION_TIME, state.nowMs, settings.utcOffsetMinutes),
    );
    state.batteryMs = batteryMs;
    firmware.runCommand({ name: 'start' });
    firmware.advanceTo(state.nowMs + MS_PER_HOUR);
    firmware.runCommand({ name: 'stop' });
  }
  simulator.updateState({ log: [...log, ...state.log] });
}
