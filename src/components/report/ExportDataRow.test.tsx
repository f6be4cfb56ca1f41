import { screen } from '@testing-library/react-native';

import { FakePhone } from '../../../test/fakes/FakePhone';
import { buildSeverityEntry } from '../../../test/support/builders';
import { installFakeTime } from '../../../test/support/fakeTime';
import { openTab, pressButton, renderApp, renderPairedApp } from '../../../test/support/renderApp';
import { seedRecords, seedSignedInUser } from '../../../test/support/seedPhone';

installFakeTime();

async function createPhoneWithEntry() {
  const phone = new FakePhone();
  await seedRecords(phone, 'severityEntries', [buildSeverityEntry()]);
  return phone;
}

async function exportFromSettings(phone: FakePhone) {
  await renderPairedApp({}, phone);
  await openTab('Settings');
  await pressButton(/Export my data/);
}

test('Settings shares the CSV file', async () => {
  const phone = await createPhoneWithEntry();

  await exportFromSettings(phone);

  expect(phone.documentSharer.sharedDocuments).toMatchObject([
    { fileName: 'Stillmere-data-2027-01-07.csv' },
  ]);
});

test('the export works without a paired device', async () => {
  const phone = await createPhoneWithEntry();
  await seedSignedInUser(phone);
  await renderApp(phone);

  await pressButton(/account/i);
  await pressButton(/Export my data/);

  expect(phone.documentSharer.sharedDocuments[0]?.content).toContain('2027-01-07,,5,');
});

test('an account without data gets a message and no file', async () => {
  const phone = new FakePhone();

  await exportFromSettings(phone);

  expect(screen.getByText(/There is nothing to export yet/)).toBeOnTheScreen();
  expect(phone.documentSharer.sharedDocuments).toEqual([]);
});

test('a failure says what to do', async () => {
  const phone = await createPhoneWithEntry();
  phone.documentSharer.shareError = new Error('No space left on device');

  await exportFromSettings(phone);

  expect(screen.getByText(/Your data could not be exported/)).toBeOnTheScreen();
});
