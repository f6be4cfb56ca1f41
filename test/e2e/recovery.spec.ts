import { test } from '@playwright/test';

import { AppDriver } from './support/AppDriver';

// This journey logs an error on purpose, so it does not use the fixture that forbids one.
test('storage of an unknown format shows the recovery screen', async ({ page }, testInfo) => {
  const app = new AppDriver(page, testInfo.project.name === 'screenshots');
  await page.addInitScript(() =>
    localStorage.setItem('stillmere/phone/values/formatVersion', '99'),
  );

  await app.openApp();
  await page.addStyleTag({ content: '#error-toast, #error-overlay { display: none }' });

  await app.expectText('Stillmere ran into a problem');
  await app.inspectScreen('recovery');
});
