import {
  buildDevice,
  buildSeverityEntry,
  TEST_DEVICE_ID,
  TEST_UID,
} from '../../test/support/builders';
import { installFakeTime } from '../../test/support/fakeTime';
import { listStoredValues, openRepositories } from '../../test/support/openRepositories';
import { IS_CORE_RESTORED_VALUE } from '../services/sync/syncValues';

import { removeUserData } from './userData';

installFakeTime();

async function openWithData() {
  const repositories = openRepositories();
  await repositories.syncRepository.mergeRecords('devices', [buildDevice()]);
  await repositories.syncRepository.mergeRecords('severityEntries', [buildSeverityEntry()]);
  await repositories.syncRepository.advanceCursor('devices', undefined, 1000);
  await repositories.localValues.writeValue(IS_CORE_RESTORED_VALUE, true);
  return repositories;
}

test('removes the keys of one user only', async () => {
  const { phone } = await openWithData();
  const otherKeys = ['stillmere/phone/values/theme', 'stillmere/users/test-uid-2/queueIndex'];
  for (const key of otherKeys) phone.storage.valuesByKey.set(key, '[]');

  await removeUserData(phone.storage, TEST_UID);

  expect([...phone.storage.valuesByKey.keys()]).toEqual(otherKeys);
});

test('an interrupted removal has removed the cursors and local values before any record', async () => {
  const { phone } = await openWithData();
  phone.storage.remainingWriteCount = 2;

  await expect(removeUserData(phone.storage, TEST_UID)).rejects.toThrow('failed');

  expect([...phone.storage.valuesByKey.keys()]).toEqual([
    'stillmere/users/test-uid/records/devices/all',
    'stillmere/users/test-uid/records/severityEntries/2027-01',
  ]);
});

test('writes to a closed database resolve and leave the storage empty', async () => {
  const { database, localValues, phone, records } = await openWithData();
  await database.close();
  await removeUserData(phone.storage, TEST_UID);

  await records.updateReadings('devices', TEST_DEVICE_ID, () => ({ batteryPct: 5 }));
  await records.saveRecord('severityEntries', buildSeverityEntry());
  await localValues.writeValue(IS_CORE_RESTORED_VALUE, true);

  expect(phone.storage.valuesByKey.size).toBe(0);
});

test('closing waits for the saves and local values in progress', async () => {
  const { database, localValues, phone, records } = openRepositories();
  jest.spyOn(phone.storage, 'setItem').mockImplementation(async (key, text) => {
    await new Promise((resolve) => setTimeout(resolve, key.includes('values/') ? 500 : 10));
    phone.storage.valuesByKey.set(key, text);
  });
  void records.saveRecord('severityEntries', buildSeverityEntry());
  void localValues.writeValue(IS_CORE_RESTORED_VALUE, true);

  const valuesAtClose = database.close().then(() => listStoredValues(phone, ''));
  await jest.advanceTimersByTimeAsync(1000);

  expect(await valuesAtClose).toHaveLength(4);
});
