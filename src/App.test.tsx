import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Appearance } from 'react-native';

import { installFakeTime } from '../test/support/fakeTime';
import { openTab, pressControl, renderPairedApp } from '../test/support/renderApp';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

installFakeTime();

beforeEach(() => jest.clearAllMocks());

test('the splash screen hides for a signed-in user, whose navigator mounts late', async () => {
  await renderPairedApp();

  expect(hideSplashScreen).toHaveBeenCalledTimes(1);
});

test('the chosen theme also applies to the dialogs and menus of the system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await renderPairedApp();
  await openTab('Settings');

  await pressControl('radio', 'Dark');

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
