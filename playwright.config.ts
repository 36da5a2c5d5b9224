import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/tools/chromium';
import { APP_URL } from './test/browser/ports';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: 'output/playwright',
  globalSetup: './test/browser/globalSetup.ts',
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Amsterdam',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: '*.screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
});
