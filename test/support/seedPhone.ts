import { getDeviceId, getProfileId } from '../../src/domain/recordIds';
import type { Adapters } from '../../src/ports/Adapters';
import { LocalValueRepository } from '../../src/repositories/LocalValueRepository';
import { PHONE_KEY_PREFIX } from '../../src/repositories/storageKeys';
import type { RecordByTable, TableName } from '../../src/schemas/tables';
import { SIGNED_IN_USER_VALUE } from '../../src/services/account/accountValues';
import { getBluetoothIdValue } from '../../src/services/device/deviceValues';
import { IS_CORE_RESTORED_VALUE } from '../../src/services/sync/syncValues';
import { createUserContext } from '../../src/services/userContext';
import { DEFAULT_UNIT } from '../fakes/simulatedUnit';

import {
  buildCalibration,
  buildDevice,
  buildTherapySettings,
  buildUserProfile,
  TEST_UID,
} from './builders';

// Seed before the app starts: a running app caches what it has read.

export interface SeedOptions {
  uid?: string;
  email?: string;
  profile?: Partial<RecordByTable['profiles']>;
  device?: Partial<RecordByTable['devices']>;
  settings?: Partial<RecordByTable['therapySettings']>;
  /** Null leaves the device uncalibrated. */
  calibration?: Partial<RecordByTable['calibrations']> | null;
}

export function seedRecords<T extends TableName>(
  phone: Adapters,
  table: T,
  records: readonly RecordByTable[T][],
  uid = TEST_UID,
) {
  return createUserContext(phone, uid).records.insertMissingRecords(table, records);
}

/** Reads what is in storage, bypassing the running app's cache. */
export function readStoredRecords<T extends TableName>(phone: Adapters, table: T, uid = TEST_UID) {
  return createUserContext(phone, uid).records.listAll(table);
}

/** A signed-in user who has accepted the disclaimer and has no device. */
export async function seedSignedInUser(phone: Adapters, options: SeedOptions = {}) {
  const { uid = TEST_UID, email = 'patient@example.com' } = options;
  await new LocalValueRepository(phone.storage, PHONE_KEY_PREFIX).writeValue(SIGNED_IN_USER_VALUE, {
    uid,
    email,
  });
  await createUserContext(phone, uid).localValues.writeValue(IS_CORE_RESTORED_VALUE, true);
  const profile = buildUserProfile({ id: getProfileId(uid), authSubject: uid, ...options.profile });
  await seedRecords(phone, 'profiles', [profile], uid);
}

/** A signed-in user whose simulated unit is paired and calibrated at threshold 40. */
export async function seedPairedUser(phone: Adapters, options: SeedOptions = {}) {
  const { uid = TEST_UID } = options;
  const userId = getProfileId(uid);
  const deviceId = getDeviceId(userId, DEFAULT_UNIT.serial);
  await seedSignedInUser(phone, options);
  await createUserContext(phone, uid).localValues.writeValue(
    getBluetoothIdValue(deviceId),
    DEFAULT_UNIT.bluetoothId,
  );
  await seedRecords(
    phone,
    'devices',
    [buildDevice({ id: deviceId, userId, ...options.device })],
    uid,
  );
  await seedRecords(
    phone,
    'therapySettings',
    [buildTherapySettings({ deviceId, ...options.settings })],
    uid,
  );
  if (options.calibration !== null) {
    await seedRecords(
      phone,
      'calibrations',
      [buildCalibration({ deviceId, ...options.calibration })],
      uid,
    );
  }
}
