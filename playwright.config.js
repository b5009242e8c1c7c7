import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/find-chromium.ts';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 25_000 },
  fullyParallel: true,
  workers: '75%',
  reporter: 'list',
  use: {
    viewport: { width: 360, height: 720 },
    // Differs from the time zones of the server and the test companies.
    timezoneId: 'Europe/Berlin',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
});
