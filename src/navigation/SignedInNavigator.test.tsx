import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../../test/support/fakeTime';
import { pressButton, renderPairedApp } from '../../test/support/renderApp';

installFakeTime();

test('the iOS back swipe starts only at the edge of a pushed screen', async () => {
  await renderPairedApp();

  await pressButton('Therapy settings');

  const pushedScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1);
  expect(pushedScreen).toHaveProp('fullScreenSwipeEnabled', 'false');
});
