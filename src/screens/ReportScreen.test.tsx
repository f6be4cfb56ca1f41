import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../test/fakes/FakePhone';
import { buildSeverityEntry, TEST_UID } from '../../test/support/builders';
import { installFakeTime } from '../../test/support/fakeTime';
import { openTab, pressButton, pressControl, renderPairedApp } from '../../test/support/renderApp';
import { seedRecords } from '../../test/support/seedPhone';
import { IS_HISTORY_PENDING_VALUE } from '../services/sync/syncValues';
import { createUserContext } from '../services/userContext';

installFakeTime();

async function openReport(tabName = 'Settings', phone = new FakePhone()) {
  await seedRecords(phone, 'severityEntries', [
    buildSeverityEntry({ date: '2026-11-01', total: 8 }),
    buildSeverityEntry({ total: 4, note: 'Walked to the lake' }),
  ]);
  await renderPairedApp({}, phone);
  await openTab(tabName);
  await pressButton(/report/i);
  return phone.documentSharer;
}

test.each(['Trends', 'Settings'])('the report opens from %s', async (tabName) => {
  await openReport(tabName);

  expect(screen.getByRole('heading', { name: 'Physician report' })).toBeOnTheScreen();
});

test('the summary follows the period', async () => {
  await openReport();
  expect(screen.getByText('6 of 10 · 2 check-ins')).toBeOnTheScreen();

  await pressControl('radio', '1 month');

  expect(screen.getByText('4 of 10 · 1 check-in')).toBeOnTheScreen();
});

test('the chosen period is shared, without notes by default', async () => {
  const { sharedDocuments } = await openReport();

  await pressControl('radio', '12 months');
  await pressButton('Share PDF');

  expect(sharedDocuments).toEqual([
    {
      fileName: 'Stillmere-report-2026-01-08-to-2027-01-07.pdf',
      content: expect.not.stringContaining('Walked to the lake'),
    },
  ]);
});

test('notes are shared once they are switched on', async () => {
  const { sharedDocuments } = await openReport();

  await pressControl('switch', /Include my notes/);
  await pressButton('Share PDF');

  expect(sharedDocuments[0]?.content).toContain('Walked to the lake');
});

describe('while a restore is unfinished', () => {
  let phone: FakePhone;

  beforeEach(async () => {
    phone = new FakePhone();
    phone.network.setOnline(false);
    await createUserContext(phone, TEST_UID).localValues.writeValue(IS_HISTORY_PENDING_VALUE, true);
    await openReport('Settings', phone);
  });

  test('the screen says that history is missing', () => {
    expect(screen.getByText('Some history is still to come')).toBeOnTheScreen();
  });

  test('the report is marked as incomplete', async () => {
    await pressButton('Share PDF');

    expect(phone.documentSharer.sharedDocuments[0]?.content).toContain('Incomplete:');
  });
});

test('a second tap while the share sheet is opening is ignored', async () => {
  const sharer = await openReport();
  const sharePdf = jest.spyOn(sharer, 'sharePdf').mockReturnValue(new Promise(() => undefined));

  await pressButton('Share PDF');
  await pressButton('Share PDF');

  expect(sharePdf).toHaveBeenCalledTimes(1);
});

test('a failure says what to do', async () => {
  const sharer = await openReport();
  sharer.shareError = new Error('No space left on device');

  await pressButton('Share PDF');

  expect(screen.getByText(/The report could not be made/)).toBeOnTheScreen();
});
