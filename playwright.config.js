import { defineConfig } from '@playwright/test';
import { findChromium } from './dev/findChromium.js';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/buildPages.js',
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    locale: 'ru-RU',
    timezoneId: 'Europe/Moscow',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
  },
});
