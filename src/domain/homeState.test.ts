import { buildStatusSnapshot } from '../../test/support/builders';

import { deriveHomeState, isStopOffered } from './homeState';
import { DEFAULT_THERAPY_PROGRAM } from './therapyDefaults';

const IDLE_INPUTS = {
  connection: 'connected',
  status: buildStatusSnapshot(),
  pendingCommandName: null,
  commandFailure: null,
  program: DEFAULT_THERAPY_PROGRAM,
  lastEndReason: null,
  hasDeadlinePassed: false,
  timeHHmm: '23:00',
};
const RUNNING = buildStatusSnapshot({ state: 'running', endsAt: 1000 });
const SCHEDULED = buildStatusSnapshot({ nextStartAt: 2000 });
const NO_NIGHT_THERAPY = { ...DEFAULT_THERAPY_PROGRAM, sleepMode: 'none' };
const UNCONFIRMED_START = { commandName: 'start', code: 'TIMEOUT', isUnconfirmed: true };

test.each([
  ['an idle device', {}, { kind: 'ready' }],
  ['a first connection attempt', { connection: 'connecting' }, { kind: 'connecting' }],
  ['a pending Start', { pendingCommandName: 'start' }, { kind: 'starting' }],
  ['a pending Stop', { pendingCommandName: 'stop', status: RUNNING }, { kind: 'stopping' }],
  ['a session', { status: RUNNING }, { kind: 'running', endsAt: 1000, isEstimate: false }],
  ['a gap', { status: SCHEDULED }, { kind: 'waiting', startsAt: 2000, isEstimate: false }],
  [
    'a night without therapy',
    { status: SCHEDULED, program: NO_NIGHT_THERAPY },
    { kind: 'nightPause', startsAt: 2000 },
  ],
  [
    'a session that runs into the night',
    { status: RUNNING, program: NO_NIGHT_THERAPY },
    { kind: 'running' },
  ],
  ['a stop by the user', { lastEndReason: 'user_stop' }, { kind: 'stopped', cause: 'user_stop' }],
  [
    'a low battery',
    { status: buildStatusSnapshot({ batteryPct: 5 }) },
    { kind: 'stopped', cause: 'low_battery' },
  ],
  [
    'lost contact',
    { status: buildStatusSnapshot({ electrodeOk: false }) },
    { kind: 'stopped', cause: 'electrode_off' },
  ],
  [
    'lost contact during a gap',
    { status: { ...SCHEDULED, electrodeOk: false } },
    { kind: 'waiting' },
  ],
  [
    'a device that is off',
    { status: buildStatusSnapshot({ state: 'off' }) },
    { kind: 'deviceOff' },
  ],
  ['Bluetooth off', { connection: 'off' }, { kind: 'bluetoothUnavailable' }],
  ['a withdrawn permission', { connection: 'unauthorized' }, { kind: 'bluetoothUnavailable' }],
  ['an idle device out of range', { connection: 'outOfRange' }, { kind: 'outOfRange' }],
  [
    'a session out of range',
    { connection: 'outOfRange', status: RUNNING },
    { kind: 'running', isEstimate: true },
  ],
  [
    'a gap with Bluetooth off',
    { connection: 'off', status: SCHEDULED },
    { kind: 'waiting', isEstimate: true },
  ],
  [
    'an expired estimate',
    { connection: 'outOfRange', status: RUNNING, hasDeadlinePassed: true },
    { kind: 'outOfRange' },
  ],
  [
    'an unconfirmed Start',
    { commandFailure: UNCONFIRMED_START },
    { kind: 'unconfirmed', commandName: 'start' },
  ],
])('the state of %s', (_name, inputs, expected) => {
  expect(deriveHomeState({ ...IDLE_INPUTS, ...inputs })).toMatchObject(expected);
});

test.each([
  ['a session is running', { status: RUNNING }],
  ['a session is scheduled', { status: SCHEDULED }],
  ['a Start is pending', { pendingCommandName: 'start' }],
  ['a Start is unconfirmed', { commandFailure: UNCONFIRMED_START }],
  ['no status is known', { status: null }],
  [
    'an estimate has expired',
    { connection: 'outOfRange', status: RUNNING, hasDeadlinePassed: true },
  ],
])('Stop is offered when %s', (_name, inputs) => {
  expect(isStopOffered({ ...IDLE_INPUTS, ...inputs })).toBe(true);
});

test('Stop is not offered when nothing is running or scheduled', () => {
  expect(isStopOffered(IDLE_INPUTS)).toBe(false);
});
