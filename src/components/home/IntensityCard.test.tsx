import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { installFakeTime } from '../../../test/support/fakeTime';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  runAndFlush,
} from '../../../test/support/renderApp';
import { renderRunningApp } from '../../../test/support/renderRunningApp';

installFakeTime();

/** On a 230-point track, offset 0 is at x = 115 and each step is 10 points. */
async function dragSlider(offsets: number[], endState: number = State.END) {
  fireEvent(screen.getByTestId('slider-Intensity'), 'layout', {
    nativeEvent: { layout: { width: 230 } },
  });
  await flushUpdates();
  const moves = offsets.map((offset) => ({ state: State.ACTIVE, x: 115 + offset * 10 }));
  await runAndFlush(() =>
    fireGestureHandler(getByGestureTestId('slider-Intensity-pan'), [
      ...moves,
      { ...moves.at(-1), state: endState },
    ]),
  );
}

function listSentOffsets(phone) {
  return phone.simulator.listRequests('setOffset').map(({ offset }) => offset);
}

test('plus shows the level that the device then reports', async () => {
  await renderRunningApp();

  await pressButton('Increase intensity');

  expect(screen.getByText('Level 54')).toBeOnTheScreen();
});

test('a change is marked until the device confirms it', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('setOffset', 'ignore');

  await pressButton('Increase intensity');

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('a drag sends only the value at its release', async () => {
  const phone = await renderRunningApp();

  await dragSlider([1, 8, 3]);

  expect(listSentOffsets(phone)).toEqual([3]);
});

test('a cancelled drag sends nothing', async () => {
  const phone = await renderRunningApp();

  await dragSlider([1, 2], State.CANCELLED);

  expect(listSentOffsets(phone)).toEqual([]);
});

test('a large decrease applies at once', async () => {
  const phone = await renderRunningApp();

  await dragSlider([-8]);

  expect(listSentOffsets(phone)).toEqual([-8]);
});

test('an increase of 4 is not sent if the question is cancelled', async () => {
  const phone = await renderRunningApp();
  await dragSlider([4]);

  await pressButton('Cancel');

  expect(listSentOffsets(phone)).toEqual([]);
});

test('an increase of 4 is sent once it is confirmed', async () => {
  const phone = await renderRunningApp();
  await dragSlider([4]);

  await pressButton('Raise intensity');

  expect(listSentOffsets(phone)).toEqual([4]);
});

test('a rejected change shows its code', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('setOffset', 'reject');

  await pressButton('Increase intensity');

  expect(screen.getByText('Code DEVICE_BUSY')).toBeOnTheScreen();
});

test('a timeout is shown although a second tap was waiting behind it', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('setOffset', 'ignore');

  await pressButton('Increase intensity');
  await pressButton('Increase intensity');
  await advanceTime(5000);

  expect(screen.getByText('Code TIMEOUT')).toBeOnTheScreen();
});

test('a timeout is not shown once a status confirms the change', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('setOffset', 'dropReplyAndStatus');

  await pressButton('Increase intensity');
  await advanceTime(5000);

  expect(screen.queryByText('Code TIMEOUT')).not.toBeOnTheScreen();
});

test('a failure is no longer shown after its session', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('setOffset', 'reject');
  await pressButton('Increase intensity');

  await pressButton('Stop');

  expect(screen.queryByText('Code DEVICE_BUSY')).not.toBeOnTheScreen();
});

test('an unexpected level disables the buttons and says how to continue', async () => {
  const phone = await renderRunningApp();

  await runAndFlush(() => phone.simulator.handleRequest({ name: 'setOffset', offset: -5 }));

  expect(screen.getByRole('button', { name: 'Decrease intensity' })).toBeDisabled();
  expect(screen.getByText(/Tap Stop, then Start/)).toBeOnTheScreen();
});
