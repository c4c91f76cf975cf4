import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import i18next from 'i18next';
import { test as browserTest } from '../../test/browser/support/fixtures.mjs';
import { expectNoSeriousAxeViolation } from '../../test/browser/support/page.mjs';
import { ROOT_DIRECTORY } from '../paths.mjs';

const SETTLE_DURATION_MS = 300;
const AXE_VARIANTS = ['phone', 'dark'];
const OUTPUT_DIRECTORY =
  process.env.SCREENSHOT_DIRECTORY ?? path.join(ROOT_DIRECTORY, 'screenshots');

/** Reads a JSON file, or a directory of them as an object keyed by file name. */
const readTranslations = directory =>
  Object.fromEntries(
    readdirSync(directory, { withFileTypes: true })
      .filter(entry => !entry.name.endsWith('.js'))
      .map(entry => {
        const entryPath = path.join(directory, entry.name);
        return [
          path.parse(entry.name).name,
          entry.isDirectory()
            ? readTranslations(entryPath)
            : JSON.parse(readFileSync(entryPath, 'utf8')),
        ];
      }),
  );

export const test = browserTest.extend({
  fontScale: [null, { option: true }],

  /** The app's `t`, in the variant's language. */
  t: async ({ locale }, provide) =>
    provide(
      await i18next.createInstance().init({
        resources: readTranslations(
          path.join(ROOT_DIRECTORY, 'src/i18n/locales'),
        ),
        lng: locale.split('-')[0],
        defaultNS: 'common',
        interpolation: { escapeValue: false },
      }),
    ),

  /** Opens the app of a deployment at the variant's text size. */
  openApp: ({ page, fontScale }, provide) =>
    provide(({ url }) =>
      page.goto(fontScale ? `${url}?fontScale=${fontScale}` : url),
    ),

  /** Saves VARIANT/NAME.png, and checks the screen with axe in both themes. */
  capture: ({ page }, provide, { project }) => {
    const mediaResponses = [];
    page.on('request', request => {
      if (request.url().includes('?size=')) {
        mediaResponses.push(request.response());
      }
    });
    return provide(async name => {
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await Promise.allSettled(mediaResponses);
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
      if (AXE_VARIANTS.includes(project.name)) {
        await expectNoSeriousAxeViolation(page);
      }
    });
  },
});

export { expect } from '@playwright/test';
