import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../../test/support/fakeTime';
import { openTab, renderPairedApp } from '../../test/support/renderApp';

installFakeTime();

test('a user with a calibrated device lands on Home', async () => {
  await renderPairedApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a tab opens its screen', async () => {
  await renderPairedApp();

  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
