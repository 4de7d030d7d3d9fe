import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './test/support/browser.js';

export default defineConfig({
  testDir: 'test/e2e',
  reporter: 'list',
  forbidOnly: true,
  // All tests share one Firestore emulator, which is not reliable under parallel use.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
