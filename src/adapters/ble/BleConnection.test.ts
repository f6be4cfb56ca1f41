import { BLE_ERROR_CODES } from '../../../test/fakes/FakeBleManager';
import { DEFAULT_UNIT } from '../../../test/fakes/simulatedUnit';
import { connectBleFixture, createBleFixture } from '../../../test/support/bleLink';
import { installFakeTime } from '../../../test/support/fakeTime';
import type { DeviceLink } from '../../ports/DeviceLink';

installFakeTime();

/** Resolves to the error code, or to the identity on success. */
function getConnectResult(link: DeviceLink) {
  return link.connect(DEFAULT_UNIT.bluetoothId).catch(({ code }) => code);
}

test('a failed connection carries the code of the library', async () => {
  const { link, manager } = createBleFixture();
  manager.failNextOperation('connectToDevice', BLE_ERROR_CODES.connectionFailed);

  expect(await getConnectResult(link)).toBe('BLE_200');
});

test('a failure during setup closes the native connection', async () => {
  const { link, manager } = createBleFixture();
  manager.failNextOperation('readCharacteristicForDevice', BLE_ERROR_CODES.characteristicNotFound);

  expect(await getConnectResult(link)).toBe('BLE_404');
  expect(manager.server).toBeNull();
});

test('a stalled service discovery times out', async () => {
  const { link, manager } = createBleFixture();
  manager.delaysMs.discoverAllServicesAndCharacteristicsForDevice = 60_000;

  const result = getConnectResult(link);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toBe('TIMEOUT');
  expect(manager.server).toBeNull();
});

test('a monitor error during setup fails connect without a link loss', async () => {
  const { link, manager } = createBleFixture();
  const onLinkLoss = jest.fn();
  link.subscribeToLinkLoss(onLinkLoss);
  manager.delaysMs.readCharacteristicForDevice = 100;
  const result = getConnectResult(link);
  await jest.advanceTimersByTimeAsync(50);

  manager.failMonitor(BLE_ERROR_CODES.notifyFailed);
  await jest.advanceTimersByTimeAsync(200);

  expect(await result).toBe('BLE_403');
  expect(onLinkLoss).not.toHaveBeenCalled();
});

test('a monitor error on an open connection is a link loss', async () => {
  const { link, manager } = await connectBleFixture();
  const onLinkLoss = jest.fn();
  link.subscribeToLinkLoss(onLinkLoss);

  manager.failMonitor(BLE_ERROR_CODES.notifyFailed);

  expect(onLinkLoss).toHaveBeenCalledTimes(1);
  expect(manager.server).toBeNull();
});

test.each(['connectToDevice', 'requestMTUForDevice', 'readCharacteristicForDevice'] as const)(
  'disconnect during %s cancels the pending connect',
  async (operationName) => {
    const { link, manager } = createBleFixture();
    manager.delaysMs[operationName] = 1000;
    const result = getConnectResult(link);
    await jest.advanceTimersByTimeAsync(500);

    void link.disconnect();
    await jest.advanceTimersByTimeAsync(2000);

    expect(await result).toBe('LINK_LOST');
    expect(manager.server).toBeNull();
  },
);

test('a connect that replaces a pending one stays connected', async () => {
  const { link, manager } = createBleFixture();
  manager.delaysMs.connectToDevice = 1000;
  const firstResult = getConnectResult(link);
  await jest.advanceTimersByTimeAsync(500);

  void getConnectResult(link);
  await jest.advanceTimersByTimeAsync(2000);

  expect(await firstResult).toBe('LINK_LOST');
  expect(await link.requestStatus()).toEqual({ kind: 'confirmed' });
});

test('a refused MTU request falls back to packets of 20 bytes', async () => {
  const { link, manager } = createBleFixture({ mtu: 185 });
  manager.failNextOperation('requestMTUForDevice', BLE_ERROR_CODES.mtuChangeFailed);
  await link.connect(DEFAULT_UNIT.bluetoothId);

  await link.sendCommand({ name: 'stop' });

  expect(manager.writtenPackets.map(({ length }) => length)).toEqual([20, 3]);
});

test('padding is removed from the serial', async () => {
  const { link } = createBleFixture({ unit: { ...DEFAULT_UNIT, serial: 'SM-1 \0\0' } });

  expect(await getConnectResult(link)).toEqual({ serial: 'SM-1', firmware: '2.4.1' });
});

test('a unit without a serial is refused', async () => {
  const { link } = createBleFixture({ unit: { ...DEFAULT_UNIT, serial: '' } });

  expect(await getConnectResult(link)).toBe('INVALID_IDENTITY');
});
