import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { MIN_TOUCH_SIZE, TYPE_SCALE } from '../../../src/theme/tokens';

const DEV_HANDLE = '[data-testid="dev-panel-handle"]';
const DEV_OVERLAYS = `${DEV_HANDLE}, .__expo_fast_refresh`;
const CONTROLS =
  'button, a, input, textarea, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
const LAYOUT_DELAY_MS = 300;

const PHONES = {
  large: { viewport: { width: 390, height: 844 }, insets: { top: 44, bottom: 24 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
};

/** What a 200% system text size does to each text style on a phone. */
const DOUBLED_TYPE_CSS = Object.entries(TYPE_SCALE)
  .map(
    ([variant, { size, lineHeight, maxScale }]) =>
      `.text-${variant} { font-size: ${size * maxScale}px !important; line-height: ${lineHeight * maxScale}px !important; }`,
  )
  .join('\n');

export async function setPhoneSize(page: Page, size: keyof typeof PHONES) {
  await page.setViewportSize(PHONES[size].viewport);
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONES[size].insets });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

export async function runWithDoubledType(page: Page, action: () => Promise<void>) {
  const styleTag = await page.addStyleTag({ content: DOUBLED_TYPE_CSS });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await action();
  await styleTag.evaluate((element) => element.remove());
}

async function runInBothThemes(page: Page, action: (theme: string) => Promise<void>) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await action(colorScheme);
  }
}

/** Writes `screenshots/{variant}/{name}.png` for both sizes and themes, full length and doubled type. */
export async function captureScreen(page: Page, name: string) {
  async function saveScreenshot(variant: string) {
    await page.screenshot({
      path: `screenshots/${variant}/${name}.png`,
      style: `${DEV_OVERLAYS} { display: none !important }`,
    });
  }

  await runInBothThemes(page, (theme) => saveScreenshot(`390-${theme}`));
  await setPhoneSize(page, 'small');
  await runInBothThemes(page, (theme) => saveScreenshot(`320-${theme}`));
  await setPhoneSize(page, 'large');
  await page.setViewportSize({ width: 390, height: 1700 });
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await saveScreenshot('390-tall');
  await runWithDoubledType(page, () => saveScreenshot('390-doubled-type'));
  await setPhoneSize(page, 'large');
}

export async function auditScreen(page: Page, name: string) {
  // react-native-web gives a modal its dialog role only when its fade-in has ended.
  await expect(page.locator('[aria-modal]:not([role=dialog])')).toHaveCount(0);
  await runInBothThemes(page, async (theme) => {
    expect
      .soft(await listSeriousViolations(page), `axe violations on ${name}, ${theme}`)
      .toEqual([]);
  });
  await setPhoneSize(page, 'small');
  expect.soft(await listSmallTouchTargets(page), `small touch targets on ${name}`).toEqual([]);
  await setPhoneSize(page, 'large');
}

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .exclude(DEV_OVERLAYS)
    // This rule is about scrolling a browser page by keyboard; a phone's scroll view needs no focus.
    .disableRules('scrollable-region-focusable')
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
    );
}

function listSmallTouchTargets(page: Page) {
  return page
    .locator(`:is(${CONTROLS}):not(${DEV_HANDLE}):visible`)
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(
            (element) =>
              `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}×${element.offsetHeight}`,
          ),
      MIN_TOUCH_SIZE,
    );
}
