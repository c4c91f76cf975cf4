import { createHash } from 'node:crypto';
import {
  openCrop,
  pressButton,
  selectPest,
} from '../../test/browser/support/page.mjs';
import { test } from './fixtures.mjs';

const LONG_SUFFIX = ' of the Southern Appalachian Highlands and Coastal Plain';

const lengthenNames = rows =>
  rows.map(row => ({ ...row, name: (row.name + LONG_SUFFIX).slice(0, 80) }));

/** Answers the app's sync with `bundle` in place of the server's. */
const serveBundle = async (page, bundle) => {
  const body = JSON.stringify(bundle);
  const checksum = createHash('sha256').update(body).digest('hex');
  await page.route('**/api/manifest', route =>
    route.fulfill({
      json: { version: bundle.version, publishedAt: new Date(), checksum },
    }),
  );
  await page.route('**/api/bundle/*', route => route.fulfill({ body }));
};

test('first launch', async ({
  page,
  context,
  t,
  sharedDeployment,
  openApp,
  capture,
}) => {
  const manifestRoute = new Promise(resolve =>
    page.route('**/api/manifest', resolve),
  );
  await openApp(sharedDeployment);
  await capture('state-first-download');
  await (await manifestRoute).fulfill({ status: 404 });
  await page.getByText(t('reader:crops.noContent.title')).waitFor();
  await capture('state-empty');
  await page.unrouteAll();
  await context.setOffline(true);
  await page.getByText(t('reader:crops.noContent.offline')).waitFor();
  await capture('state-empty-offline');
});

test('slow storage', async ({ page, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await page.getByTestId('update-status').waitFor();
  await page.waitForLoadState('networkidle');
  await page.addInitScript(() => {
    const { get } = IDBObjectStore.prototype;
    // A plain object stands for a request that never completes.
    IDBObjectStore.prototype.get = function getUnlessBundle(key) {
      return key === 'bundle' ? {} : get.call(this, key);
    };
  });
  await page.reload();
  await page.getByTestId('crop-card').first().waitFor();
  await capture('state-launch');
  await openCrop(page, 'Peach');
  await capture('state-reading-storage');
});

test('failed update and offline', async ({
  page,
  context,
  t,
  sharedDeployment,
  openApp,
  capture,
}) => {
  await openApp(sharedDeployment);
  await page.getByTestId('crop-card').first().waitFor();
  await page.route('**/api/manifest', route => route.fulfill({ status: 500 }));
  await page.reload();
  await page.getByText(t('reader:crops.updateFailed')).waitFor();
  await capture('state-update-failed');
  await context.setOffline(true);
  await selectPest(page, 'Peach', 'disease', 'Brown rot');
  await capture('state-offline-main');
  await pressButton(page, t('reader:main.details'));
  await capture('state-offline-summary');
});

test('viewer', async ({ page, t, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await selectPest(page, 'Apple', 'disease', /^(Apple )?scab/i);
  await pressButton(page, t('reader:main.details'));
  await pressButton(page, /^\d (ph|f)oto/);
  await capture('pest-viewer');
});

test('sparse catalog', async ({
  page,
  t,
  sharedDeployment,
  catalogBundle,
  openApp,
  capture,
}) => {
  const pests = catalogBundle.pests.filter(pest => pest.kind === 'disease');
  await serveBundle(page, {
    ...catalogBundle,
    crops: catalogBundle.crops.map(crop => ({ ...crop, imageKey: null })),
    pests: pests.map(pest => ({ ...pest, thumbKey: null })),
    pestContents: pests.map(pest => ({ pestId: pest.id, overview: pest.name })),
    galleryImages: [],
    efficacies: [],
    productTargets: [],
  });
  await openApp(sharedDeployment);
  await page.getByTestId('crop-card').first().waitFor();
  await capture('state-no-crop-images');
  await openCrop(page, 'Peach');
  await pressButton(page, t('reader:tables.activeIngredients'));
  await capture('state-no-ingredients');
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('reader:tables.tradeNames'));
  await capture('state-no-products');
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('reader:main.details'));
  await capture('state-no-audio');
  await page.getByRole('tab', { name: t('reader:pest.pages.gallery') }).click();
  await capture('state-no-photos');
  await pressButton(page, t('actions.back'));
  await page.getByRole('tab', { name: t('kinds.insect') }).click();
  await capture('state-no-insects');
});

test('long names', async ({
  page,
  t,
  sharedDeployment,
  catalogBundle,
  openApp,
  capture,
}) => {
  await serveBundle(page, {
    ...catalogBundle,
    crops: lengthenNames(catalogBundle.crops),
    pests: lengthenNames(catalogBundle.pests),
    activeIngredients: lengthenNames(catalogBundle.activeIngredients),
    tradeProducts: lengthenNames(catalogBundle.tradeProducts),
  });
  await openApp(sharedDeployment);
  await page.getByTestId('crop-card').first().waitFor();
  await capture('long-names-crops');
  await openCrop(page, 'Peach');
  await capture('long-names-main');
  await pressButton(page, t('reader:tables.activeIngredients'));
  await capture('long-names-table');
});

test('error boundary', async ({
  page,
  t,
  sharedDeployment,
  catalogBundle,
  openApp,
  capture,
}) => {
  await serveBundle(page, { ...catalogBundle, crops: [null] });
  await openApp(sharedDeployment);
  await page.getByText(t('crash.title')).waitFor();
  await capture('state-crash');
});
