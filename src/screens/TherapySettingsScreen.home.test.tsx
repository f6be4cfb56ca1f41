import { screen } from '@testing-library/react-native';

import { installFakeTime, setTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  pressButton,
  pressControl,
  renderApp,
  renderPairedApp,
  runAndFlush,
} from '../../test/support/renderApp';

installFakeTime();

async function chooseSettingAndReturn(name: string) {
  await pressButton('Therapy settings');
  await pressControl('radio', name);
  await pressButton('Back');
}

describe('after an offline edit, Home', () => {
  async function editOffline() {
    const phone = await renderPairedApp();
    await runAndFlush(() => phone.simulator.setInRange(false));
    await chooseSettingAndReturn('Pulse');
    return phone;
  }

  test('links to the pending settings, also after a restart', async () => {
    const phone = await editOffline();
    await closeApp();
    await renderApp(phone);

    await pressButton(/^Not on device yet/);

    expect(screen.getByRole('radio', { name: 'Pulse' })).toBeChecked();
  });

  test('describes the last confirmed settings until the device confirms the edit', async () => {
    const { simulator } = await editOffline();
    simulator.injectFault('writeSettings', 'reject');

    await runAndFlush(() => simulator.setInRange(true));
    await advanceTime(2000);

    expect(screen.getByText('Standard pattern · 60 minutes')).toBeOnTheScreen();
  });

  test('describes the edit and drops the card once the device confirms it', async () => {
    const { simulator } = await editOffline();

    await runAndFlush(() => simulator.setInRange(true));
    await advanceTime(2000);

    expect(screen.getByText('Pulse pattern · 60 minutes')).toBeOnTheScreen();
    expect(screen.queryByText('Not on device yet')).toBeNull();
  });
});

test('a running session keeps its length after the length is changed', async () => {
  await renderPairedApp();
  await pressButton('Start');

  await chooseSettingAndReturn('30 minutes');

  expect(screen.getByText('Standard pattern · 60 minutes')).toBeOnTheScreen();
});

describe('the night on Home', () => {
  test.each([
    ['low', 'Low-intensity night until 6:00 AM'],
    ['none', 'No therapy at night until 6:00 AM'],
  ] as const)('sleep mode %s is named from 22:00', async (sleepMode, expectedCaption) => {
    setTime('2027-01-07T21:59:00-05:00');
    await renderPairedApp({ settings: { sleepMode } });
    expect(screen.queryByText(expectedCaption)).toBeNull();

    await advanceTime(60_000);

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  });

  describe('a refused Start', () => {
    beforeEach(async () => {
      setTime('2027-01-07T23:00:00-05:00');
      await renderPairedApp({ settings: { sleepMode: 'none' } });
      await pressButton('Start');
    });

    test('says when therapy is available again', () => {
      expect(screen.getByText(/Therapy is available again at 6:00 AM/)).toBeOnTheScreen();
    });

    test('links to the sleep mode', async () => {
      await pressButton('Change sleep mode');

      expect(screen.getByRole('radio', { name: 'No therapy at night' })).toBeChecked();
    });
  });
});
