import { screen } from '@testing-library/react-native';

import { buildSeverityEntry, TEST_NOW_MS, TEST_UID } from '../../test/support/builders';
import { getScoreText, setScore } from '../../test/support/checkInForm';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  openTab,
  pressButton,
  renderApp,
  runAndFlush,
  typeText,
} from '../../test/support/renderApp';
import { chooseDay, renderCheckIn } from '../../test/support/renderCheckIn';
import { readStoredRecords } from '../../test/support/seedPhone';

installFakeTime();

function getNoteField() {
  return screen.getByLabelText('Note');
}

test('unsaved input for an earlier day survives a change of tab', async () => {
  await renderCheckIn();
  await chooseDay('Sunday, January 3, 2027');
  await typeText('Note', 'Stiff');

  await openTab('Home');
  await openTab('Check-in');

  expect(screen.getByText('Sunday, January 3, 2027')).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test('unsaved input stays with its day, which the other days link to', async () => {
  await renderCheckIn();
  await typeText('Note', 'Stiff');

  await chooseDay('Sunday, January 3, 2027');
  expect(getNoteField()).toHaveDisplayValue('');

  await pressButton('Finish Jan 7');
  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test('unsaved input survives going back, and the tab continues it', async () => {
  await renderCheckIn();
  await openTab('Home');
  await pressButton(/How are you today/);
  await typeText('Note', 'Stiff');

  await pressButton('Back');
  expect(screen.getByText('Kept as a draft. Finish it any time in Check-in.')).toBeOnTheScreen();
  expect(screen.getByText('Your answers are not saved yet')).toBeOnTheScreen();

  await openTab('Check-in');
  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test('unsaved input survives a restart', async () => {
  const phone = await renderCheckIn();
  await typeText('Note', 'Stiff');

  await closeApp();
  await renderApp(phone);
  await openTab('Check-in');

  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test('a form with unsaved input keeps its day at midnight', async () => {
  setTime('2027-01-07T23:59:30-05:00');
  await renderCheckIn();
  await typeText('Note', 'Stiff');

  await advanceTime(60_000);

  expect(screen.getByText('Yesterday, Thursday, January 7')).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test('the tab opens on today the morning after a draft, and links to that draft', async () => {
  const phone = await renderCheckIn({ note: 'Stiff' });
  await typeText('Note', 'Stiff neck');
  await openTab('Home');

  setTime('2027-01-08T09:00:00-05:00');
  await runAndFlush(() => phone.lifecycle.enterForeground());
  await openTab('Check-in');

  expect(screen.getByText('Today, Friday, January 8')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Finish Jan 7' })).toBeOnTheScreen();
});

test('a draft begun on the tab does not return after it is saved from Home', async () => {
  await renderCheckIn({ note: '' });
  await typeText('Note', 'Stiff');
  await openTab('Home');
  await pressButton(/Finish today’s check-in/);
  await typeText('Note', 'Stiff neck');
  await pressButton('Save check-in');
  await pressButton('Done');

  await openTab('Check-in');

  expect(getNoteField()).toHaveDisplayValue('Stiff neck');
  expect(screen.getByText('This check-in is saved')).toBeOnTheScreen();
});

test('an untouched form moves to the new day at midnight', async () => {
  setTime('2027-01-07T23:59:30-05:00');
  await renderCheckIn({ note: 'Stiff' });

  await advanceTime(60_000);

  expect(screen.getByText('Today, Friday, January 8')).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('');
});

test('an entry pulled from another phone fills only the untouched fields', async () => {
  const phone = await renderCheckIn();
  await typeText('Note', 'Stiff');
  const entry = buildSeverityEntry({ pain: 9, note: 'From the tablet', updatedAt: TEST_NOW_MS });
  await phone.cloudStore.writeRecord(TEST_UID, 'severityEntries', entry);

  await runAndFlush(() => phone.lifecycle.enterForeground());

  expect(getScoreText('Pain')).toBe('9');
  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test('a failed save is shown and keeps the input', async () => {
  const phone = await renderCheckIn({ note: '' });
  await typeText('Note', 'Stiff');
  phone.storage.remainingWriteCount = 0;

  await pressButton('Save check-in');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Changes not saved yet')).toBeOnTheScreen();
  expect(getNoteField()).toHaveDisplayValue('Stiff');
});

test.each([
  ['Keep editing', 'Stiff neck'],
  ['Discard', 'Stiff'],
])('answering "%s" to Discard changes leaves the note "%s"', async (answer, expectedNote) => {
  await renderCheckIn({ note: 'Stiff' });
  await typeText('Note', 'Stiff neck');

  await pressButton('Discard changes');
  await pressButton(answer);

  expect(getNoteField()).toHaveDisplayValue(expectedNote);
});

test('an edit after discarding is saved without the discarded input', async () => {
  const phone = await renderCheckIn({ note: 'Stiff' });
  await typeText('Note', 'Stiff neck');
  await pressButton('Discard changes');
  await pressButton('Discard');

  await setScore('Mood', 6);
  await pressButton('Save check-in');

  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([
    { mood: 6, note: 'Stiff' },
  ]);
});
