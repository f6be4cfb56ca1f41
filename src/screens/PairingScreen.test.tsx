import { screen } from '@testing-library/react-native';

import { DeviceSimulator } from '../../test/fakes/DeviceSimulator';
import { FakePhone } from '../../test/fakes/FakePhone';
import { OTHER_UNITS } from '../../test/fakes/simulatedUnit';
import { createBleFixture } from '../../test/support/bleLink';
import { installFakeTime } from '../../test/support/fakeTime';
import { advanceTime, pressButton, runAndFlush } from '../../test/support/renderApp';
import { readStoredRecords } from '../../test/support/seedPhone';
import { renderUnpairedApp } from '../../test/support/setupSteps';

installFakeTime();

async function renderAndScan(preparePhone?: (phone: FakePhone) => unknown) {
  const phone = new FakePhone();
  preparePhone?.(phone);
  await renderUnpairedApp(phone);
  await pressButton('Scan for devices');
  return phone;
}

function addOtherUnits({ clock, deviceLink }: FakePhone) {
  deviceLink.simulators.push(...OTHER_UNITS.map((unit) => new DeviceSimulator(clock, unit)));
}

function listDeviceLabels() {
  return screen
    .queryAllByRole('button', { name: /^Stillmere/ })
    .map(({ props }) => props.accessibilityLabel);
}

test('Bluetooth is explained before anything triggers the system prompt', async () => {
  const { link, createManager } = createBleFixture();
  await renderUnpairedApp(Object.assign(new FakePhone(), { deviceLink: link }));
  expect(screen.getByText(/When your phone asks for permission/)).toBeOnTheScreen();
  expect(createManager).not.toHaveBeenCalled();

  await pressButton('Scan for devices');

  expect(createManager).toHaveBeenCalledTimes(1);
});

test('a denied permission is explained, with a link to the system settings', async () => {
  const phone = await renderAndScan(({ deviceLink }) =>
    deviceLink.setBluetoothState('unauthorized'),
  );

  await pressButton('Open phone settings');

  expect(screen.getByText('Bluetooth is not allowed')).toBeOnTheScreen();
  expect(phone.systemSettingsOpenCount).toBe(1);
});

test('a permission granted in the system settings starts the scan on foreground', async () => {
  const phone = await renderAndScan(({ deviceLink }) =>
    jest.spyOn(deviceLink, 'getBluetoothState').mockResolvedValueOnce('unauthorized'),
  );
  expect(screen.getByText('Bluetooth is not allowed')).toBeOnTheScreen();

  await runAndFlush(() => phone.lifecycle.enterForeground());

  expect(listDeviceLabels()).toEqual(['Stillmere 4817, Strong signal']);
  expect(phone.deviceLink.permissionRequestCount).toBe(1);
});

test('the scan pauses while Bluetooth is off and resumes by itself', async () => {
  const { deviceLink } = await renderAndScan();

  await runAndFlush(() => deviceLink.setBluetoothState('off'));
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  expect(deviceLink.activeScanCount).toBe(0);

  await runAndFlush(() => deviceLink.setBluetoothState('ready'));
  expect(listDeviceLabels()).toEqual(['Stillmere 4817, Strong signal']);
});

test('a phone without Bluetooth is offered no further scan', async () => {
  await renderAndScan(({ deviceLink }) => deviceLink.setBluetoothState('unsupported'));

  expect(screen.getByText('This phone cannot connect')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Scan/ })).toBeNull();
});

test.each([
  ['LOCATION_OFF', 'Location is off'],
  ['BLE_600', 'Code BLE_600'],
])('scan error %s shows "%s" and can be retried', async (code, expectedText) => {
  const { deviceLink } = await renderAndScan((phone) => (phone.deviceLink.scanErrorCode = code));
  await advanceTime(20_000);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();

  deviceLink.scanErrorCode = null;
  await pressButton('Scan again');

  expect(listDeviceLabels()).toHaveLength(1);
});

test('an empty scan ends after 15 seconds with advice', async () => {
  const { deviceLink } = await renderAndScan(({ simulator }) => simulator.setInRange(false));
  expect(screen.getByText('Looking for your device')).toBeOnTheScreen();

  await advanceTime(15_000);

  expect(screen.getByText('No device found')).toBeOnTheScreen();
  expect(deviceLink.activeScanCount).toBe(0);
});

test('a stronger device that appears later does not reorder the rows', async () => {
  const { simulator } = await renderAndScan((phone) => {
    addOtherUnits(phone);
    phone.simulator.setInRange(false);
  });

  simulator.setInRange(true);
  await advanceTime(15_000);

  expect(listDeviceLabels()).toEqual([
    'Stillmere 9062, Medium signal',
    'Stillmere 2355, Weak signal',
    'Stillmere 4817, Strong signal',
  ]);
});

test('a failed connection shows its code, stores nothing and can be retried', async () => {
  const phone = await renderAndScan(({ deviceLink }) => deviceLink.failNextConnection());

  await pressButton(/^Stillmere 4817/);
  expect(screen.getByText('Code CONNECT_FAILED')).toBeOnTheScreen();
  expect(await readStoredRecords(phone, 'devices')).toEqual([]);

  await pressButton(/^Stillmere 4817/);
  expect(screen.getByRole('heading', { name: 'Calibration' })).toBeOnTheScreen();
});

test('a failed save of the device is shown', async () => {
  const { storage } = await renderAndScan();
  storage.remainingWriteCount = 0;

  await pressButton(/^Stillmere 4817/);

  expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();
});

test('further taps are ignored while a device is connecting', async () => {
  const { deviceLink, simulator } = await renderAndScan(addOtherUnits);
  const connect = jest.spyOn(deviceLink, 'connect');
  simulator.replyDelayMs = 1000;

  await pressButton(/^Stillmere 4817/);
  await pressButton('Stillmere 4817, Connecting…');
  await pressButton(/^Stillmere 9062/);

  expect(connect.mock.calls).toEqual([['C4:7F:51:20:48:17']]);
  expect(deviceLink.activeScanCount).toBe(0);
});

test('the scan stops in the background', async () => {
  const { deviceLink, lifecycle } = await renderAndScan();

  await runAndFlush(() => lifecycle.enterBackground());

  expect(deviceLink.activeScanCount).toBe(0);
});

test('the scan pauses while the Account screen is open', async () => {
  const { deviceLink } = await renderAndScan();

  await pressButton('Account');
  expect(deviceLink.activeScanCount).toBe(0);

  await pressButton('Back');
  expect(deviceLink.activeScanCount).toBe(1);
});
