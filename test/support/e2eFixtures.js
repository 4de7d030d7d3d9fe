import { AxeBuilder } from '@axe-core/playwright';
import { test as baseTest, expect } from '@playwright/test';
import { createDevContext } from '../../dev/functions/createDevContext.js';
import { PHONE_CONTEXT_OPTIONS, signInAs } from './browser.js';

// Chromium logs every refused or offline request, and Firestore every lost connection; the app handles both.
const NETWORK_LOG_PATTERN = /^Failed to load resource|Could not reach Cloud Firestore backend/;

export const test = baseTest.extend({
  /** A server Context on the running emulators, for seeding and for reading what was stored. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  server: [({}, provide) => provide(createDevContext()), { scope: 'worker' }],

  /**
   * `openApp(user, path, contextOptions)` opens `path` in a new browser context, signed in as `user`
   * unless that is null. A console error or an uncaught exception fails the test.
   */
  async openApp({ browser }, provide) {
    const contexts = [];
    const errorMessages = [];
    await provide(async (user, path = '/', contextOptions = {}) => {
      const context = await browser.newContext({ ...PHONE_CONTEXT_OPTIONS, ...contextOptions });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => {
        errorMessages.push(error.stack);
        page.close();
      });
      page.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text()))
          errorMessages.push(message.text());
      });
      await page.goto(path);
      if (user) await signInAs(page, user);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };

export const getButton = (scope, name) => scope.getByRole('button', { name, exact: true });

/** Unlike `getByText`, skips the screens that the navigators keep mounted behind the focused one. */
export const getShownText = (page, text, options) =>
  page.getByText(text, options).and(page.locator(':not([aria-hidden="true"] *)'));

const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 1280, height: 800 },
  PHONE_CONTEXT_OPTIONS.viewport,
];
const RELAYOUT_DELAY_MS = 500;

async function saveScreenshots(page, screenName, outputDirectory) {
  const initialViewport = page.viewportSize();
  for (const viewport of SCREENSHOT_VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RELAYOUT_DELAY_MS);
    await page.screenshot({ path: `${outputDirectory}/${screenName}-${viewport.width}.png` });
  }
  await page.setViewportSize(initialViewport);
}

/** Fails on a serious axe-core finding. With SCREENSHOT_DIRECTORY set, also saves the screen at three widths. */
export async function auditScreen(page, screenName) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await saveScreenshots(page, screenName, process.env.SCREENSHOT_DIRECTORY);
  // Contrast is measured once dialogs and toasts have finished fading in.
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[style*="opacity"]:has([role="dialog"], [role="alert"])')].every(
      (element) => Number(element.style.opacity) >= 1,
    ),
  );
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
  expect(findings, `axe-core findings on ${screenName}`).toEqual([]);
}
