import { screen } from '@testing-library/react-native';

import { FakePhone } from '../fakes/FakePhone';
import { installFakeTime } from '../support/fakeTime';
import { pressButton, renderPairedApp } from '../support/renderApp';

installFakeTime();

function renderWithLowBattery() {
  const phone = new FakePhone();
  phone.simulator.setBatteryPct(8);
  return renderPairedApp({}, phone);
}

test('Start at 8% answers with a message to charge the device', async () => {
  await renderWithLowBattery();

  await pressButton('Start');

  expect(screen.getByRole('heading', { name: 'Charge your device' })).toBeOnTheScreen();
});

test('Start at 8% sends no command', async () => {
  const phone = await renderWithLowBattery();

  await pressButton('Start');

  expect(phone.simulator.listRequests('start')).toEqual([]);
});
