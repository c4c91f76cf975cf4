import { SAMPLE_CATALOG_DIRECTORY } from '../../dev/paths.mjs';
import { chooseFiles, getTextBox, unlockEditor } from './support/editing.mjs';
import { expect, test } from './support/fixtures.mjs';
import { getVisibleText, pressButton } from './support/page.mjs';

const PHOTO_PATH = `${SAMPLE_CATALOG_DIRECTORY}/media/peach-japanese-beetle-1.jpg`;

const readStoredDraft = async page => {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return (
    origins[0].indexedDB
      .flatMap(database => database.stores)
      .flatMap(store => store.records)
      .find(record => record.key === 'draft:0')?.value ?? ''
  );
};

const pressTab = (page, name) => page.getByRole('tab', { name }).click();

test('a pest with a photo and a product is built from nothing, and previewed after a restart', async ({
  page,
  emptyDeployment,
}) => {
  await page.goto(emptyDeployment.url);
  await unlockEditor(page);
  await pressButton(page, 'Add crop');
  await getTextBox(page, 'Name').fill('Peach');
  await pressButton(page, 'Save');
  await pressButton(page, /^Peach/);

  await pressButton(page, 'Add insect');
  await getTextBox(page, 'Name').fill('Japanese beetle');
  await getTextBox(page, 'Scientific name').fill('Popillia japonica');
  await pressButton(page, 'Check');
  await expect(page.getByText('GBIF key 4425774')).toBeVisible();
  await chooseFiles(page, 'Add image', PHOTO_PATH);
  await pressButton(page, 'Edit photo 1');
  await getTextBox(page, 'Caption').pressSequentially('Adult');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');

  await pressButton(page, /^Japanese beetle/);
  await pressTab(page, 'Products');
  await pressButton(page, 'Add product');
  await getTextBox(page, 'Name').fill('Carbaryl 4L');
  await getTextBox(page, 'Pre-harvest interval, PHI (days)').fill('3');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, 'REI: See label')).toBeVisible();
  await expect.poll(() => readStoredDraft(page)).toContain('Carbaryl 4L');

  await page.reload();
  await pressButton(page, 'Settings');
  await pressButton(page, /^Editor/);
  await pressButton(page, 'Preview as a grower');
  await pressButton(page, /^Peach/);
  await pressButton(page, 'Trade Names');
  await expect(getVisibleText(page, 'Carbaryl 4L')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, /^Summary/);
  await pressTab(page, 'Gallery');
  const photo = page
    .getByRole('button', { name: 'Photo 1 of 1, Adult' })
    .locator('img');
  await expect
    .poll(() => photo.evaluate(image => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a publish blocker opens its form with the field focused', async ({
  page,
  sharedDeployment,
}) => {
  await page.goto(sharedDeployment.url);
  await unlockEditor(page);
  await pressButton(page, /^Peach/);
  await pressButton(page, 'Add insect');
  await getTextBox(page, 'Name').fill('Green June beetle');
  await pressButton(page, 'Save');
  await pressButton(page, 'Publish');
  await pressButton(page, /Green June beetle.*Overview/i);

  await expect(getTextBox(page, 'Overview')).toBeFocused();
});

test('deleting a crop from its form returns to the catalog', async ({
  page,
  sharedDeployment,
}) => {
  await page.goto(sharedDeployment.url);
  await unlockEditor(page);
  await pressButton(page, /^Pear/);
  await pressButton(page, 'Edit crop');
  await getTextBox(page, 'Name').fill('Asian pear');
  await pressButton(page, 'Delete');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByRole('heading', { name: 'Catalog' })).toBeVisible();
  await expect(page.getByRole('button', { name: /pear/i })).toHaveCount(0);
});
