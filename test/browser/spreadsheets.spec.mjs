import { chooseFiles, unlockEditor } from './support/editing.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getVisibleText, pressButton } from './support/page.mjs';
import { fetchLatestBundle } from './support/publishing.mjs';
import {
  UPDATE_CSV,
  chooseCsv,
  selectOption,
} from './support/spreadsheets.mjs';

const openEditorScreen = async (page, { url }, screenName) => {
  await page.goto(url);
  await unlockEditor(page);
  await pressButton(page, screenName);
};

test('a season update goes from a CSV file to a published version', async ({
  page,
  deployment,
}) => {
  await openEditorScreen(page, deployment, 'Import a spreadsheet');
  await chooseCsv(page, 'Choose a file', UPDATE_CSV);
  await selectOption(page, 'Crop', 'Peach');
  await selectOption(page, 'Pest', 'Brown rot');
  await pressButton(page, 'Preview changes');
  await page
    .getByRole('radio', { name: 'Replace the old rate, 6 fl oz' })
    .click();
  await page.getByRole('radio', { name: 'Yes, keep the note' }).click();
  await page.getByRole('radio', { name: 'Yes, it is Penthiopyrad' }).click();
  await pressButton(page, 'Preview changes');
  await pressButton(page, 'Show');
  await expect(page.getByText('Row 9 · column D (Rate/A)')).toBeVisible();
  await pressButton(page, /^Add \d+ changes to draft/);
  await pressButton(page, 'Review and publish');
  await pressButton(page, 'Publish version 2');

  const fetchProducts = async () => {
    const { tradeProducts } = await fetchLatestBundle(deployment);
    return Object.fromEntries(
      tradeProducts
        .filter(({ cropId }) => cropId === 'peach')
        .map(product => [product.name, product]),
    );
  };
  await expect.poll(fetchProducts).toMatchObject({
    'Captan 80 WDG': { reiHours: 96 },
    'Cyprodinil 75 WG': { phiDays: 1, phiNote: 'Bloom sprays only' },
    'Fenbuconazole 2F': { rateText: '8 fl oz' },
    'Penthiopyrad 1.67 SC': { phiDays: null, phiNote: 'Until petal fall' },
    'Example 4 SC': { phiDays: 7, reiHours: 12 },
  });
  expect(await fetchProducts()).not.toHaveProperty(['Sample 50 WP']);
});

test('an exported workbook imports with no change', async ({
  page,
  sharedDeployment,
}) => {
  await openEditorScreen(page, sharedDeployment, 'Export a spreadsheet');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Share spreadsheet');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('petalfall-all-crops.xlsx');

  await pressButton(page, 'Back');
  await pressButton(page, 'Import a spreadsheet');
  await chooseFiles(page, 'Choose a file', await download.path());
  await pressButton(page, 'Preview changes');
  await expect(getVisibleText(page, 'Nothing to change')).toBeVisible();
});
