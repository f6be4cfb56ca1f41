import { screen } from '@testing-library/react-native';

import { getScoreText } from '../../../test/support/checkInForm';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import {
  closeApp,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { renderCheckIn } from '../../../test/support/renderCheckIn';
import { readStoredRecords } from '../../../test/support/seedPhone';

installFakeTime();

async function addTag(text: string) {
  await typeText('Add your own', text);
  await pressButton('Add trigger');
}

async function removeTag(label: string) {
  await pressButton('Edit list');
  await pressButton(`Remove ${label}`);
  await pressButton('Done');
}

test('a tag added yesterday is offered today', async () => {
  const phone = await renderCheckIn();
  await addTag('Gardening');
  await closeApp();

  setTime('2027-01-08T09:00:00-05:00');
  await renderApp(phone);
  await openTab('Check-in');

  expect(screen.getByRole('checkbox', { name: 'Gardening' })).not.toBeChecked();
});

test('chosen, added and merely typed tags are all saved', async () => {
  const phone = await renderCheckIn({ triggerTags: [] });
  await pressControl('checkbox', 'Stress');
  await addTag('Gardening');
  await typeText('Add your own', ' Long  drive ');

  await pressButton('Save check-in');

  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([
    { triggerTags: ['Stress', 'Gardening', 'Long drive'] },
  ]);
});

test('a duplicate gets a message, selects the existing tag and keeps the other values', async () => {
  await renderCheckIn({ pain: 6 });

  await addTag(' stress ');

  expect(
    screen.getByText('“Stress” is already in your list. It is selected now.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /stress/i })).toBeChecked();
  expect(getScoreText('Pain')).toBe('6');
});

test('a 31-character tag gets a message and is not truncated', async () => {
  const phone = await renderCheckIn();

  await addTag('a'.repeat(31));

  expect(
    screen.getByText('A trigger can have up to 30 characters. Please shorten it.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Add your own')).toHaveDisplayValue('a'.repeat(31));
  expect(await readStoredRecords(phone, 'triggerTags')).toEqual([]);
});

test('a tag that is added and then removed leaves the form', async () => {
  await renderCheckIn();
  await addTag('Gardning');

  await removeTag('Gardning');

  expect(screen.queryByRole('checkbox', { name: 'Gardning' })).toBeNull();
});

test('a removed tag stays selected in an entry that was saved with it', async () => {
  await renderCheckIn({ triggerTags: ['Travel'] });

  await removeTag('Travel');

  expect(screen.getByRole('checkbox', { name: 'Travel' })).toBeChecked();
});

test('Undo returns a removed tag to the list', async () => {
  await renderCheckIn();
  await removeTag('Travel');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Travel' })).toBeOnTheScreen();
});
