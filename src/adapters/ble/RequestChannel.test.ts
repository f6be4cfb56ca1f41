import { BLE_ERROR_CODES } from '../../../test/fakes/FakeBleManager';
import { connectBleFixture } from '../../../test/support/bleLink';
import { installFakeTime } from '../../../test/support/fakeTime';

const WRITE_OPERATION = 'writeCharacteristicWithResponseForDevice';

installFakeTime();
afterEach(() => jest.restoreAllMocks());

test.each([
  [23, ['{"id":1,"name":"setO', 'ffset","offset":-3}\n']],
  [185, ['{"id":1,"name":"setOffset","offset":-3}\n']],
])('a request is fragmented to MTU %i', async (mtu, expectedPackets) => {
  const { link, manager } = await connectBleFixture({ mtu });

  await link.sendCommand({ name: 'setOffset', offset: -3 });

  expect(manager.writtenPackets.map(String)).toEqual(expectedPackets);
});

test('concurrent requests are written one operation at a time, in call order', async () => {
  const { link, manager, simulator } = await connectBleFixture();
  manager.delaysMs[WRITE_OPERATION] = 30;

  void link.sendCommand({ name: 'writeSettings', settings: { thresholdLevel: 40 } });
  void link.requestStatus();
  void link.sendCommand({ name: 'stop' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(simulator.receivedRequests.map(({ name }) => name)).toEqual([
    'writeSettings',
    'getStatus',
    'stop',
  ]);
  expect(manager.maxConcurrentOperationCount).toBe(1);
});

test('a request that times out behind a stalled write is never written', async () => {
  const { link, manager, simulator } = await connectBleFixture({ mtu: 185 });
  manager.delaysMs[WRITE_OPERATION] = 6000;
  void link.requestStatus();

  const outcome = link.sendCommand({ name: 'start' });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await outcome).toEqual({ kind: 'unconfirmed', code: 'TIMEOUT' });
  expect(simulator.receivedRequests).toEqual([{ name: 'getStatus' }]);
});

test('a request is not written after its deadline while timers are suspended', async () => {
  const { link, manager, simulator } = await connectBleFixture({ mtu: 185 });
  manager.delaysMs[WRITE_OPERATION] = 100;
  void link.requestStatus();
  void link.sendCommand({ name: 'start' });
  await jest.advanceTimersByTimeAsync(50);

  const resumedAtMs = performance.now() + 20_000;
  jest.spyOn(performance, 'now').mockReturnValue(resumedAtMs);
  await jest.advanceTimersByTimeAsync(1000);

  expect(simulator.receivedRequests).toEqual([{ name: 'getStatus' }]);
});

test('the next request does not complete a timed-out frame that lacks only its newline', async () => {
  // At MTU 26, the first packet is exactly {"id":1,"name":"start"}.
  const { link, manager, simulator } = await connectBleFixture({ mtu: 26 });
  manager.delaysMs[WRITE_OPERATION] = 6000;
  void link.sendCommand({ name: 'start' });
  await jest.advanceTimersByTimeAsync(6000);
  manager.delaysMs[WRITE_OPERATION] = 0;

  const outcome = await link.sendCommand({ name: 'stop' });

  expect(String(manager.writtenPackets[0])).toBe('{"id":1,"name":"start"}');
  expect(outcome).toEqual({ kind: 'confirmed' });
  expect(simulator.receivedRequests).toEqual([{ name: 'stop' }]);
});

test('a write that fails within a frame is unconfirmed, and the next request works', async () => {
  const { link, manager } = await connectBleFixture();
  manager.delaysMs[WRITE_OPERATION] = 100;
  const startOutcome = link.sendCommand({ name: 'start' });
  await jest.advanceTimersByTimeAsync(150);

  manager.failNextOperation(WRITE_OPERATION, BLE_ERROR_CODES.writeFailed);
  const stopOutcome = link.sendCommand({ name: 'stop' });
  await jest.advanceTimersByTimeAsync(1000);

  expect(await startOutcome).toEqual({ kind: 'unconfirmed', code: 'BLE_401' });
  expect(await stopOutcome).toEqual({ kind: 'confirmed' });
});

test('a level outside its range is never written', async () => {
  const { link, manager } = await connectBleFixture();

  await link.sendCommand({ name: 'calibrateStep', level: 101 });

  expect(manager.writtenPackets).toEqual([]);
});
