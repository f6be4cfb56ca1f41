import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSeverityEntry, TEST_UID } from '../../../test/support/builders';
import { installFakeTime, setTime } from '../../../test/support/fakeTime';
import { buildFormValues } from '../../domain/checkIn';
import type { CheckInFormValues } from '../../schemas/checkInForm';
import { getToday } from '../currentTime';
import { SyncService } from '../sync/SyncService';
import { createUserContext } from '../userContext';

import { CheckInService } from './CheckInService';

installFakeTime();

function createService(phone = new FakePhone()) {
  const context = createUserContext(phone, TEST_UID);
  return { phone, context, checkIn: new CheckInService(context) };
}

function buildValues(changes: Partial<CheckInFormValues> = {}) {
  return { ...buildFormValues('2027-01-07', buildSeverityEntry()), ...changes };
}

async function syncPhone({ context }: ReturnType<typeof createService>) {
  const sync = new SyncService(context);
  await sync.start();
  await jest.advanceTimersByTimeAsync(5000);
  await sync.dispose();
}

describe('entries', () => {
  test('a future date is rejected', async () => {
    const { checkIn } = createService();

    await expect(checkIn.saveEntry(buildValues({ date: '2027-01-08' }))).rejects.toThrow(
      'futureDate',
    );
  });

  test('an entry saved on March 3 at 23:30 in Los Angeles is March 3 in New York', async () => {
    const { checkIn, phone } = createService();
    setTime('2027-03-03T23:30:00-08:00');
    phone.clock.timeZone = 'America/Los_Angeles';
    await checkIn.saveEntry(buildValues({ date: getToday(phone.clock) }));

    phone.clock.timeZone = 'America/New_York';

    expect(await checkIn.getEntry('2027-03-03')).toMatchObject({ date: '2027-03-03' });
  });

  test('input that arrives during a save stays a draft', async () => {
    const { checkIn } = createService();
    checkIn.drafts.setDraft('2027-01-07', { note: 'Stiff' });

    const saving = checkIn.saveEntry(buildValues({ note: 'Stiff' }));
    checkIn.drafts.setDraft('2027-01-07', { note: 'Stiff neck' });
    await saving;

    expect(checkIn.drafts.getDraft('2027-01-07')).toEqual({ note: 'Stiff neck' });
  });

  test('undoing a deletion does not replace a newer entry', async () => {
    const { checkIn } = createService();
    const deletedEntry = await checkIn.saveEntry(buildValues({ note: 'First' }));
    await checkIn.deleteEntry(deletedEntry);
    await checkIn.saveEntry(buildValues({ note: 'Second' }));

    await checkIn.restoreEntry(deletedEntry);

    expect(await checkIn.getEntry('2027-01-07')).toMatchObject({ note: 'Second' });
  });
});

describe('tags', () => {
  test.each([
    ['a decomposed accent', 'Caf\u00e9', 'cafe\u0301'],
    ['a no-break space', 'Long drive', 'LONG\u00a0 DRIVE'],
    ['a straight apostrophe', 'Kid\u2019s party', "kid's party"],
    ['a zero-width space', 'Rain', 'Rain \u200b'],
    ['an emoji presentation selector', 'Cold \u2744', 'Cold \u2744\ufe0f'],
  ])('a spelling with %s is the same tag', async (_, label, text) => {
    const { checkIn } = createService();
    await checkIn.addTag(label);

    expect(await checkIn.addTag(text)).toBe(label);
  });

  test('invisible characters alone add no tag', async () => {
    const { checkIn } = createService();

    const entry = await checkIn.saveEntry(buildValues({ triggerTags: [], newTag: '\u200b\ufffc' }));

    expect(entry.triggerTags).toEqual([]);
  });

  test('a typed tag that is already selected is stored once', async () => {
    const { checkIn } = createService();

    const entry = await checkIn.saveEntry(
      buildValues({ triggerTags: ['Stress'], newTag: ' stress ' }),
    );

    expect(entry.triggerTags).toEqual(['Stress']);
  });

  test('removing a tag leaves past entries unchanged', async () => {
    const { checkIn } = createService();
    await checkIn.saveEntry(buildValues({ newTag: 'Gardening' }));

    await checkIn.removeTag('Gardening');

    expect(await checkIn.listTagLabels()).not.toContain('Gardening');
    expect(await checkIn.getEntry('2027-01-07')).toMatchObject({ triggerTags: ['Gardening'] });
  });

  test('the starter tags are offered without any write', async () => {
    const { checkIn, phone } = createService();

    expect(await checkIn.listTagLabels()).toContain('Stress');
    expect(phone.storage.counters.writeCount).toBe(0);
  });

  test('a removed starter tag stays removed on both phones', async () => {
    const first = createService();
    const second = createService();
    second.phone.cloudStore.backend = first.phone.cloudStore.backend;
    await first.checkIn.removeTag('Travel');

    for (const service of [first, second, first]) await syncPhone(service);

    expect(await first.checkIn.listTagLabels()).not.toContain('Travel');
    expect(await second.checkIn.listTagLabels()).not.toContain('Travel');
  });
});
