import { PRESSURE_DROP_READING } from '../../../test/fakes/FakeWeatherSource';
import { installFakeTime } from '../../../test/support/fakeTime';
import type { SeedOptions } from '../../../test/support/seedPhone';
import {
  advanceMinutes,
  advanceSeconds,
  flushTasks,
  startPairedDevice,
} from '../../../test/support/startDevice';
import { startWeatherService } from '../../../test/support/startWeather';

import { WeatherAdjustmentService } from './WeatherAdjustmentService';

installFakeTime();

async function startInPressureDrop(settings?: SeedOptions['settings']) {
  const { phone, device, simulator } = await startPairedDevice({
    profile: { zipCode: '55401' },
    settings,
  });
  phone.weatherSource.reading = PRESSURE_DROP_READING;
  const { context, weather } = await startWeatherService(phone);
  const adjustment = new WeatherAdjustmentService(context, weather, device);
  const listSentOffsets = () => simulator.listRequests('setOffset').map(({ offset }) => offset);
  return { phone, device, simulator, adjustment, listSentOffsets };
}

test('two taps at once send one command and share its rejection', async () => {
  const { adjustment, simulator, listSentOffsets } = await startInPressureDrop();
  simulator.injectFault('setOffset', 'reject');

  const outcomes = await Promise.all([adjustment.applyIncrease(2), adjustment.applyIncrease(2)]);

  expect(outcomes.map(({ kind }) => kind)).toEqual(['rejected', 'rejected']);
  expect(listSentOffsets()).toEqual([2]);
});

test('a drop that lasts for days does not stack increases', async () => {
  const { adjustment, phone, listSentOffsets } = await startInPressureDrop();
  await adjustment.applyIncrease(2);
  await advanceMinutes(48 * 60);
  phone.lifecycle.enterForeground();
  await flushTasks();

  await adjustment.applyIncrease(4);

  expect(listSentOffsets()).toEqual([2]);
});

test('a manual change does not allow a second increase within 24 hours', async () => {
  const { adjustment, device } = await startInPressureDrop();
  await adjustment.applyIncrease(2);
  await device.intensity.setOffset(1);

  expect(await adjustment.applyIncrease(3)).toEqual({ kind: 'discarded' });
});

test('an offer that was shown for an earlier offset is discarded', async () => {
  const { adjustment, device } = await startInPressureDrop({ intensityOffset: 5 });
  await device.intensity.setOffset(0);

  expect(await adjustment.applyIncrease(7)).toEqual({ kind: 'discarded' });
});

test('an offer whose snapshot has become 3 hours old is discarded', async () => {
  const { adjustment } = await startInPressureDrop();
  await advanceMinutes(180);

  expect(await adjustment.applyIncrease(2)).toEqual({ kind: 'discarded' });
});

test('an increase does not override a decrease in flight', async () => {
  const { adjustment, device, simulator, listSentOffsets } = await startInPressureDrop();
  simulator.replyDelayMs = 500;

  void device.intensity.setOffset(-5);
  void adjustment.applyIncrease(2);
  await advanceSeconds(2);

  expect(listSentOffsets()).toEqual([-5]);
});

test('a return does not override a larger decrease in flight', async () => {
  const { adjustment, device, simulator, listSentOffsets } = await startInPressureDrop({
    intensityOffset: 2,
    offsetBeforeWeather: 0,
  });
  simulator.replyDelayMs = 500;

  void device.intensity.setOffset(-5);
  void adjustment.revertIncrease();
  await advanceSeconds(2);

  expect(listSentOffsets()).toEqual([-5]);
});

test('a return does not raise a level that an unconfirmed decrease has lowered', async () => {
  const { adjustment, device, simulator, listSentOffsets } = await startInPressureDrop({
    intensityOffset: 2,
    offsetBeforeWeather: 0,
  });
  await device.therapy.startTherapy();
  simulator.injectFault('setOffset', 'dropReplyAndStatus');
  simulator.injectFault('getStatus', 'ignore');
  void device.intensity.setOffset(-5);
  await advanceSeconds(6);

  void adjustment.revertIncrease();
  await advanceSeconds(10);

  expect(listSentOffsets()).toEqual([-5]);
});

test('a return after a recalibration is discarded', async () => {
  const { adjustment, device } = await startInPressureDrop({
    intensityOffset: 7,
    offsetBeforeWeather: 5,
  });
  await device.calibration.startCalibration();
  await advanceSeconds(8);
  await device.calibration.confirmSensation();

  expect(await adjustment.revertIncrease()).toEqual({ kind: 'discarded' });
});

test('an increase requested while disconnected is not sent on reconnect', async () => {
  const { adjustment, device, simulator, listSentOffsets } = await startInPressureDrop();
  simulator.setInRange(false);
  await adjustment.applyIncrease(2);

  simulator.setInRange(true);
  await advanceMinutes(2);

  expect(device.store.getState().connection).toBe('connected');
  expect(listSentOffsets()).toEqual([]);
});
