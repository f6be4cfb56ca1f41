import { FakePhone } from '../../test/fakes/FakePhone';
import FORMAT_1_VALUES from '../../test/fixtures/storageFormat1.json';
import { installFakeTime } from '../../test/support/fakeTime';
import { listFormat1Records } from '../../test/support/format1Records';
import { TABLE_NAMES } from '../schemas/tables';

import { startAppServices } from './AppServices';

// The fixture is what phones in use hold. If a test here fails, add a migration: never edit it.

installFakeTime();

async function startWithFormat1Storage() {
  const phone = new FakePhone();
  phone.network.setOnline(false);
  phone.simulator.setInRange(false);
  for (const [key, value] of Object.entries(FORMAT_1_VALUES)) {
    phone.storage.valuesByKey.set(key, JSON.stringify(value));
  }
  const { account, preferences } = await startAppServices(phone);
  return { phone, preferences, userServices: account.store.getState().userServices };
}

describe('storage of format 1', () => {
  test.each(TABLE_NAMES)('opens with every record of %s', async (table) => {
    const { userServices } = await startWithFormat1Storage();

    expect(await userServices.context.records.listAll(table)).toEqual(listFormat1Records(table));
  });

  test('opens with the theme', async () => {
    const { preferences } = await startWithFormat1Storage();

    expect(preferences.store.getState().theme).toBe('dark');
  });

  test('opens with the check-in draft', async () => {
    const { drafts } = (await startWithFormat1Storage()).userServices.checkIn;

    await drafts.restoreDrafts();

    expect(drafts.getDraft('2027-01-07')).toEqual({ pain: 6, note: 'Stiff morning' });
  });

  test('backs up its queued save and delete', async () => {
    const { phone } = await startWithFormat1Storage();

    phone.network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    const { backend } = phone.cloudStore;
    expect(backend.listRecords('test-uid', 'severityEntries')).toMatchObject([
      { note: 'Tired 😴' },
    ]);
    expect(backend.listRecords('test-uid', 'deletions')).toMatchObject([{ date: '2026-12-31' }]);
  });
});
