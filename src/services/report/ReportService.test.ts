import { range } from 'd3-array';

import { FakePhone } from '../../../test/fakes/FakePhone';
import {
  buildSeverityEntry,
  buildSleepNight,
  buildTherapySession,
  TEST_UID,
} from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { seedPairedUser, seedRecords } from '../../../test/support/seedPhone';
import { addDays } from '../../domain/localDate';
import type { SeverityEntry } from '../../schemas/severityEntry';
import type { SettingsEdit } from '../../stores/settingsEditStore';
import { UserServices } from '../UserServices';

import type { ReportOptions } from './ReportService';

installFakeTime();

let phone: FakePhone;

beforeEach(async () => {
  phone = new FakePhone();
  phone.simulator.setInRange(false);
  await seedPairedUser(phone, { settings: { intensityOffset: 2 } });
});

async function shareReport(options: Partial<ReportOptions> = {}, offlineEdit: SettingsEdit = {}) {
  const { device, report } = new UserServices(phone, TEST_UID);
  await device.start();
  await device.settings.editSettings(offlineEdit);
  await report.shareReport({ monthCount: 1, includesNotes: false, ...options });
  return phone.documentSharer.sharedDocuments[0]?.content ?? '';
}

function seedEntries(...entries: Partial<SeverityEntry>[]) {
  return seedRecords(phone, 'severityEntries', entries.map(buildSeverityEntry));
}

function seedWeekOfEntries(overrides: Partial<SeverityEntry>) {
  return seedEntries(
    ...range(7).map((index) => ({ date: addDays('2027-01-01', index), ...overrides })),
  );
}

function listRowCells(html: string, label: string) {
  const rowHtml = html.split(`<th>${label}</th>`)[1]?.split('</tr>')[0] ?? '';
  return [...rowHtml.matchAll(/<td[^>]*>(.*?)<\/td>/g)].map(([, text]) => text);
}

describe('figures', () => {
  test('a mean leaves out missing days and stands beside the previous period', async () => {
    await seedEntries(
      { date: '2026-12-07', total: 3 },
      { date: '2026-12-08', total: 8 },
      { date: '2027-01-07', total: 6 },
    );

    expect(listRowCells(await shareReport(), 'Overall severity')).toEqual(['7.0', '3.0']);
  });

  test('a section without previous data has no previous column', async () => {
    await seedEntries({ date: '2026-12-01' });
    await seedRecords(phone, 'sleepNights', [buildSleepNight()]);

    expect(listRowCells(await shareReport(), 'Total sleep time')).toEqual(['6 h 48 min']);
  });

  test('a day without a session counts as 0 minutes', async () => {
    await seedRecords(phone, 'therapySessions', [
      buildTherapySession({ startedAt: Date.parse('2027-01-05T07:00:00-05:00') }),
      buildTherapySession(),
    ]);

    expect(listRowCells(await shareReport(), 'Average time a day')).toEqual(['40 min']);
  });

  test.each([
    ['Pain', '1.0'],
    ['Fatigue', '2.0'],
    ['Sleep quality', '3.0'],
    ['Activity', '4.0'],
    ['Mood', '5.0'],
    ['Sleep efficiency', '86%'],
    ['Time to fall asleep', '24 min'],
    ['Awake at night', '42 min'],
    ['Awakenings', '3.0'],
    ['Leg movements', '37.0'],
    ['Position changes', '18.0'],
    ['Time out of bed', '9 min'],
  ])('%s is %s', async (label, expectedText) => {
    await seedEntries({ pain: 1, fatigue: 2, sleep: 3, activity: 4, mood: 5, total: 3 });
    await seedRecords(phone, 'sleepNights', [buildSleepNight()]);

    expect(listRowCells(await shareReport(), label)).toEqual([expectedText]);
  });

  test('a day before the 730-day range is left out of 24 months', async () => {
    await seedEntries({ date: '2025-01-07', total: 10 }, { date: '2025-01-08', total: 2 });

    expect(listRowCells(await shareReport({ monthCount: 24 }), 'Overall severity')).toEqual([
      '2.0',
    ]);
  });

  test('the insights name the triggers of hard days', async () => {
    await seedWeekOfEntries({ total: 8, triggerTags: ['Stress'] });

    expect(await shareReport()).toContain('>Stress<');
  });

  test('each comparison defines its groups', async () => {
    await seedWeekOfEntries({});

    expect(await shareReport()).toMatch(
      /Therapy and severity.*median therapy time.*Pressure and severity.*over 6 hPa.*Triggers/s,
    );
  });
});

describe('settings', () => {
  test('the level follows from the threshold and the offset', async () => {
    expect(await shareReport()).toContain('56 of 100');
  });

  test('an edit that the device has not confirmed is not reported as current', async () => {
    const html = await shareReport({}, { pattern: 'pulse' });

    expect(html).toContain('<b>Standard</b>');
    expect(html).toContain('A newer change is not on the device yet');
  });
});

describe('user text', () => {
  test.each([false, true])(
    'a note appears only if includesNotes is true: %s',
    async (includesNotes) => {
      await seedEntries({ note: 'Argued with my sister' });

      const html = await shareReport({ includesNotes });

      expect(html.includes('Argued with my sister')).toBe(includesNotes);
    },
  );

  test.each([{ note: '<script>' }, { triggerTags: ['<script>'] }])(
    'markup in %j stays text',
    async (fields) => {
      await seedWeekOfEntries({ total: 8, ...fields });

      const html = await shareReport({ includesNotes: true });

      expect(html).toContain('&lt;script&gt;');
      expect(html).not.toContain('<script');
    },
  );
});

describe('the document', () => {
  test('without any data it says so in each section', async () => {
    const html = await shareReport();

    expect(html.match(/Nothing recorded in this period/g)).toHaveLength(3);
    expect(html).toContain('Insights need at least 7 check-ins. This period has 0.');
  });

  test('it carries the disclaimer', async () => {
    expect(await shareReport()).toContain(
      'Talk to your physician before making medical decisions.',
    );
  });

  test('it loads no external resource', async () => {
    await seedWeekOfEntries({ note: 'Tired' });

    expect(await shareReport({ includesNotes: true })).not.toMatch(/src=|href=|url\(|@import/);
  });
});
