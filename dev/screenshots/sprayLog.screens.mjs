import { openCrop, pressButton } from '../../test/browser/support/page.mjs';
import {
  SAMPLE_LOG,
  SAMPLE_LOG_TIME,
  chooseBackup,
  formatBackup,
} from '../../test/browser/support/sprayLog.mjs';
import { test } from './fixtures.mjs';

const LONG_BLOCK_NAME = 'Young trees behind the packing shed, rows 14 to 32';

const getText = (t, key) => t(`reader:sprayLog.${key}`);

const pressTab = (page, t, key) =>
  page.getByRole('tab', { name: getText(t, key) }).click();

const restoreText = async (page, t, text) => {
  await pressTab(page, t, 'backup');
  await chooseBackup(page, getText(t, 'files.restore.action'), text);
};

const addProduct = async (page, t, buttonKey, productName) => {
  await pressButton(page, getText(t, buttonKey));
  await page.getByPlaceholder(t('filter')).fill(productName);
  await page.getByRole('radio', { name: productName }).first().click();
};

test.beforeEach(async ({ page, t, sharedDeployment, openApp }) => {
  await page.clock.install({ time: SAMPLE_LOG_TIME });
  await openApp(sharedDeployment);
  await openCrop(page, 'Peach');
  await pressButton(page, t('reader:main.switchCrop', { crop: 'Peach' }));
  await pressButton(page, t('reader:crops.sprayLog'));
});

test('first spray', async ({ page, t, capture }) => {
  await capture('spray-log-empty');
  await pressButton(page, getText(t, 'recordSpray'));
  await pressButton(page, getText(t, 'form.save'));
  await capture('spray-form-errors');
  await page.getByLabel(getText(t, 'block.name')).fill(LONG_BLOCK_NAME);
  await pressButton(page, getText(t, 'form.addProduct'));
  await capture('spray-form-products');
  await pressButton(page, t('actions.close'));
  await addProduct(page, t, 'form.addProduct', 'Chlorothalonil');
  await page.getByLabel(getText(t, 'form.label.phi')).focus();
  await capture('spray-form-label');
  await pressButton(page, getText(t, 'form.save'));
  await capture('spray-block-unknown');
});

test('spray log', async ({ page, t, capture }) => {
  await restoreText(page, t, formatBackup(SAMPLE_LOG).slice(0, -100));
  await capture('spray-log-restore-error');
  await pressButton(page, t('actions.ok'));
  await restoreText(page, t, formatBackup(SAMPLE_LOG));
  await capture('spray-log-restored');
  await pressButton(page, t('actions.ok'));
  await capture('spray-log-backup');
  await pressTab(page, t, 'history');
  await capture('spray-log-history');
  await pressTab(page, t, 'blocks');
  await capture('spray-log-blocks');
  await pressButton(page, 'North orchard');
  await capture('spray-block');
  await pressButton(page, getText(t, 'block.edit'));
  await capture('spray-block-edit');
  await pressButton(page, t('actions.close'));
  await pressButton(page, getText(t, 'recordSpray'));
  await addProduct(page, t, 'form.addProduct', 'Fenbuconazole');
  await capture('spray-form');
  await page.getByLabel(getText(t, 'form.notes')).focus();
  await capture('spray-form-details');
  await pressButton(page, getText(t, 'form.save'));
  await capture('spray-form-warning');
});
