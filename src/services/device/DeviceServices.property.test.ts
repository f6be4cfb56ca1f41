import fc from 'fast-check';

import { TEST_NOW_MS } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  advanceMinutes,
  flushTasks,
  startDeviceServices,
  startPairedDevice,
} from '../../../test/support/startDevice';
import { TapAudit } from '../../../test/support/TapAudit';
import { clampNumber } from '../../domain/numbers';

installFakeTime();

const faultArbitrary = fc.constantFrom('reject', 'ignore', 'dropReply', 'dropReplyAndStatus');

const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('tapStart') }),
  fc.record({ type: fc.constantFrom('tapStart', 'tapStop') }),
  fc.record({ type: fc.constant('tapIntensity'), step: fc.constantFrom(-4, -1, 1, 3) }),
  fc.record({
    type: fc.constant('tapMinusAfterFault'),
    step: fc.constantFrom(-4, 3),
    durationMs: fc.constantFrom(0, 5000),
    fault: faultArbitrary,
  }),
  fc.record({ type: fc.constant('setInRange'), isInRange: fc.constantFrom(false, true, true) }),
  fc.record({
    type: fc.constant('injectFault'),
    requestName: fc.constantFrom(
      'start',
      'stop',
      'setOffset',
      'writeSettings',
      'getStatus',
      'readLog',
    ),
    fault: faultArbitrary,
  }),
  fc.record({ type: fc.constantFrom('restartApp', 'toggleSessionLength') }),
  fc.record({
    type: fc.constant('advanceTime'),
    durationMs: fc.constantFrom(50, 300, 2000, 6000, 90_000),
  }),
  fc.record({
    type: fc.constant('advanceTime'),
    durationMs: fc.constantFrom(1000, 40_000, 1_200_000),
  }),
  fc.record({ type: fc.constant('suspendApp'), minuteCount: fc.integer({ min: 1, max: 300 }) }),
);

const scenarioArbitrary = fc.record({
  replyDelayMs: fc.constantFrom(0, 100),
  actions: fc.array(actionArbitrary, { minLength: 10, maxLength: 30 }),
});

/** Runs the actions, reconnects, and returns the requests that no tap explains. */
async function runScenario({ replyDelayMs, actions }) {
  jest.clearAllTimers();
  jest.setSystemTime(TEST_NOW_MS);
  const { phone, simulator, ...setup } = await startPairedDevice();
  let { device } = setup;
  simulator.replyDelayMs = replyDelayMs;

  const audit = new TapAudit(simulator, () => ({
    thresholdLevel: 40,
    intensityOffset: device.store.getState().paired.settings.intensityOffset,
  }));

  const actionRunners = {
    tapStart() {
      if (device.therapy.getStartBlock() === null) audit.permitStart();
      void device.therapy.startTherapy();
    },
    tapStop() {
      audit.revokePermissions();
      void device.therapy.stopTherapy();
    },
    tapIntensity({ step }) {
      const { connection, paired, requestedOffset } = device.store.getState();
      const offset = clampNumber(
        (requestedOffset ?? paired.settings.intensityOffset) + step,
        -10,
        10,
      );
      if (connection === 'connected') audit.permitOffset(offset, step > 0);
      // The save fails if a restart kills the app first.
      device.intensity.setOffset(offset).catch(() => undefined);
    },
    async tapMinusAfterFault({ step, fault, durationMs }) {
      simulator.injectFault('setOffset', fault);
      actionRunners.tapIntensity({ step });
      await flushTasks();
      actionRunners.tapIntensity({ step: -1 });
      await jest.advanceTimersByTimeAsync(durationMs);
    },
    setInRange({ isInRange }) {
      if (!isInRange) audit.revokePermissions();
      simulator.setInRange(isInRange);
    },
    injectFault: ({ requestName, fault }) => simulator.injectFault(requestName, fault),
    async restartApp() {
      audit.revokePermissions();
      phone.storage.remainingWriteCount = 0;
      await device.dispose();
      await flushTasks();
      phone.storage.remainingWriteCount = Infinity;
      device = await startDeviceServices(phone);
    },
    toggleSessionLength() {
      const { sessionMinutes } = device.store.getState().paired.settings;
      return device.settings.editSettings({ sessionMinutes: 90 - sessionMinutes });
    },
    advanceTime: ({ durationMs }) => jest.advanceTimersByTimeAsync(durationMs),
    suspendApp({ minuteCount }) {
      audit.revokePermissions();
      phone.lifecycle.enterBackground();
      jest.setSystemTime(Date.now() + minuteCount * 60_000);
      phone.lifecycle.enterForeground();
    },
  };
  for (const action of actions) {
    await actionRunners[action.type](action);
    await flushTasks();
  }

  simulator.clearFaults();
  simulator.setInRange(true);
  await advanceMinutes(2);
  actionRunners.tapStop();
  await advanceMinutes(2);
  return { phone, simulator, unpermittedRequests: audit.unpermittedRequests };
}

function assertForEachScenario(checkResult) {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) =>
    checkResult(await runScenario(scenario)),
  );
  return fc.assert(property, { seed: 20270107, numRuns: 500 });
}

jest.setTimeout(300_000);

test('stored sessions equal the device log after a final reconnect', () =>
  assertForEachScenario(async ({ phone, simulator }) => {
    expect(await readStoredRecords(phone, 'therapySessions')).toMatchObject(
      simulator.listLoggedSessions(),
    );
  }));

test('electrode minutes equal the logged minutes after a final reconnect', () =>
  assertForEachScenario(async ({ phone, simulator }) => {
    const loggedMinutes = simulator
      .listLoggedSessions()
      .reduce((total, { actualMinutes }) => total + actualMinutes, 0);
    expect(await readStoredRecords(phone, 'devices')).toMatchObject([
      { electrodeUsedMinutes: loggedMinutes },
    ]);
  }));

test('no Start and no level change is sent without a tap', () =>
  assertForEachScenario(({ unpermittedRequests }) => {
    expect(unpermittedRequests).toEqual([]);
  }));
