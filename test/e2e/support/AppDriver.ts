import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { seedAccount } from '../../../dev/demo/seedAccount';
import { EMULATOR_SUITES } from '../../../scripts/emulatorSuites';

import { auditScreen, captureScreen, setPhoneSize } from './screenChecks';

const DEFAULT_TIME = '2027-01-07T09:41:00-06:00';

/** Drives the browser preview of the dev entry, which uses the Firebase emulators. */
export class AppDriver {
  readonly credentials = {
    email: `patient-${randomUUID().slice(0, 8)}@example.com`,
    password: randomUUID(),
  };

  constructor(
    readonly page: Page,
    private readonly isCapturing: boolean,
  ) {}

  async openApp(isoTime = DEFAULT_TIME) {
    await setPhoneSize(this.page, 'large');
    // The dev entry adds this stored duration to the system time.
    await this.page.addInitScript(
      (skippedMs) => {
        if (!localStorage.getItem('dev/skippedMs'))
          localStorage.setItem('dev/skippedMs', skippedMs);
      },
      String(Date.parse(isoTime) - Date.now()),
    );
    await this.page.goto('/');
  }

  /** Creates an account with a calibrated device and `dayCount` days of history, and signs in. */
  async openWithHistory(dayCount: number, isoTime = DEFAULT_TIME) {
    await seedAccount(EMULATOR_SUITES.test, {
      ...this.credentials,
      dayCount,
      nowMs: Date.parse(isoTime),
      timeZone: 'America/Chicago',
    });
    await this.openApp(isoTime);
    await this.enterCredentials();
    await this.pressButton('Sign in');
    await expect(this.getControl('tab', 'Home')).toBeVisible();
  }

  async enterCredentials() {
    await this.page.getByLabel('Email', { exact: true }).fill(this.credentials.email);
    await this.page.getByLabel('Password', { exact: true }).fill(this.credentials.password);
  }

  getControl(role: Parameters<Page['getByRole']>[0], name: string | RegExp) {
    return this.page.getByRole(role, { name, exact: true });
  }

  pressButton(name: string | RegExp) {
    return this.getControl('button', name).click();
  }

  openTab(name: string) {
    return this.getControl('tab', name).click();
  }

  expectText(text: string | RegExp) {
    return expect(this.page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  }

  async runDevControl(label: string) {
    await this.pressButton('Simulator controls');
    const panel = this.page.getByTestId('dev-panel');
    await panel.getByRole('button', { name: label, exact: true }).click();
    await expect(panel).toBeHidden();
  }

  /** Takes screenshots in the `screenshots` project, and checks accessibility in `audit`. */
  inspectScreen(name: string) {
    return this.isCapturing ? captureScreen(this.page, name) : auditScreen(this.page, name);
  }
}
