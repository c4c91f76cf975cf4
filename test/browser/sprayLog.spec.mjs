import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.mjs';
import { getVisibleText, pressButton, selectPest } from './support/page.mjs';
import {
  SAMPLE_LOG,
  SAMPLE_LOG_TIME,
  chooseBackup,
  formatBackup,
} from './support/sprayLog.mjs';

const openBackupTab = async page => {
  await pressButton(page, 'Spray log');
  await page.getByRole('tab', { name: 'Backup' }).click();
};

const downloadFile = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
};

test.beforeEach(async ({ page, sharedDeployment }) => {
  await page.clock.setFixedTime(SAMPLE_LOG_TIME);
  await page.goto(sharedDeployment.url);
});

test('a spray recorded offline survives a restart', async ({
  page,
  context,
}) => {
  await selectPest(page, 'Peach', 'disease', 'Brown rot');
  await context.setOffline(true);
  await pressButton(page, 'Trade Names');
  await pressButton(page, 'Captan 80 WDG');
  await pressButton(page, 'Record a spray');
  await page.getByLabel('Block name').fill('North');
  await pressButton(page, 'Start:');
  await page.getByLabel('time', { exact: true }).fill('13:00');
  await pressButton(page, 'Done');
  await pressButton(page, 'End:');
  await page.getByLabel('time', { exact: true }).fill('15:00');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save spray');
  await expect(getVisibleText(page, 'Spray saved')).toBeVisible();

  await context.setOffline(false);
  await page.reload();
  await pressButton(page, 'Spray log');

  await expect(
    page.getByRole('button', {
      name: 'Harvest after Thu, Jun 11, 2026 3:00 PM',
    }),
  ).toBeVisible();
});

test('a restored log is backed up and exported again', async ({ page }) => {
  await openBackupTab(page);
  await chooseBackup(page, 'Choose a backup', formatBackup(SAMPLE_LOG));
  await pressButton(page, /^OK$/);

  expect(JSON.parse(await downloadFile(page, 'Save a backup'))).toEqual(
    JSON.parse(formatBackup(SAMPLE_LOG)),
  );
  expect(await downloadFile(page, 'Export CSV')).toMatch(
    /^\ufeff"Start".*"Ana Muñoz"/s,
  );
});
