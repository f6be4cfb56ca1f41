import { screen } from '@testing-library/react-native';

import type { FakePhone } from '../../../test/fakes/FakePhone';
import { STEADY_READING } from '../../../test/fakes/FakeWeatherSource';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  openTab,
  pressButton,
  renderApp,
  renderPairedApp,
  runAndFlush,
} from '../../../test/support/renderApp';
import { renderAppInPressureDrop } from '../../../test/support/renderWeather';
import type { WeatherReading } from '../../schemas/weatherSnapshot';

installFakeTime();

function listSentOffsets(phone: FakePhone) {
  return phone.simulator.listRequests('setOffset').map(({ offset }) => offset);
}

function queryApplyButton() {
  return screen.queryByRole('button', { name: /^Apply/ });
}

function reopenAtNoon(phone: FakePhone, reading: WeatherReading | null) {
  phone.weatherSource.reading = reading;
  setTime('2027-01-07T12:00:00-05:00');
  return runAndFlush(() => phone.lifecycle.enterForeground());
}

test('Home has no banner in steady weather', async () => {
  await renderPairedApp({ profile: { zipCode: '55401' } });

  expect(screen.queryByText(/Pressure/)).toBeNull();
});

test.each([
  [5, 7, 'Apply +2'],
  [9, 10, 'Apply +1'],
])(
  'Apply at +%d gives +%d, and a second tap changes nothing',
  async (intensityOffset, expectedOffset, label) => {
    const phone = await renderAppInPressureDrop({ intensityOffset });
    phone.simulator.replyDelayMs = 500;

    await pressButton(label);
    await pressButton(label);
    await advanceTime(2000);

    expect(listSentOffsets(phone)).toEqual([expectedOffset]);
    expect(screen.getByText(`Intensity raised to +${expectedOffset}`)).toBeOnTheScreen();
    expect(queryApplyButton()).toBeNull();
  },
);

test.each([
  [{ intensityOffset: 10 }, /already at \+10/],
  [{ weatherAdjust: false }, /Weather adjustment is off/],
])('with settings %j the banner says why Apply is unavailable', async (settings, reason) => {
  await renderAppInPressureDrop(settings);

  expect(screen.getByText(reason)).toBeOnTheScreen();
  expect(queryApplyButton()).toBeNull();
});

test('a lost link withdraws Apply', async () => {
  const phone = await renderAppInPressureDrop();

  await runAndFlush(() => phone.simulator.setInRange(false));

  expect(screen.getByText(/24 hours\. Connect your device/)).toBeOnTheScreen();
  expect(queryApplyButton()).toBeNull();
});

test('a snapshot of 3 hours ago withdraws Apply', async () => {
  const phone = await renderAppInPressureDrop();

  await reopenAtNoon(phone, null);

  expect(screen.getByText(/over 3 hours old/)).toBeOnTheScreen();
  expect(queryApplyButton()).toBeNull();
});

test('Apply is disabled while a manual change is in flight', async () => {
  const phone = await renderAppInPressureDrop();
  phone.simulator.replyDelayMs = 500;

  await pressButton('Decrease intensity');

  expect(queryApplyButton()).toBeDisabled();
});

test.each([
  ['reject', 'Code DEVICE_BUSY'],
  ['ignore', 'Code TIMEOUT'],
] as const)(
  'fault "%s" shows "%s", is not retried and keeps the offer',
  async (fault, codeText) => {
    const phone = await renderAppInPressureDrop();
    phone.simulator.injectFault('setOffset', fault);

    await pressButton('Apply +2');
    await advanceTime(120_000);

    expect(screen.getByText(codeText)).toBeOnTheScreen();
    expect(listSentOffsets(phone)).toEqual([2]);
    expect(queryApplyButton()).toBeEnabled();
  },
);

test('an unconfirmed increase that the next status confirms counts as applied', async () => {
  const phone = await renderAppInPressureDrop();
  await pressButton('Start');
  phone.simulator.injectFault('setOffset', 'dropReplyAndStatus');

  await pressButton('Apply +2');
  await advanceTime(6000);

  expect(screen.getByText('Intensity raised to +2')).toBeOnTheScreen();
  expect(screen.queryByText('Code TIMEOUT')).toBeNull();
});

test('once pressure steadies, one tap on Home restores the earlier offset', async () => {
  const phone = await renderAppInPressureDrop({ intensityOffset: 9 });
  await pressButton('Apply +1');
  await reopenAtNoon(phone, STEADY_READING);

  await pressButton('Go back to +9');

  expect(listSentOffsets(phone)).toEqual([10, 9]);
  expect(screen.queryByText('Pressure has steadied')).toBeNull();
});

test('a manual change clears the offer to go back', async () => {
  const phone = await renderAppInPressureDrop();
  await pressButton('Apply +2');
  await reopenAtNoon(phone, STEADY_READING);
  expect(screen.getByText('Pressure has steadied')).toBeOnTheScreen();

  await pressButton('Decrease intensity');

  expect(screen.queryByText('Pressure has steadied')).toBeNull();
});

test('Not now keeps the banner off Home across a restart', async () => {
  const phone = await renderAppInPressureDrop();

  await pressButton('Not now');
  await closeApp();
  await renderApp(phone);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  expect(screen.queryByText('Pressure is dropping')).toBeNull();
});

test('a dismissed offer can be reopened on Weather', async () => {
  await renderAppInPressureDrop();
  await pressButton('Not now');
  await openTab('Weather');

  await pressButton('Pressure is dropping, Show the details');

  expect(queryApplyButton()).toBeEnabled();
});
