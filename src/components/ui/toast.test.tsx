import { render, screen } from '@testing-library/react-native';

import { installFakeTime } from '../../../test/support/fakeTime';
import { runAndFlush } from '../../../test/support/renderApp';

import { showToast, ToastHost } from './toast';

installFakeTime();

test('the action of a toast keeps a touch that the swipe handler requests', async () => {
  render(<ToastHost />);
  await runAndFlush(() => showToast('Deleted', { action: { label: 'Undo', onPress: jest.fn() } }));

  const { onResponderTerminationRequest } = screen.getByRole('button', { name: 'Undo' }).props;

  expect(onResponderTerminationRequest()).toBe(false);
});
