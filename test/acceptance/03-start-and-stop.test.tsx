import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../support/fakeTime';
import { advanceTime, pressButton, renderPairedApp } from '../support/renderApp';
import { readStoredRecords } from '../support/seedPhone';

installFakeTime();

test('Start shows a running session with a 60:00 countdown', async () => {
  await renderPairedApp();

  await pressButton('Start');

  expect(screen.getByRole('timer')).toHaveTextContent('Therapy on60:00Ends 10:00 AM');
});

test('Stop records the session with endReason user_stop', async () => {
  const phone = await renderPairedApp();
  await pressButton('Start');
  await advanceTime(120_000);

  await pressButton('Stop');

  expect(await readStoredRecords(phone, 'therapySessions')).toMatchObject([
    { endReason: 'user_stop', actualMinutes: 2 },
  ]);
});
