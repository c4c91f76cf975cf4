import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/chromium.mjs';

export default defineConfig({
  testDir: 'test/browser',
  testMatch: '*.spec.mjs',
  globalSetup: './test/browser/support/buildOnce.mjs',
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIRECTORY ?? 'test-results',
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    screenshot: 'only-on-failure',
  },
});
