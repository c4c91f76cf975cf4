import {
  openCrop,
  pressButton,
  selectPest,
} from '../../test/browser/support/page.mjs';
import { test } from './fixtures.mjs';

const pressTab = (page, name) => page.getByRole('tab', { name }).click();

const scrollTableRight = page =>
  page
    .getByTestId('table')
    .last()
    .evaluate(table => {
      table.scrollLeft = table.scrollWidth;
    });

// The preview does not snap, so this aligns the column with the frozen one.
const scrollToColumn = (page, headerName) =>
  page
    .getByRole('button', { name: headerName })
    .first()
    .evaluate(header => {
      const frozenWidth = header.parentElement.firstChild.offsetWidth;
      header.closest('[data-testid="table"]').scrollLeft =
        header.offsetLeft - frozenWidth;
    });

test('crop picker', async ({ page, t, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await openCrop(page, 'Peach');
  await pressButton(page, t('reader:main.switchCrop', { crop: 'Peach' }));
  await capture('crop-picker');
  await pressButton(
    page,
    t('reader:crops.download.label.available', { crop: 'Apple' }),
  );
  await capture('crop-download');
  await pressButton(page, t('reader:crops.download.start'));
  await page.getByText(t('reader:crops.download.complete')).waitFor();
  await capture('crop-download-complete');
});

test('pest pages', async ({ page, t, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await openCrop(page, 'Peach');
  await capture('main-insects');
  await pressTab(page, t('kinds.disease'));
  await capture('main-diseases');
  await page.getByTestId('pest-dropdown').click();
  await capture('main-dropdown');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: 'Brown rot' })
    .first()
    .click();
  await pressButton(page, t('reader:main.details'));
  await capture('pest-summary');
  await pressTab(page, t('reader:pest.pages.more'));
  await pressButton(page, t('reader:pest.sections.nonChemicalControl'));
  await capture('pest-more');
  await pressTab(page, t('reader:pest.pages.gallery'));
  await capture('pest-gallery');
});

test('tables', async ({ page, t, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await selectPest(page, 'Peach', 'disease', 'Brown rot');
  await pressButton(page, t('reader:tables.activeIngredients'));
  await pressButton(
    page,
    t('reader:tables.sort.none', {
      column: t('reader:tables.columns.efficacy'),
    }),
  );
  await pressButton(
    page,
    t('reader:tables.sort.ascending', {
      column: t('reader:tables.columns.efficacy'),
    }),
  );
  await capture('active-ingredients');
  await pressButton(page, t('reader:tables.legend.label'));
  await capture('active-ingredients-legend');
  await page.getByTestId('table-row').first().click();
  await capture('ingredient-products');
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('reader:tables.tradeNames'));
  await capture('trade-names');
  await scrollToColumn(
    page,
    t('reader:tables.sort.none', { column: t('reader:tables.columns.phi') }),
  );
  await capture('trade-names-intervals');
  await scrollTableRight(page);
  await capture('trade-names-slid');
  await page.getByTestId('table-row').first().click();
  await capture('product-sheet');
});

test('settings', async ({ page, t, sharedDeployment, openApp, capture }) => {
  await openApp(sharedDeployment);
  await page.getByTestId('crop-card').first().waitFor();
  await pressButton(page, t('reader:settings.title'));
  await capture('settings');
  await pressButton(page, t('reader:glossary.title'));
  await capture('glossary');
  await pressButton(page, t('actions.back'));
  await pressButton(page, t('reader:settings.about.title'));
  await capture('about');
});
