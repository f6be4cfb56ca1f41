import type { DeviceSettings } from '../../src/schemas/deviceProtocol';
import { installFakeTime, setTime } from '../support/fakeTime';

import { DeviceSimulator } from './DeviceSimulator';
import { FakeClock } from './FakeClock';

installFakeTime();

const setTimeOfDay = (timeHHmm: string) => setTime(`2027-01-07T${timeHHmm}:00-05:00`);

function createCalibratedUnit(settings: DeviceSettings = {}) {
  const simulator = new DeviceSimulator(new FakeClock());
  simulator.handleRequest({ name: 'writeSettings', settings: { thresholdLevel: 40, ...settings } });
  return simulator;
}

function createRunningUnit(settings?: DeviceSettings) {
  const simulator = createCalibratedUnit(settings);
  simulator.handleRequest({ name: 'start' });
  return simulator;
}

describe('start', () => {
  test.each([
    [9, 'LOW_BATTERY'],
    [10, 'OK'],
  ])('at %i percent battery is answered with %s', (batteryPct, expectedCode) => {
    const simulator = createCalibratedUnit();
    simulator.setBatteryPct(batteryPct);

    expect(simulator.handleRequest({ name: 'start' })?.code).toBe(expectedCode);
  });

  test.each([
    [{ isPoweredOn: false }, 'DEVICE_OFF'],
    [{ electrodeOk: false }, 'ELECTRODE_OFF'],
  ])('and calibrateStep with %j are rejected with %s', (changes, expectedCode) => {
    const simulator = createCalibratedUnit();
    simulator.updateState(changes);

    expect(simulator.handleRequest({ name: 'start' })?.code).toBe(expectedCode);
    expect(simulator.handleRequest({ name: 'calibrateStep', level: 2 })?.code).toBe(expectedCode);
  });

  test('is rejected before a threshold has been written', () => {
    const simulator = new DeviceSimulator(new FakeClock());

    expect(simulator.handleRequest({ name: 'start' })?.code).toBe('NOT_CALIBRATED');
  });

  test('is rejected during a session', () => {
    expect(createRunningUnit().handleRequest({ name: 'start' })?.code).toBe('ALREADY_RUNNING');
  });

  test('is rejected at night in sleep mode none', () => {
    setTimeOfDay('22:00');
    const simulator = createCalibratedUnit({ sleepMode: 'none' });

    expect(simulator.handleRequest({ name: 'start' })?.code).toBe('NIGHT_WINDOW');
  });
});

describe('a session', () => {
  test('that completes is followed by another after the gap', () => {
    const simulator = createRunningUnit();

    setTimeOfDay('10:30');
    expect(simulator.getStatus()).toMatchObject({ state: 'idle', nextStartSec: 1800 });
    setTimeOfDay('11:00');
    expect(simulator.getStatus()).toMatchObject({ state: 'running', remainingSec: 3600 });
  });

  test.each(['09:10', '10:30'])('is not followed by another after stop at %s', (stopTime) => {
    const simulator = createRunningUnit();
    setTimeOfDay(stopTime);

    simulator.handleRequest({ name: 'stop' });

    expect(simulator.getStatus()).toMatchObject({ state: 'idle', nextStartSec: null });
  });

  test('logs the time-weighted mean of its levels', () => {
    const simulator = createRunningUnit();
    setTimeOfDay('09:45');

    simulator.handleRequest({ name: 'setOffset', offset: 4 });
    setTimeOfDay('10:00');

    expect(simulator.listLoggedSessions()).toMatchObject([
      { actualMinutes: 60, meanLevel: 54, endReason: 'completed' },
    ]);
  });

  test('drains 4 percent of the battery an hour', () => {
    const simulator = createRunningUnit();

    setTimeOfDay('10:00');

    expect(simulator.getStatus().batteryPct).toBe(76);
  });

  test('ends when the battery reaches 5 percent', () => {
    const simulator = createRunningUnit();

    simulator.setBatteryPct(7);
    setTimeOfDay('12:00');

    expect(simulator.listLoggedSessions()).toMatchObject([
      { actualMinutes: 30, endReason: 'low_battery' },
    ]);
  });

  test.each([
    [{ electrodeOk: false }, 'electrode_off'],
    [{ isPoweredOn: false }, 'user_stop'],
  ])('ends on %j as %s', (changes, endReason) => {
    const simulator = createRunningUnit();
    setTimeOfDay('09:20');

    simulator.updateState(changes);

    expect(simulator.listLoggedSessions()).toMatchObject([{ actualMinutes: 20, endReason }]);
  });

  test('runs at 70 percent of its level at night in sleep mode low', () => {
    setTimeOfDay('21:30');
    const simulator = createRunningUnit({ sleepMode: 'low' });
    expect(simulator.getStatus().level).toBe(52);

    setTimeOfDay('22:00');

    expect(simulator.getStatus().level).toBe(36);
  });

  test('finishes at night in sleep mode none, and the next waits for the morning', () => {
    setTimeOfDay('21:30');
    const simulator = createRunningUnit({ sleepMode: 'none' });

    setTimeOfDay('23:00');

    expect(simulator.listLoggedSessions()).toMatchObject([{ endReason: 'completed' }]);
    expect(simulator.getStatus().nextStartSec).toBe(25_200);
  });
});

test('a fault for any command skips status requests and applies once', () => {
  const simulator = createCalibratedUnit();
  simulator.injectFault('anyCommand', 'reject');

  const codes = (['getStatus', 'stop', 'stop'] as const).map(
    (name) => simulator.handleRequest({ name })?.code,
  );

  expect(codes).toEqual(['OK', 'DEVICE_BUSY', 'OK']);
});
