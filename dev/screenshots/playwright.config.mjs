import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config.mjs';

const PHONE = { width: 390, height: 844 };

const VARIANTS = {
  phone: { viewport: PHONE },
  small: { viewport: { width: 320, height: 568 } },
  landscape: { viewport: { width: 844, height: 390 } },
  tablet: { viewport: { width: 820, height: 1180 } },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  spanish: { viewport: PHONE, locale: 'es-US' },
  'large-text': { viewport: PHONE, fontScale: 2 },
};

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: '*.screens.mjs',
  globalSetup: '../../test/browser/support/buildOnce.mjs',
  outputDir: process.env.PLAYWRIGHT_OUTPUT_DIRECTORY ?? '../../test-results',
  timeout: 240_000,
  projects: Object.entries(VARIANTS).map(([name, use]) => ({ name, use })),
});
