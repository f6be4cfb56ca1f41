import { screen } from '@testing-library/react-native';

import { installFakeTime } from '../../../test/support/fakeTime';
import { advanceTime } from '../../../test/support/renderApp';
import { renderRunningApp } from '../../../test/support/renderRunningApp';

import { Countdown } from './Countdown';

installFakeTime();

/** A component that renders gives each element in its output a new props object. */
function listProps(root) {
  return root.findAll(() => true).map(({ props }) => props);
}

test('a tick re-renders only the countdown', async () => {
  await renderRunningApp();
  await advanceTime(10_000);
  const propsBefore = new Set(listProps(screen.UNSAFE_root));
  const countRenderedElements = (root) =>
    listProps(root).filter((props) => !propsBefore.has(props)).length;

  await advanceTime(1000);

  const countdownCount = countRenderedElements(screen.UNSAFE_getByType(Countdown));
  expect(countdownCount).toBeGreaterThan(0);
  expect(countRenderedElements(screen.UNSAFE_root)).toBe(countdownCount);
});

test('two minutes of ticks write nothing to storage', async () => {
  const phone = await renderRunningApp();
  await advanceTime(10_000);
  phone.storage.resetCounters();

  await advanceTime(120_000);

  expect(phone.storage.counters.writeCount).toBe(0);
});

test('a status that only counts down writes nothing to storage', async () => {
  const phone = await renderRunningApp();
  await advanceTime(10_000);
  phone.storage.resetCounters();

  setTimeout(() => phone.deviceLink.requestStatus(), 500);
  await advanceTime(1000);

  expect(phone.storage.counters.writeCount).toBe(0);
});
