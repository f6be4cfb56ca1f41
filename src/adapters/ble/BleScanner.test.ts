import { BLE_ERROR_CODES } from '../../../test/fakes/FakeBleManager';
import { DEFAULT_UNIT } from '../../../test/fakes/simulatedUnit';
import { createBleFixture } from '../../../test/support/bleLink';
import { installFakeTime } from '../../../test/support/fakeTime';

installFakeTime();

test('overlapping scans share one native scan, which ends with the last of them', () => {
  const { link, manager } = createBleFixture();
  const stopFirstScan = link.startScan(jest.fn(), jest.fn());
  const stopSecondScan = link.startScan(jest.fn(), jest.fn());
  expect(manager.scanListeners).toHaveLength(1);

  stopFirstScan();
  expect(manager.scanListeners).toHaveLength(1);
  stopSecondScan();
  expect(manager.scanListeners).toHaveLength(0);
});

test.each([
  [BLE_ERROR_CODES.locationOff, 'LOCATION_OFF'],
  [BLE_ERROR_CODES.scanStartFailed, 'BLE_600'],
])('native scan error %i is reported as %s', (errorCode, expectedCode) => {
  const { link, manager } = createBleFixture();
  const onError = jest.fn();
  link.startScan(jest.fn(), onError);

  manager.failScan(errorCode);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: expectedCode }));
});

test('stopping a failed scan does not stop the scan that followed it', async () => {
  const { link, manager } = createBleFixture();
  const stopFailedScan = link.startScan(jest.fn(), jest.fn());
  manager.failScan(BLE_ERROR_CODES.scanStartFailed);
  const onDevice = jest.fn();
  link.startScan(onDevice, jest.fn());

  stopFailedScan();
  await jest.advanceTimersByTimeAsync(1000);

  expect(onDevice).toHaveBeenCalledTimes(1);
});

test('RSSI 127 is reported as unknown', async () => {
  const { link } = createBleFixture({ unit: { ...DEFAULT_UNIT, rssi: 127 } });
  const onDevice = jest.fn();

  link.startScan(onDevice, jest.fn());
  await jest.advanceTimersByTimeAsync(1000);

  expect(onDevice).toHaveBeenCalledWith(expect.objectContaining({ rssi: null }));
});
