import { setAllScores, setScore } from '../support/checkInForm';
import { installFakeTime } from '../support/fakeTime';
import { pressButton, typeText } from '../support/renderApp';
import { renderCheckIn } from '../support/renderCheckIn';
import { readStoredRecords } from '../support/seedPhone';

installFakeTime();

test('saving a check-in twice on one day leaves one entry, with the second values', async () => {
  const phone = await renderCheckIn();
  await setAllScores(2);
  await typeText('Note', 'A calm morning');
  await pressButton('Save check-in');

  await pressButton('Edit check-in');
  await setAllScores(3);
  await setScore('Pain', 8);
  await typeText('Note', 'Worse by evening');
  await pressButton('Save check-in');

  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([
    {
      date: '2027-01-07',
      pain: 8,
      fatigue: 3,
      sleep: 3,
      activity: 3,
      mood: 3,
      total: 4,
      note: 'Worse by evening',
    },
  ]);
});
