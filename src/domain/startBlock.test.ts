import { buildStatusSnapshot } from '../../test/support/builders';

import { findStartBlock } from './startBlock';
import { DEFAULT_THERAPY_PROGRAM } from './therapyDefaults';

const READY = {
  liveStatus: buildStatusSnapshot(),
  isCalibrated: true,
  program: DEFAULT_THERAPY_PROGRAM,
  timeHHmm: '23:00',
};

test.each([
  ['notConnected', { liveStatus: null }],
  ['deviceOff', { liveStatus: buildStatusSnapshot({ state: 'off' }) }],
  ['notCalibrated', { isCalibrated: false }],
  ['alreadyRunning', { liveStatus: buildStatusSnapshot({ state: 'running' }) }],
  ['lowBattery', { liveStatus: buildStatusSnapshot({ batteryPct: 9 }) }],
  ['electrodeOff', { liveStatus: buildStatusSnapshot({ electrodeOk: false }) }],
  ['night', { program: { ...DEFAULT_THERAPY_PROGRAM, sleepMode: 'none' } }],
])('Start is blocked as %s', (expected, conditions) => {
  expect(findStartBlock({ ...READY, ...conditions })).toBe(expected);
});

test('10% battery does not block', () => {
  expect(
    findStartBlock({ ...READY, liveStatus: buildStatusSnapshot({ batteryPct: 10 }) }),
  ).toBeNull();
});

test('a low-intensity night does not block', () => {
  expect(
    findStartBlock({ ...READY, program: { ...DEFAULT_THERAPY_PROGRAM, sleepMode: 'low' } }),
  ).toBeNull();
});
