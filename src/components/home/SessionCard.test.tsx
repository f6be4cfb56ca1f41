import { act, screen } from '@testing-library/react-native';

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
import { readStoredRecords } from '../../../test/support/seedPhone';

installFakeTime();

describe('when the reply to Start is lost', () => {
  async function startWithLostReply() {
    const phone = await renderPairedApp();
    phone.simulator.injectFault('start', 'dropReply');
    await pressButton('Start');
    await advanceTime(10_000);
    return phone;
  }

  test('Home shows the running session', async () => {
    await startWithLostReply();

    expect(screen.getByRole('timer')).toHaveTextContent(/Therapy on59:50/);
  });

  test('no second Start is sent', async () => {
    const phone = await startWithLostReply();

    expect(phone.simulator.listRequests('start')).toHaveLength(1);
  });
});

describe('out of range from minute 10 to minute 40', () => {
  async function leaveRangeAtMinute10() {
    const phone = await renderRunningApp();
    setTime('2027-01-07T09:10:00-05:00');
    await runAndFlush(() => phone.simulator.setInRange(false));
    return phone;
  }

  async function returnByMinute40(phone) {
    await advanceTime(29 * 60_000);
    phone.simulator.setInRange(true);
    await advanceTime(60_000);
  }

  test('the countdown goes on as an estimate', async () => {
    await leaveRangeAtMinute10();

    await advanceTime(60_000);

    expect(screen.getByRole('timer')).toHaveTextContent(/Estimate49:00/);
  });

  test('the estimate survives a restart', async () => {
    const phone = await leaveRangeAtMinute10();

    await closeApp();
    await renderApp(phone);

    expect(screen.getByRole('timer')).toHaveTextContent(/Estimate50:00/);
  });

  test('Stop says to switch the device off', async () => {
    await leaveRangeAtMinute10();

    await pressButton('Stop');

    expect(screen.getByText(/Switch it off with its own button/)).toBeOnTheScreen();
  });

  test('the app reconnects by itself and shows 20:00', async () => {
    await returnByMinute40(await leaveRangeAtMinute10());

    expect(screen.getByRole('timer')).toHaveTextContent(/Therapy on20:00/);
  });

  test('one session is recorded', async () => {
    const phone = await leaveRangeAtMinute10();
    await returnByMinute40(phone);

    await advanceTime(21 * 60_000);

    expect(await readStoredRecords(phone, 'therapySessions')).toMatchObject([
      { endReason: 'completed', actualMinutes: 60 },
    ]);
  });
});

test('the countdown is right on the first frame after 17 minutes in the background', async () => {
  const phone = await renderRunningApp();
  phone.lifecycle.enterBackground();
  setTime('2027-01-07T09:17:00-05:00');

  act(() => phone.lifecycle.enterForeground());

  expect(screen.getByText('43:00')).toBeOnTheScreen();
  await advanceTime(0);
});

test('a rejected Start shows its code', async () => {
  const phone = await renderPairedApp();
  phone.simulator.injectFault('start', 'reject');

  await pressButton('Start');

  expect(screen.getByText('Code DEVICE_BUSY')).toBeOnTheScreen();
});

test('after Stop, Home says that no session starts by itself', async () => {
  await renderRunningApp();

  await pressButton('Stop');

  expect(screen.getByText('No session starts until you tap Start')).toBeOnTheScreen();
});

test('after a completed session, Home counts down to the next one', async () => {
  await renderRunningApp();

  await advanceTime(70 * 60_000 - 1000);

  expect(screen.getByRole('timer')).toHaveTextContent('Next session in50:00Starts 11:00 AM');
});

test('minutes so far include the running session', async () => {
  await renderRunningApp();

  await advanceTime(12 * 60_000);

  expect(screen.getByLabelText('Today: 1 session, 12 min')).toBeOnTheScreen();
});

test('a withdrawn Bluetooth permission links to the system settings', async () => {
  const phone = await renderPairedApp();
  await runAndFlush(() => phone.deviceLink.setBluetoothState('unauthorized'));

  await pressButton('Allow');

  expect(phone.systemSettingsOpenCount).toBe(1);
});
