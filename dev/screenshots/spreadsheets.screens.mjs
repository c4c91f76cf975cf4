import { unlockEditor } from '../../test/browser/support/editing.mjs';
import { pressButton } from '../../test/browser/support/page.mjs';
import {
  UPDATE_CSV,
  chooseCsv,
  selectOption,
} from '../../test/browser/support/spreadsheets.mjs';
import { test } from './fixtures.mjs';

const WIDE_CSV = `Fungicide,Rate/A,PHI,Brown rot,Bacterial spot of leaves and fruit
Captan 80 WDG,2.5-5 lb,0,3,1
Example 4 SC,4-6 fl oz,7,4,2
`;

const getText = (t, key, values) => t(`editor:spreadsheets.${key}`, values);

const waitForStep = (page, t, step) =>
  page.getByRole('heading', { name: getText(t, `titles.${step}`) }).waitFor();

test.beforeEach(async ({ page, t, sharedDeployment, openApp }) => {
  await openApp(sharedDeployment);
  await unlockEditor(page, {
    settings: t('reader:settings.title'),
    passphrase: t('editor:session.passphrase'),
    unlock: t('editor:session.unlock'),
    title: t('editor:home.title'),
  });
});

test('import', async ({ page, t, capture }) => {
  await pressButton(page, t('editor:home.import'));
  await capture('import-start');
  await chooseCsv(page, getText(t, 'file.choose'), '\0');
  await page.getByText(getText(t, 'file.failed')).waitFor();
  await capture('import-refused');

  await chooseCsv(page, getText(t, 'file.chooseAnother'), WIDE_CSV);
  await page
    .getByText(getText(t, 'ratings.scaleHint'))
    .scrollIntoViewIfNeeded();
  await capture('import-wide');

  await chooseCsv(page, getText(t, 'source.changeFile'), UPDATE_CSV);
  await page.getByText('F · REI').waitFor();
  await selectOption(page, getText(t, 'fields.crop'), 'Peach');
  await capture('import-choices');
  await selectOption(page, getText(t, 'fields.pest'), 'Brown rot');
  await page.getByText('F · REI').scrollIntoViewIfNeeded();
  await capture('import-columns');
  await page.getByText('G-E', { exact: true }).scrollIntoViewIfNeeded();
  await capture('import-ratings');

  await pressButton(page, getText(t, 'showPreview'));
  await waitForStep(page, t, 'questions');
  await page.getByRole('radiogroup').first().getByRole('radio').first().click();
  await capture('import-questions');
  await pressButton(page, getText(t, 'showPreview'));
  await waitForStep(page, t, 'preview');
  await capture('import-changes');
  await page.getByRole('radio').last().click();
  await capture('import-problems');
  await page.getByRole('button').last().click();
  await waitForStep(page, t, 'done');
  await capture('import-done');
});

test('slow and offline import', async ({ page, t, capture }) => {
  await pressButton(page, t('editor:home.import'));
  await page.route('**/imports/layout', () => {});
  const requestEvent = page.waitForRequest('**/imports/layout');
  await chooseCsv(page, getText(t, 'file.choose'), UPDATE_CSV);
  await requestEvent;
  await capture('import-reading');

  await pressButton(page, t('common:actions.back'));
  await pressButton(page, t('editor:home.import'));
  await page.context().setOffline(true);
  await chooseCsv(page, getText(t, 'file.choose'), UPDATE_CSV);
  await page.getByRole('button', { name: t('common:actions.retry') }).waitFor();
  await capture('import-offline');
});

test('export', async ({ page, t, capture }) => {
  await pressButton(page, t('editor:home.export'));
  const download = page.waitForEvent('download');
  await pressButton(page, getText(t, 'export.share'));
  await download;
  await capture('export');
});
