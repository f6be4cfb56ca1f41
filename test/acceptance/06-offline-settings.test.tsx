import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../support/fakeTime';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderPairedApp,
  runAndFlush,
} from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';

installFakeTime();

async function choosePulseWhileDisconnected() {
  const phone = await renderPairedApp();
  await runAndFlush(() => phone.simulator.setInRange(false));
  await pressButton('Therapy settings');
  await pressControl('radio', 'Pulse');
  return phone;
}

test('a pattern chosen while disconnected is saved with the unsynced badge', async () => {
  const phone = await choosePulseWhileDisconnected();

  expect(screen.getByRole('status')).toHaveTextContent(/Not on device yet/);
  expect(await readStoredRecords(phone, 'therapySettings')).toMatchObject([
    { pattern: 'pulse', syncedToDevice: false },
  ]);
});

test('on reconnect the device confirms the pattern and the badge disappears', async () => {
  const { simulator } = await choosePulseWhileDisconnected();

  await runAndFlush(() => simulator.setInRange(true));
  await advanceTime(2000);

  expect(simulator.getState().settings.pattern).toBe('pulse');
  expect(screen.queryByText('Not on device yet')).toBeNull();
});
