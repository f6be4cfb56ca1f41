import { createBleFixture } from '../../../test/support/bleLink';
import { installFakeTime } from '../../../test/support/fakeTime';

const SCAN = 'android.permission.BLUETOOTH_SCAN';
const CONNECT = 'android.permission.BLUETOOTH_CONNECT';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

installFakeTime();

/** The user grants `grantablePermissions` when asked, and denies the rest. */
function createAndroidFixture(apiLevel: number, grantablePermissions: string[]) {
  let grantedPermissions: string[] = [];
  const permissionsAndroid = {
    check: jest.fn(async (name) => grantedPermissions.includes(name)),
    requestMultiple: jest.fn(async (names: string[]) => {
      grantedPermissions = names.filter((name) => grantablePermissions.includes(name));
    }),
  };
  const platform = { OS: 'android', Version: apiLevel };
  return { ...createBleFixture({ platform, permissionsAndroid }), permissionsAndroid };
}

test('subscribing, sending and disconnecting do not create the manager', async () => {
  const { link, createManager } = createBleFixture();

  link.subscribeToBluetoothState(jest.fn());
  link.subscribeToStatus(jest.fn());
  link.subscribeToLinkLoss(jest.fn());
  await link.sendCommand({ name: 'stop' });
  await link.disconnect();

  expect(createManager).not.toHaveBeenCalled();
});

test('a listener that subscribed before the manager existed receives settled states', async () => {
  const { link, manager } = createBleFixture();
  const onState = jest.fn();
  link.subscribeToBluetoothState(onState);
  await link.requestPermission();

  manager.setState('Resetting');
  manager.setState('PoweredOff');

  expect(onState.mock.calls).toEqual([['off']]);
});

test.each([
  ['PoweredOn', 'ready'],
  ['PoweredOff', 'off'],
  ['Unauthorized', 'unauthorized'],
  ['Unsupported', 'unsupported'],
] as const)(
  'on iOS, a prompt that ends in %s resolves to %s',
  async (managerState, expectedState) => {
    const { link, manager } = createBleFixture();
    manager.setState('Unknown');
    const state = link.requestPermission();
    await jest.advanceTimersByTimeAsync(60_000);

    manager.setState(managerState);

    expect(await state).toBe(expectedState);
  },
);

test('iOS requests no Android permission', async () => {
  const permissionsAndroid = { check: jest.fn(), requestMultiple: jest.fn() };

  await createBleFixture({ permissionsAndroid }).link.requestPermission();

  expect(permissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});

test.each([
  [24, [FINE_LOCATION]],
  [30, [FINE_LOCATION]],
  [31, [SCAN, CONNECT]],
  [36, [SCAN, CONNECT]],
])('Android API %i requests %j', async (apiLevel, expectedPermissions) => {
  const { link, permissionsAndroid } = createAndroidFixture(apiLevel, expectedPermissions);

  expect(await link.requestPermission()).toBe('ready');
  expect(permissionsAndroid.requestMultiple.mock.calls).toEqual([[expectedPermissions]]);
});

test('on Android, one denied permission is unauthorized although the radio is on', async () => {
  const { link } = createAndroidFixture(31, [SCAN]);

  expect(await link.requestPermission()).toBe('unauthorized');
});

test('on Android, reading the state shows no prompt', async () => {
  const { link, permissionsAndroid } = createAndroidFixture(31, [SCAN, CONNECT]);

  expect(await link.getBluetoothState()).toBe('unauthorized');
  expect(permissionsAndroid.requestMultiple).not.toHaveBeenCalled();
});
