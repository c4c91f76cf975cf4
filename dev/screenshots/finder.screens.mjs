import { checkSheetOptions } from '../../test/browser/support/finder.mjs';
import {
  openCrop,
  pressButton,
  selectPest,
} from '../../test/browser/support/page.mjs';
import {
  SAMPLE_LOG,
  SAMPLE_LOG_TIME,
  chooseBackup,
  formatBackup,
} from '../../test/browser/support/sprayLog.mjs';
import { test } from './fixtures.mjs';

const openFinder = async (page, t, pestName) => {
  await selectPest(page, 'Peach', 'disease', pestName);
  await pressButton(page, t('reader:main.whatCanISpray'));
};

const showList = async (page, t, listName) => {
  const tab = page.getByRole('tab', {
    name: t(`reader:finder.lists.${listName}.title`),
  });
  await tab.click();
  await tab.evaluate(element => element.scrollIntoView({ block: 'start' }));
};

test('search', async ({ page, t, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await openCrop(page, 'Peach');
  await pressButton(page, t('reader:crops.search'));
  await capture('search-start');
  const searchBox = page.getByRole('searchbox');
  const results = page.getByTestId('search-result');
  await searchBox.fill('xyzzy');
  await page.getByText(t('reader:search.noResults.message')).waitFor();
  await capture('search-no-results');
  await searchBox.fill('gummy trunk');
  await capture('search-symptom');
  await searchBox.fill('FRAC 11');
  await capture('search-group');
  await searchBox.fill('captn');
  await capture('search-typo');
  await results
    .filter({ hasText: t('reader:search.ingredient') })
    .first()
    .click();
  await capture('search-ingredient');
  await pressButton(page, t('actions.back'));
  await results
    .filter({ hasText: /Captan 80/ })
    .first()
    .click();
  await capture('search-product');
});

test('spray finder', async ({
  page,
  t,
  sharedDeployment,
  openApp,
  capture,
}) => {
  await openApp(sharedDeployment);
  await openFinder(page, t, 'Brown rot');
  await capture('finder-today');
  await page.getByLabel(t('reader:finder.harvest.label')).fill('3');
  await checkSheetOptions(page, t('reader:finder.groups.chip'), [
    'FRAC 7',
    'FRAC 11',
  ]);
  await capture('finder-groups');
  await pressButton(page, t('actions.done'));
  await capture('finder-fits');
  await showList(page, t, 'checkLabel');
  await capture('finder-check-label');
  await showList(page, t, 'ruledOut');
  await capture('finder-ruled-out');
  await checkSheetOptions(page, t('reader:finder.pests.chip'), ['Peach scab']);
  await capture('finder-pests');
  await pressButton(page, t('actions.done'));
  await showList(page, t, 'fits');
  await capture('finder-two-pests');
  await pressButton(page, t('reader:finder.reentry.chip'));
  await capture('finder-reentry');
  await page.getByRole('dialog').getByRole('radio').nth(1).click();
  await page
    .getByRole('checkbox', { name: t('reader:finder.organicOnly') })
    .click();
  await capture('finder-narrow');
});

test('spray finder with no products', async ({
  page,
  t,
  deployment,
  catalogBundle,
  openApp,
  capture,
}) => {
  await deployment.publishBundle({ ...catalogBundle, productTargets: [] });
  await openApp(deployment);
  await openFinder(page, t, 'Brown rot');
  await capture('finder-no-products');
});

test('spray finder with a spray log', async ({
  page,
  t,
  sharedDeployment,
  openApp,
  capture,
}) => {
  await page.clock.install({ time: SAMPLE_LOG_TIME });
  await openApp(sharedDeployment);
  await page.getByTestId('crop-card').first().waitFor();
  await pressButton(page, t('reader:crops.sprayLog'));
  await page.getByRole('tab', { name: t('reader:sprayLog.backup') }).click();
  await chooseBackup(
    page,
    t('reader:sprayLog.files.restore.action'),
    formatBackup(SAMPLE_LOG),
  );
  await pressButton(page, t('actions.ok'));
  await pressButton(page, t('actions.back'));
  await openFinder(page, t, 'Brown rot');
  await capture('finder-block');
  await pressButton(
    page,
    t('reader:finder.groups.chipValue', { count: 1, codes: '' }),
  );
  await capture('finder-block-groups');
});
