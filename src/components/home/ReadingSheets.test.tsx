import { screen } from '@testing-library/react-native';

import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import {
  advanceTime,
  pressButton,
  renderPairedApp,
  runAndFlush,
} from '../../../test/support/renderApp';
import { readStoredRecords } from '../../../test/support/seedPhone';

installFakeTime();

const WORN_ELECTRODE = {
  electrodeUsedMinutes: 1150,
  electrodeInstalledAt: Date.parse('2026-12-28'),
};

async function replaceWornElectrode() {
  const phone = await renderPairedApp({ device: WORN_ELECTRODE });
  await pressButton(/^Electrode,/);
  await pressButton('Replaced electrode');
  return phone;
}

test('the battery sheet estimates the hours left', async () => {
  await renderPairedApp();

  await pressButton('Battery 80%');

  expect(screen.getByText('About 20 h of therapy left')).toBeOnTheScreen();
});

test('the battery sheet gives the age of a reading while disconnected', async () => {
  const phone = await renderPairedApp();
  await runAndFlush(() => phone.simulator.setInRange(false));
  setTime('2027-01-07T12:00:00-05:00');

  await pressButton('Battery 80%');

  expect(screen.getByText(/Last read 3 hours ago/)).toBeOnTheScreen();
});

test('a worn electrode does not block Start', async () => {
  const phone = await renderPairedApp({ device: { electrodeUsedMinutes: 1300 } });

  await pressButton('Start');

  expect(phone.simulator.getStatus().state).toBe('running');
});

test('a replacement can be undone in the sheet', async () => {
  const phone = await replaceWornElectrode();

  await pressButton('Undo');

  expect(await readStoredRecords(phone, 'devices')).toMatchObject([WORN_ELECTRODE]);
});

test('a replacement can be undone from the toast after the sheet closes', async () => {
  const phone = await replaceWornElectrode();
  await pressButton('Close');
  await advanceTime(1000);

  await pressButton('Undo');

  expect(await readStoredRecords(phone, 'devices')).toMatchObject([WORN_ELECTRODE]);
});

test('a replacement offers recalibration', async () => {
  await replaceWornElectrode();

  await pressButton('Recalibrate');

  expect(screen.getByRole('button', { name: 'Begin calibration' })).toBeOnTheScreen();
});
