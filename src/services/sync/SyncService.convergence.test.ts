import { sort } from 'd3-array';
import fc from 'fast-check';

import { FakeCloudBackend } from '../../../test/fakes/FakeCloudBackend';
import type { CloudFault } from '../../../test/fakes/FakeCloudStore';
import { buildSeverityEntry, TEST_NOW_MS, TEST_UID } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { listStoredValues } from '../../../test/support/openRepositories';
import { readStoredRecords } from '../../../test/support/seedPhone';
import {
  createPhoneOnBackend,
  reconnectInOrder,
  restartSync,
  startSync,
  type SyncClient,
} from '../../../test/support/startSync';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../domain/timeUnits';
import type { SeverityEntry } from '../../schemas/severityEntry';

installFakeTime();

const SEED = 20_270_107;
const RUN_COUNT = 150;

const stepArbitrary = fc.record({
  phoneIndex: fc.constantFrom(0, 1, 2),
  action: fc.constantFrom(
    'save',
    'save',
    'delete',
    'foreground',
    'toggleNetwork',
    'deliverDelayed',
  ),
  date: fc.constantFrom('2026-12-31', '2027-01-05', '2027-01-06'),
  fault: fc.constantFrom<(CloudFault | null)[]>(
    null,
    null,
    null,
    'lostAcknowledgement',
    'delayed',
    'slow',
    'slow',
    'unavailable',
    'signedOut',
  ),
  faultTable: fc.constantFrom(null, 'severityEntries', 'deletions'),
  skewMs: fc.constantFrom(0, 0, -MS_PER_DAY, -1, 1, MS_PER_DAY),
  /** The app is killed after this many storage writes. */
  writeLimit: fc.option(fc.integer({ min: 0, max: 14 }), { freq: 2 }),
  durationMs: fc.constantFrom(0, 0, 1, 20_000, 5 * MS_PER_MINUTE),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A save or delete whose promise resolved. `note` is unique to each save, and null for a delete. */
interface ConfirmedEdit {
  id: string;
  updatedAt: number;
  note: string | null;
}

async function runAction(
  { phone, records }: SyncClient,
  { action, date }: Step,
  note: string,
): Promise<ConfirmedEdit[]> {
  const entry = buildSeverityEntry({ date, note });
  if (action === 'save') return [await records.saveRecord('severityEntries', entry)];
  if (action === 'delete') {
    const [, deletions] = await Promise.all([
      records.deleteRecord('severityEntries', entry),
      records.listAll('deletions'),
    ]);
    return deletions
      .filter(({ id }) => id === entry.id)
      .map((deletion) => ({ ...deletion, note: null }));
  }
  if (action === 'foreground') phone.lifecycle.enterForeground();
  if (action === 'toggleNetwork') phone.network.setOnline(!phone.network.isOnline());
  if (action === 'deliverDelayed') await phone.cloudStore.deliverDelayedRequests();
  return [];
}

async function runScenario(steps: Step[]) {
  jest.setSystemTime(TEST_NOW_MS);
  const backend = new FakeCloudBackend();
  const startClient = () => startSync(createPhoneOnBackend(backend));
  const clients: [SyncClient, SyncClient, SyncClient] = [
    await startClient(),
    await startClient(),
    await startClient(),
  ];
  const confirmedEdits: ConfirmedEdit[] = [];

  for (const [stepIndex, step] of steps.entries()) {
    const client = clients[step.phoneIndex];
    const { clock, cloudStore, storage } = client.phone;
    clock.skewMs = step.skewMs;
    cloudStore.fault = step.fault;
    cloudStore.faultTable = step.faultTable;
    storage.remainingWriteCount = step.writeLimit ?? Infinity;
    try {
      confirmedEdits.push(...(await runAction(client, step, `step ${stepIndex}`)));
    } catch (error) {
      if (storage.remainingWriteCount > 0) throw error;
    }
    await jest.advanceTimersByTimeAsync(step.durationMs);
    if (step.writeLimit !== null) clients[step.phoneIndex] = await restartSync(client);
  }

  for (const { phone } of clients) {
    phone.network.setOnline(false);
    phone.cloudStore.fault = null;
  }
  await reconnectInOrder(...clients);
  for (const { phone } of clients) await phone.cloudStore.deliverDelayedRequests();
  await reconnectInOrder(...clients);
  await Promise.all(clients.map(({ sync }) => sync.dispose()));
  return { backend, clients, confirmedEdits };
}

function sortByDate(entries: SeverityEntry[]) {
  return sort(entries, ({ date }) => date);
}

test('three phones converge, and a confirmed edit yields only to one that is not older', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const { backend, clients, confirmedEdits } = await runScenario(steps);

      const cloudEntries = sortByDate(backend.listRecords(TEST_UID, 'severityEntries'));
      for (const { phone } of clients) {
        expect(sortByDate(await readStoredRecords(phone, 'severityEntries'))).toEqual(cloudEntries);
        expect(listStoredValues(phone, 'queue')).toEqual([]);
      }
      expect(confirmedEdits).toEqual(expect.arrayContaining(cloudEntries));
      for (const { id, note, updatedAt } of confirmedEdits) {
        const entry = backend.readRecord(TEST_UID, 'severityEntries', id);
        const winner = entry ?? backend.readRecord(TEST_UID, 'deletions', id);
        const isSaveDeleted = note !== null && entry === null;
        expect(winner?.updatedAt).toBeGreaterThanOrEqual(isSaveDeleted ? updatedAt + 1 : updatedAt);
      }
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}, 300_000);
