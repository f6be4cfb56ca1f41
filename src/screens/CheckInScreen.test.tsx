import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FakePhone } from '../../test/fakes/FakePhone';
import { buildSeverityEntry, TEST_UID } from '../../test/support/builders';
import { getScoreText, SCORE_LABELS, setAllScores, setScore } from '../../test/support/checkInForm';
import { installFakeTime, setTime } from '../../test/support/fakeTime';
import {
  closeApp,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderPairedApp,
  runAndFlush,
  typeText,
} from '../../test/support/renderApp';
import { chooseDay, renderCheckIn } from '../../test/support/renderCheckIn';
import { readStoredRecords } from '../../test/support/seedPhone';
import { IS_HISTORY_PENDING_VALUE } from '../services/sync/syncValues';
import { createUserContext } from '../services/userContext';

installFakeTime();

/** On a track 230 wide, the scores lie 20 apart from x = 15. */
async function tapTrack(label: string, x: number) {
  fireEvent(screen.getByTestId(`slider-${label}`), 'layout', {
    nativeEvent: { layout: { width: 230 } },
  });
  await flushUpdates();
  await runAndFlush(() => fireGestureHandler(getByGestureTestId(`slider-${label}-tap`), [{ x }]));
}

test('a new entry starts with no score chosen', async () => {
  await renderCheckIn({ date: '2027-01-06' });

  expect(screen.getByText('Today, Thursday, January 7')).toBeOnTheScreen();
  expect(SCORE_LABELS.map(getScoreText)).toEqual(Array(5).fill('Not chosen'));
});

test('one tap per score and Save complete a check-in', async () => {
  const phone = await renderCheckIn();

  for (const label of SCORE_LABELS) await tapTrack(label, 175);
  await pressButton('Save check-in');

  expect(screen.getByRole('heading', { name: 'Check-in saved' })).toBeOnTheScreen();
  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([{ pain: 8, total: 8 }]);
});

test('the card on Home opens the form and then shows that today is done', async () => {
  await renderPairedApp();

  await pressButton('How are you today?, Five quick questions');
  await setAllScores(0);
  await pressButton('Save check-in');
  await pressButton('Done');

  expect(
    screen.getByRole('button', { name: 'Checked in today, Severity 0 of 10' }),
  ).toBeOnTheScreen();
});

test('a note written in the morning is still there after an edit that evening', async () => {
  const phone = await renderCheckIn();
  await setAllScores(1);
  await typeText('Note', 'Stiff on waking');
  await pressButton('Save check-in');
  await closeApp();

  setTime('2027-01-07T21:00:00-05:00');
  await renderApp(phone);
  await openTab('Check-in');
  await setScore('Pain', 3);
  await pressButton('Save check-in');

  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([
    { pain: 3, note: 'Stiff on waking' },
  ]);
});

test('on a new phone, the form warns of replacing an entry until that is restored', async () => {
  const phone = new FakePhone();
  const entry = buildSeverityEntry({ note: 'Stiff on waking' });
  await phone.cloudStore.writeRecord(TEST_UID, 'severityEntries', entry);
  await createUserContext(phone, TEST_UID).localValues.writeValue(IS_HISTORY_PENDING_VALUE, true);
  phone.network.setOnline(false);
  await renderPairedApp({}, phone);
  await openTab('Check-in');
  expect(screen.getByText(/Saving now would replace it/)).toBeOnTheScreen();

  await runAndFlush(() => phone.network.setOnline(true));

  expect(screen.queryByText(/Saving now would replace it/)).toBeNull();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stiff on waking');
});

describe('other days', () => {
  test('an earlier day is filled in through the calendar', async () => {
    const phone = await renderCheckIn();

    await chooseDay('Sunday, January 3, 2027');
    await setAllScores(1);
    await pressButton('Save check-in');

    expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([
      { date: '2027-01-03' },
    ]);
  });

  test('the calendar does not offer tomorrow', async () => {
    await renderCheckIn();

    await pressButton('Choose a day');

    expect(screen.getByRole('radio', { name: 'Friday, January 8, 2027' })).toBeDisabled();
  });

  test('yesterday is offered before 04:00', async () => {
    setTime('2027-01-08T03:59:00-05:00');
    await renderCheckIn();

    await pressControl('radio', 'Yesterday');

    expect(screen.getByText('Yesterday, Thursday, January 7')).toBeOnTheScreen();
  });

  test('the tab returns to today after it is left', async () => {
    await renderCheckIn();
    await chooseDay('Sunday, January 3, 2027');

    await openTab('Home');
    await openTab('Check-in');

    expect(screen.getByText('Today, Thursday, January 7')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('each missing score gets a message and nothing is saved', async () => {
    const phone = await renderCheckIn();
    await setScore('Pain', 2);

    await pressButton('Save check-in');

    expect(screen.getAllByText('Choose a score from 0 to 10.')).toHaveLength(4);
    expect(getScoreText('Pain')).toBe('2');
    expect(await readStoredRecords(phone, 'severityEntries')).toEqual([]);
  });

  test('a non-integer score gets a message and the form keeps its values', async () => {
    await renderCheckIn({ pain: 4.5, note: 'Stiff' });

    await pressButton('Save check-in');

    expect(screen.getByText('Choose a whole number from 0 to 10.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stiff');
  });

  test('a 501-character note gets a message and is not truncated', async () => {
    const phone = await renderCheckIn({ note: 'Stiff' });

    await typeText('Note', 'a'.repeat(501));
    await pressButton('Save check-in');

    expect(
      screen.getByText('A note can have up to 500 characters. Please shorten it.'),
    ).toBeOnTheScreen();
    expect(screen.getByText('501 of 500')).toBeOnTheScreen();
    expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([{ note: 'Stiff' }]);
  });

  test('a date that travel has put in the future gets a message and keeps its values', async () => {
    setTime('2027-01-08T00:30:00-05:00');
    const phone = await renderCheckIn();
    await setAllScores(1);
    phone.clock.timeZone = 'America/Los_Angeles';
    await runAndFlush(() => phone.lifecycle.enterForeground());

    await pressButton('Save check-in');

    expect(
      screen.getByText('This day has not started yet. Choose today or an earlier day.'),
    ).toBeOnTheScreen();
    expect(getScoreText('Pain')).toBe('1');
  });
});

describe('deletion', () => {
  test('deleting removes the entry and empties the form', async () => {
    const phone = await renderCheckIn({ note: 'Stiff' });

    await pressButton('Delete check-in');

    expect(getScoreText('Pain')).toBe('Not chosen');
    expect(await readStoredRecords(phone, 'severityEntries')).toEqual([]);
  });

  test('Undo restores the entry', async () => {
    const phone = await renderCheckIn({ note: 'Stiff' });
    await pressButton('Delete check-in');

    await pressButton('Undo');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stiff');
    expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([{ note: 'Stiff' }]);
  });
});
