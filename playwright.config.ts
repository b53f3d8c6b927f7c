import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/harness/prerequisites';
import { PHONE_SIZES } from './test/e2e/support/screenshot';

export default defineConfig({
  globalSetup: './test/e2e/support/global-setup.ts',
  testMatch: '*.spec.ts',
  forbidOnly: true,
  reporter: 'list',
  // Each worker runs a hub, a browser, a display and a desktop client.
  workers: '50%',
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    viewport: PHONE_SIZES.standard,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
