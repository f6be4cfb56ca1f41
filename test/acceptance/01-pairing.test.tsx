import { screen } from '@testing-library/react-native';

import { FakePhone } from '../fakes/FakePhone';
import { createBleFixture } from '../support/bleLink';
import { installFakeTime } from '../support/fakeTime';
import { advanceTime, pressButton } from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';
import { renderUnpairedApp } from '../support/setupSteps';

installFakeTime();

test.each([
  ['FakeDeviceLink', () => new FakePhone()],
  ['BleDeviceLink', () => Object.assign(new FakePhone(), { deviceLink: createBleFixture().link })],
])(
  'tapping a scanned device creates its record and opens Calibration, over %s',
  async (_linkName, createPhone) => {
    const phone = await renderUnpairedApp(createPhone());

    await pressButton('Scan for devices');
    await advanceTime(1000);
    await pressButton(/^Stillmere 4817/);

    expect(await readStoredRecords(phone, 'devices')).toMatchObject([
      { serial: 'SM-204817', firmware: '2.4.1', status: 'paired', batteryPct: 80 },
    ]);
    expect(screen.getByRole('heading', { name: 'Calibration' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Begin calibration' })).toBeEnabled();
  },
);
