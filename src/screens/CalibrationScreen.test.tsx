import { screen } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';

import type { FakePhone } from '../../test/fakes/FakePhone';
import { installFakeTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  openTab,
  pressButton,
  renderPairedApp,
  runAndFlush,
} from '../../test/support/renderApp';
import { readStoredRecords } from '../../test/support/seedPhone';
import { raisePulsesToLevel } from '../../test/support/setupSteps';

const SWITCH_OFF_ADVICE = 'Your device may still be running. Switch it off with its own button.';

installFakeTime();

let phone: FakePhone;

function listPulseLevels() {
  return phone.simulator.listRequests('calibrateStep').map(({ level }) => level);
}

describe('the first calibration', () => {
  beforeEach(async () => {
    phone = await renderPairedApp({ calibration: null });
  });

  test('opens with guidance, sends no pulse and has no way back', async () => {
    await advanceTime(10_000);

    expect(screen.getByText(/safety instructions that came with your device/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
    expect(listPulseLevels()).toEqual([]);
  });

  test.each([
    ['Your device is not connected', () => phone.simulator.setInRange(false)],
    ['Turn on Bluetooth', () => phone.deviceLink.setBluetoothState('off')],
    ['Your device is off', () => phone.simulator.updateState({ isPoweredOn: false })],
    ['Charge your device', () => phone.simulator.setBatteryPct(9)],
    ['No skin contact yet', () => phone.simulator.updateState({ electrodeOk: false })],
  ])('cannot begin while it says "%s"', async (expectedTitle, blockCalibration) => {
    await runAndFlush(blockCalibration);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Begin calibration' })).toBeDisabled();
  });

  test('offers Stop, but no level, until the device confirms the first pulse', async () => {
    phone.simulator.injectFault('calibrateStep', 'ignore');

    await raisePulsesToLevel(2);

    expect(screen.queryByText('Level 2')).toBeNull();
    expect(screen.getByRole('button', { name: 'I feel it' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled();
  });

  test.each([
    ['Stop', 'Calibration stopped', () => pressButton('Stop')],
    [
      'backgrounding',
      'Calibration was interrupted',
      () => runAndFlush(() => phone.lifecycle.enterBackground()),
    ],
    [
      'a covering screen',
      'Calibration was interrupted',
      () => pressButton('Account').then(() => pressButton('Back')),
    ],
    [
      'a rejected pulse',
      'Code DEVICE_BUSY',
      () => phone.simulator.injectFault('calibrateStep', 'reject'),
    ],
    [
      'an unanswered pulse',
      'Code TIMEOUT',
      () => phone.simulator.injectFault('calibrateStep', 'ignore'),
    ],
  ])('is aborted by %s, shows "%s" and retries from 2', async (_cause, expectedText, abort) => {
    await raisePulsesToLevel(6);

    await abort();
    await advanceTime(20_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(SWITCH_OFF_ADVICE)).toBeNull();
    expect(phone.simulator.listRequests('stop')).toHaveLength(2);
    expect(listPulseLevels()).not.toContain(10);
    expect(await readStoredRecords(phone, 'calibrations')).toMatchObject([{ result: 'aborted' }]);

    await pressButton('Try again');
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
  });

  test('after a lost link, says to switch the device off and retries once reconnected', async () => {
    await raisePulsesToLevel(6);

    await runAndFlush(() => phone.simulator.setInRange(false));
    expect(screen.getByText('The connection was lost')).toBeOnTheScreen();
    expect(screen.getByText(SWITCH_OFF_ADVICE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Try again' })).toBeDisabled();

    phone.simulator.setInRange(true);
    await advanceTime(1000);
    await pressButton('Try again');
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
  });

  test('ends after level 100 without a sensation', async () => {
    await raisePulsesToLevel(100);

    await advanceTime(10_000);

    expect(screen.getByText('That was the highest level')).toBeOnTheScreen();
    expect(listPulseLevels().at(-1)).toBe(100);
  });

  test('does not count if the device rejects the threshold', async () => {
    await raisePulsesToLevel(6);
    phone.simulator.injectFault('writeSettings', 'reject');

    await pressButton('I feel it');

    expect(screen.getByText('Your level was not saved')).toBeOnTheScreen();
    expect(await readStoredRecords(phone, 'calibrations')).toMatchObject([{ result: 'aborted' }]);
  });

  test('stores no threshold on the second tap of a double tap on Try again', async () => {
    await raisePulsesToLevel(6);
    await pressButton('Stop');

    await pressButton('Try again');
    await advanceTime(300);
    await pressButton('I feel it');

    expect(screen.getByText('Level 2')).toBeOnTheScreen();
    expect(phone.simulator.getState().settings.thresholdLevel).toBe(0);
  });

  test('returns from an abort to the guidance', async () => {
    await raisePulsesToLevel(6);
    await pressButton('Stop');

    await pressButton('Review the steps');

    expect(screen.getByText('Put your device on')).toBeOnTheScreen();
  });
});

test('on Android, opening the notification shade aborts the pulses', async () => {
  phone = await renderPairedApp();
  await openTab('Settings');
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton(/Recalibrate/);
  platform.restore();
  await raisePulsesToLevel(6);
  const listenersByEvent = new Map(jest.mocked(AppState.addEventListener).mock.calls);

  await runAndFlush(() => listenersByEvent.get('blur')?.('active'));

  expect(screen.getByText('Calibration was interrupted')).toBeOnTheScreen();
});

describe('a recalibration', () => {
  beforeEach(async () => {
    phone = await renderPairedApp({ settings: { intensityOffset: 3 } });
    await openTab('Settings');
    await pressButton(/Recalibrate/);
    await raisePulsesToLevel(6);
  });

  test('resets the offset and ends on Home with a confirmation', async () => {
    await pressButton('I feel it');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
    expect(screen.getByText('Calibration saved. You are ready to start.')).toBeOnTheScreen();
    expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([
      { intensityOffset: 0 },
    ]);
  });

  test('keeps the earlier threshold after Stop', async () => {
    await pressButton('Stop');

    expect(screen.getByText(/level 40, is still in use/)).toBeOnTheScreen();
  });

  test('is aborted by going back, and opens with the guidance the next time', async () => {
    await pressButton('Back');
    await advanceTime(20_000);
    await pressButton(/Recalibrate/);

    expect(listPulseLevels()).toEqual([2, 4, 6]);
    expect(phone.simulator.listRequests('stop')).toHaveLength(2);
    expect(screen.getByRole('button', { name: 'Begin calibration' })).toBeOnTheScreen();
  });

  test('says to switch the device off if Stop is not confirmed after going back', async () => {
    phone.simulator.injectFault('stop', 'ignore');

    await pressButton('Back');
    await advanceTime(5000);

    expect(screen.getByText(SWITCH_OFF_ADVICE)).toBeOnTheScreen();
  });
});
