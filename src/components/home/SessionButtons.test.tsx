import { screen } from '@testing-library/react-native';

import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import {
  advanceTime,
  closeApp,
  pressButton,
  renderApp,
  renderPairedApp,
  runAndFlush,
} from '../../../test/support/renderApp';
import { renderRunningApp } from '../../../test/support/renderRunningApp';

installFakeTime();

test('a double tap on Start sends one command', async () => {
  const phone = await renderPairedApp();
  phone.simulator.replyDelayMs = 300;

  await pressButton('Start');
  await pressButton('Start');
  await advanceTime(2000);

  expect(phone.simulator.listRequests('start')).toHaveLength(1);
});

test('the second tap of a double tap on Stop does not start therapy', async () => {
  const phone = await renderRunningApp();

  await pressButton('Stop');
  await advanceTime(200);
  await pressButton('Start');

  expect(phone.simulator.getStatus().state).toBe('idle');
});

test('a series of quick taps on Stop does not start therapy', async () => {
  const phone = await renderRunningApp();

  for (let tapIndex = 0; tapIndex < 4; tapIndex += 1) {
    await pressButton(/^(Stop|Start)$/);
    await advanceTime(300);
  }

  expect(phone.simulator.listRequests('start')).toHaveLength(1);
});

test('a tap just after a slow Stop is confirmed does not start therapy', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('stop', 'dropReplyAndStatus');
  await pressButton('Stop');
  await advanceTime(5000);

  await advanceTime(200);
  await pressButton('Start');

  expect(phone.simulator.getStatus().state).toBe('idle');
});

test('the second tap of a double tap on Start does not stop therapy', async () => {
  const phone = await renderPairedApp();

  await pressButton('Start');
  await advanceTime(200);
  await pressButton('Stop');

  expect(phone.simulator.getStatus().state).toBe('running');
});

describe('200 ms after Start now, beside Stop', () => {
  async function startDuringGap() {
    const phone = await renderRunningApp();
    setTime('2027-01-07T10:10:00-05:00');
    await runAndFlush(() => phone.lifecycle.enterForeground());
    await pressButton('Start now');
    await advanceTime(200);
    return phone;
  }

  test('Stop stops therapy', async () => {
    const phone = await startDuringGap();

    await pressButton('Stop');

    expect(phone.simulator.getStatus().state).toBe('idle');
  });

  test('Start is still there to receive the second tap of a double tap', async () => {
    await startDuringGap();

    expect(screen.getByRole('button', { name: 'Start' })).toBeBusy();
  });
});

test('Stop can be repeated at once after a rejection', async () => {
  const phone = await renderRunningApp();
  phone.simulator.injectFault('stop', 'reject');

  await pressButton('Stop');
  await advanceTime(200);
  await pressButton('Stop');

  expect(phone.simulator.getStatus().state).toBe('idle');
});

test('Stop is offered after a restart that follows an unconfirmed Start', async () => {
  const phone = await renderPairedApp();
  phone.simulator.injectFault('start', 'dropReplyAndStatus');
  await pressButton('Start');
  await runAndFlush(() => phone.simulator.setInRange(false));

  await closeApp();
  await renderApp(phone);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});
