import { screen } from '@testing-library/react-native';
import { Modal, ScrollView } from 'react-native';

import { installFakeTime } from '../../../test/support/fakeTime';
import { pressButton, renderPairedApp, runAndFlush } from '../../../test/support/renderApp';

installFakeTime();

beforeEach(async () => {
  await renderPairedApp();
  await pressButton(/^Battery/);
});

test('the Android back button closes a sheet', async () => {
  await runAndFlush(screen.UNSAFE_getByType(Modal).props.onRequestClose);

  expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen();
});

test('no scroll view around a sheet on Home captures a tap while the keyboard is open', () => {
  const tapModes = screen
    .UNSAFE_getAllByType(ScrollView)
    .map(({ props }) => props.keyboardShouldPersistTaps);

  expect(tapModes).toEqual(['handled', 'handled']);
});
