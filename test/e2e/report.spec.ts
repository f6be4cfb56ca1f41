import { readFile } from 'node:fs/promises';

import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './support/AppDriver';
import { test } from './support/fixtures';

async function pressAndDownload(app: AppDriver, buttonName: string | RegExp) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path(), 'utf8');
}

async function openReportScreen(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/report/i);
  await app.expectText('What it shows');
}

async function openSharedReport(app: AppDriver) {
  const html = await pressAndDownload(app, 'Share PDF');
  const reportPage = await app.page.context().newPage();
  await reportPage.setContent(html);
  return reportPage;
}

async function countPrintedPages(reportPage: Page) {
  const pdf = await reportPage.pdf({ preferCSSPageSize: true });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g)?.length;
}

test('the report prints on one page, even with the widest tags', async ({ app }) => {
  await app.openWithHistory(200);
  await openReportScreen(app);
  await app.expectText(/ \d\d nights/);
  await app.inspectScreen('report');

  const reportPage = await openSharedReport(app);
  await expect(reportPage.locator('.tag')).not.toHaveCount(0);
  await reportPage.locator('.tag').evaluateAll((tags) => {
    for (const tag of tags) tag.textContent = 'W'.repeat(30);
  });

  expect(await countPrintedPages(reportPage)).toBe(1);
});

test('notes begin on page two', async ({ app }) => {
  await app.openWithHistory(30);
  await openReportScreen(app);
  await app.expectText(/Adds \d+ note/);
  await app.getControl('switch', /Include my notes/).click();

  expect(await countPrintedPages(await openSharedReport(app))).toBe(2);
});

test('a new account gets a one-page report', async ({ app }) => {
  await app.openWithHistory(0);
  await openReportScreen(app);
  await app.inspectScreen('report-empty');

  expect(await countPrintedPages(await openSharedReport(app))).toBe(1);
});

test('Export my data gives a CSV file', async ({ app }) => {
  await app.openWithHistory(30);
  await openReportScreen(app);
  await app.expectText(/ \d\d nights/);
  await app.pressButton('Back');

  const csv = await pressAndDownload(app, /Export my data/);

  expect(csv).toContain('Date,Therapy time (min),');
  expect(csv).toContain('\r\n2027-01-05,');
});
