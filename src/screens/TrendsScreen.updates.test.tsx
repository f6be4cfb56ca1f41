import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../../test/support/fakeTime';
import { advanceTime, openTab, pressButton } from '../../test/support/renderApp';
import { renderRunningApp } from '../../test/support/renderRunningApp';
import { MS_PER_MINUTE } from '../domain/timeUnits';

installFakeTime();

beforeEach(async () => {
  await renderRunningApp();
  await openTab('Trends');
});

test("a running session's minutes grow while Trends is open", async () => {
  await advanceTime(2.2 * MS_PER_MINUTE);

  expect(screen.getByLabelText('Highest: 2 min')).toBeOnTheScreen();
});

test("a running session's minutes are current on a return to Trends", async () => {
  await openTab('Home');
  await advanceTime(2 * MS_PER_MINUTE);

  await openTab('Trends');

  expect(screen.getByLabelText('Highest: 2 min')).toBeOnTheScreen();
});

test('a session that ends while Trends is hidden is read only on the return', async () => {
  await openTab('Home');
  await advanceTime(2 * MS_PER_MINUTE);
  await pressButton('Stop');
  expect(
    screen.getByLabelText('Highest: 0 min', { includeHiddenElements: true }),
  ).toBeOnTheScreen();

  await openTab('Trends');

  expect(screen.getByLabelText('Highest: 2 min')).toBeOnTheScreen();
});
