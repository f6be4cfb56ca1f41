import { act, fireEvent, screen } from '@testing-library/react-native';

import { installFakeTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderPairedApp,
} from '../../test/support/renderApp';
import { readStoredRecords, type SeedOptions } from '../../test/support/seedPhone';

installFakeTime();

async function openTherapySettings(settings: SeedOptions['settings'] = {}) {
  const phone = await renderPairedApp({ settings });
  await pressButton('Therapy settings');
  return phone;
}

function getRadio(name: string) {
  return screen.getByRole('radio', { name });
}

test('the screen also opens from Settings', async () => {
  await renderPairedApp();
  await openTab('Settings');

  await pressButton(/Therapy settings/);

  expect(screen.getByText('A new length applies from the next session.')).toBeOnTheScreen();
});

describe('editing', () => {
  test('a choice is selected before it is saved', async () => {
    await openTherapySettings();

    fireEvent.press(getRadio('Pulse'));

    expect(getRadio('Pulse')).toBeChecked();
    expect(screen.getByText('Short bursts with pauses between them.')).toBeOnTheScreen();
    await flushUpdates();
  });

  test('three taps on the gap stepper within one render all count', async () => {
    const { simulator } = await openTherapySettings();
    const button = screen.getByRole('button', { name: 'Increase auto-restart gap' });

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await flushUpdates();

    expect(screen.getByText('75 min')).toBeOnTheScreen();
    expect(simulator.getState().settings.gapMinutes).toBe(75);
  });

  test.each([
    [30, 'Decrease auto-restart gap'],
    [120, 'Increase auto-restart gap'],
  ])('at a gap of %i, "%s" is disabled', async (gapMinutes, name) => {
    await openTherapySettings({ gapMinutes });

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('the night window is changed with buttons', async () => {
    const { simulator } = await openTherapySettings();

    await pressButton('Night starts at 10:00 PM');
    await pressButton('Increase hour');
    await pressButton('Set time');

    expect(screen.getByRole('button', { name: 'Night starts at 11:00 PM' })).toBeOnTheScreen();
    expect(simulator.getState().settings.nightStart).toBe('23:00');
  });

  test('equal night times are refused with the reason', async () => {
    await openTherapySettings({ nightStart: '05:00' });

    await pressButton('Night ends at 6:00 AM');
    await pressButton('Decrease hour');

    expect(screen.getByText(/cannot start and end at the same time/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Set time' })).toBeDisabled();
  });

  test('the weather adjustment can be switched off', async () => {
    const phone = await openTherapySettings();

    await pressControl('switch', /Weather adjustment/);

    expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([
      { weatherAdjust: false },
    ]);
  });

  test('a failed save is shown and the stored choice returns', async () => {
    const { storage } = await openTherapySettings();
    storage.remainingWriteCount = 0;

    await pressControl('radio', 'Pulse');

    expect(screen.getByText(/could not be saved on this phone/)).toBeOnTheScreen();
    expect(getRadio('Standard')).toBeChecked();
  });

  test('the preview follows the sleep mode', async () => {
    await openTherapySettings();
    expect(screen.getByText('Up to 12 sessions of 60 minutes')).toBeOnTheScreen();

    await pressControl('radio', 'No therapy at night');

    expect(screen.getByText('Up to 8 sessions of 60 minutes')).toBeOnTheScreen();
    expect(screen.getByText('3.1 days')).toBeOnTheScreen();
    expect(screen.getByText('2.5 days')).toBeOnTheScreen();
  });
});

describe('device confirmation', () => {
  test('saving is shown until the device answers', async () => {
    const { simulator } = await openTherapySettings();
    simulator.replyDelayMs = 1000;

    await pressControl('radio', '30 minutes');
    expect(screen.getByRole('status')).toHaveTextContent(/Saving to your device/);

    await advanceTime(1000);
    expect(screen.getByRole('status')).toHaveTextContent(/Confirmed by your device/);
  });

  test('a second edit during the first write keeps the badge until it is confirmed', async () => {
    const { simulator } = await openTherapySettings();
    simulator.replyDelayMs = 1000;
    await pressControl('radio', 'Pulse');
    await pressControl('radio', 'Modulated');

    await advanceTime(1500);
    expect(screen.getByText('Not on device yet')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(screen.queryByText('Not on device yet')).toBeNull();
  });

  describe.each([
    ['reject', 'Change not accepted', 'Code DEVICE_BUSY'],
    ['ignore', 'Device did not answer', 'Code TIMEOUT'],
  ] as const)('after the fault %s', (fault, expectedTitle, expectedCode) => {
    beforeEach(async () => {
      const { simulator } = await openTherapySettings();
      simulator.injectFault('writeSettings', fault);
      await pressControl('radio', 'Pulse');
      await advanceTime(5000);
    });

    test('the failure is shown with its code', () => {
      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
      expect(screen.getByText(expectedCode)).toBeOnTheScreen();
    });

    test('Try again gets the settings confirmed', async () => {
      await pressButton('Try again');

      expect(screen.getByRole('status')).toHaveTextContent(/Confirmed by your device/);
    });
  });
});
