import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../../../test/support/fakeTime';
import { pressButton, typeText } from '../../../test/support/renderApp';
import { renderCheckIn } from '../../../test/support/renderCheckIn';
import { readStoredRecords } from '../../../test/support/seedPhone';

installFakeTime();

/** A host element gets a new props object each time that it renders. */
function listTextProps() {
  return screen.getAllByText(/./, { includeHiddenElements: true }).map(({ props }) => props);
}

test('a note of 500 emoji is counted as 500 and saved whole', async () => {
  const note = '😴'.repeat(500);
  const phone = await renderCheckIn({ note: '' });

  await typeText('Note', note);
  expect(screen.getByText('500 of 500')).toBeOnTheScreen();

  await pressButton('Save check-in');
  expect(await readStoredRecords(phone, 'severityEntries')).toMatchObject([{ note }]);
});

test('a keystroke renders only the note card', async () => {
  await renderCheckIn();
  await typeText('Note', 'S');
  const previousProps = new Set(listTextProps());

  await typeText('Note', 'St');

  const renderedProps = listTextProps().filter((props) => !previousProps.has(props));
  expect(renderedProps.map(({ children }) => children)).toEqual(['Note', '2 of 500']);
});

test('a keystroke costs one storage write and no read', async () => {
  const phone = await renderCheckIn();
  phone.storage.resetCounters();

  await typeText('Note', 'S');

  expect(phone.storage.counters).toMatchObject({ writeCount: 1, readCount: 0 });
});
