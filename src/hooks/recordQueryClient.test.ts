import { QueryObserver } from '@tanstack/react-query';

import { FakePhone } from '../../test/fakes/FakePhone';
import { buildCalibration, buildDevice, TEST_UID } from '../../test/support/builders';
import { installFakeTime } from '../../test/support/fakeTime';
import { createUserContext } from '../services/userContext';

import { createRecordQueryClient, invalidateOnRecordChanges } from './recordQueryClient';

installFakeTime();

/** Observes a query that counts calibrations and takes 100 ms after its read. */
function observeSlowQuery() {
  const { crashReporter, records } = createUserContext(new FakePhone(), TEST_UID);
  const queryClient = createRecordQueryClient(crashReporter);
  invalidateOnRecordChanges(queryClient, records);
  const queryFn = jest.fn(async () => {
    const { length } = await records.listAll('calibrations');
    await new Promise((resolve) => setTimeout(resolve, 100));
    return length;
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: ['count'],
    queryFn,
    meta: { tables: ['calibrations'] },
  });
  observer.subscribe(() => undefined);
  return { observer, queryFn, records };
}

test('a write during the first fetch is not missed', async () => {
  const { observer, records } = observeSlowQuery();
  await jest.advanceTimersByTimeAsync(50);

  await records.saveRecord('calibrations', buildCalibration());
  await jest.advanceTimersByTimeAsync(1000);

  expect(observer.getCurrentResult().data).toBe(1);
});

test('a write during the fetch of a hidden screen is not missed', async () => {
  const { observer, records } = observeSlowQuery();
  await jest.advanceTimersByTimeAsync(50);
  observer.setOptions({ ...observer.options, enabled: false });

  await records.saveRecord('calibrations', buildCalibration());
  await jest.advanceTimersByTimeAsync(1000);
  observer.setOptions({ ...observer.options, enabled: true });
  await jest.advanceTimersByTimeAsync(1000);

  expect(observer.getCurrentResult().data).toBe(1);
});

test('writes during a refetch share one more refetch', async () => {
  const { queryFn, records } = observeSlowQuery();
  await jest.advanceTimersByTimeAsync(1000);

  for (let index = 0; index < 20; index += 1)
    await records.saveRecord('calibrations', buildCalibration());
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).toHaveBeenCalledTimes(3);
});

test('a write to another table causes no refetch', async () => {
  const { queryFn, records } = observeSlowQuery();

  await records.saveRecord('devices', buildDevice());
  await jest.advanceTimersByTimeAsync(1000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
