import type { SeverityEntry } from '../../src/schemas/severityEntry';
import { FakePhone } from '../fakes/FakePhone';

import { buildSeverityEntry } from './builders';
import { openTab, pressButton, pressControl, renderPairedApp } from './renderApp';
import { seedRecords } from './seedPhone';

/** Opens the app on the Check-in tab, with `entries` stored. */
export async function renderCheckIn(...entries: Partial<SeverityEntry>[]) {
  const phone = new FakePhone();
  await seedRecords(phone, 'severityEntries', entries.map(buildSeverityEntry));
  await renderPairedApp({}, phone);
  await openTab('Check-in');
  return phone;
}

export async function chooseDay(dateText: string) {
  await pressButton('Choose a day');
  await pressControl('radio', dateText);
}
