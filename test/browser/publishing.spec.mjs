import path from 'node:path';
import { SAMPLE_CATALOG_DIRECTORY } from '../../dev/paths.mjs';
import { chooseFiles, getTextBox, unlockEditor } from './support/editing.mjs';
import { expect, test as baseTest } from './support/fixtures.mjs';
import { getVisibleText, openCrop, pressButton } from './support/page.mjs';
import { fetchLatestBundle } from './support/publishing.mjs';

const PHI_LABEL = 'Pre-harvest interval, PHI (days)';
const PHOTO_PATH = path.join(SAMPLE_CATALOG_DIRECTORY, 'media/crop-peach.jpg');

const test = baseTest.extend({
  /** A second device, with its own storage. */
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

const openEditor = async (page, { url }) => {
  await page.goto(url);
  await unlockEditor(page);
};

const openCurculio = async page => {
  await pressButton(page, /^Peach/);
  await pressButton(page, /^Plum curculio/);
  await page.getByRole('tab', { name: 'Products' }).click();
};

const editProduct = async (page, productName, label, value) => {
  await pressButton(page, new RegExp(`^${productName}`));
  await getTextBox(page, label).fill(value);
  await pressButton(page, 'Save');
};

const publishVersion = async (page, version) => {
  await pressButton(page, `Publish version ${version}`);
  await expect(page.getByText(`Version ${version} is published`)).toBeVisible();
};

const findProduct = (bundle, name) =>
  bundle.tradeProducts.find(
    product => product.name === name && product.cropId === 'peach',
  );

test('acceptance check 2: an editor publishes the first crop, and a reader sees it', async ({
  page,
  otherPage: reader,
  emptyDeployment,
}) => {
  await reader.goto(emptyDeployment.url);
  await expect(reader.getByText('No content yet')).toBeVisible();
  await reader.goto('about:blank');

  await openEditor(page, emptyDeployment);
  await pressButton(page, 'Add crop');
  await getTextBox(page, 'Name').fill('Peach');
  await pressButton(page, 'Save');
  await pressButton(page, /^Peach/);
  await pressButton(page, 'Add insect');
  await getTextBox(page, 'Name').fill('Plum curculio');
  await getTextBox(page, 'Overview').fill('A weevil that scars young fruit.');
  await pressButton(page, 'Save');
  await pressButton(page, 'Publish');
  await publishVersion(page, 1);

  await reader.goto(emptyDeployment.url);
  await openCrop(reader, 'Peach');
  await expect(
    reader.getByRole('radio', { name: 'Plum curculio' }),
  ).toBeVisible();
});

test("two editors publish overlapping changes, and neither reverts the other's PHI", async ({
  page,
  otherPage: colleague,
  deployment,
}) => {
  for (const editor of [page, colleague]) {
    await openEditor(editor, deployment);
    await openCurculio(editor);
  }
  await editProduct(page, 'Phosmet 70 W', PHI_LABEL, '7');
  await editProduct(page, 'Carbaryl 4L', 'EPA registration number', '1-23');
  await editProduct(colleague, 'Phosmet 70 W', PHI_LABEL, '21');
  await editProduct(colleague, 'Carbaryl 4L', PHI_LABEL, '5');

  // This form is open, with the old PHI in it, when the colleague publishes.
  await editProduct(colleague, 'Spinetoram 25 WG', PHI_LABEL, '10');
  await pressButton(page, /^Spinetoram 25 WG/);
  await getTextBox(page, 'EPA registration number').fill('4-56');
  await pressButton(colleague, 'Publish');
  await publishVersion(colleague, 2);
  await page.getByText('Growers have version 2').waitFor({ state: 'attached' });
  await pressButton(page, 'Save');

  await pressButton(page, 'Publish');
  await expect(getVisibleText(page, '1 conflict to settle')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Publish version 3' }),
  ).toBeDisabled();
  await pressButton(page, 'Keep theirs');
  await publishVersion(page, 3);

  const bundle = await fetchLatestBundle(deployment);
  expect(
    ['Phosmet 70 W', 'Carbaryl 4L', 'Spinetoram 25 WG'].map(name =>
      findProduct(bundle, name),
    ),
  ).toMatchObject([
    { phiDays: 21 },
    { phiDays: 5, epaNumber: '1-23' },
    { phiDays: 10, epaNumber: '4-56' },
  ]);
});

test('a retry after a lost publish reply neither duplicates nor loses anything', async ({
  page,
  deployment,
}) => {
  // With no socket, the app cannot learn of its own version before the retry.
  await page.routeWebSocket('**/updates', () => {});
  await page.route(
    '**/publish',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await openEditor(page, deployment);
  await openCurculio(page);
  await editProduct(page, 'Phosmet 70 W', PHI_LABEL, '21');
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish version 2');
  await expect(page.getByText('Your draft is kept')).toBeVisible();
  await publishVersion(page, 2);

  const bundle = await fetchLatestBundle(deployment);
  expect(bundle.version).toBe(2);
  expect(findProduct(bundle, 'Phosmet 70 W').phiDays).toBe(21);
});

test('a draft and its photo are saved on one device and published from another', async ({
  page,
  otherPage,
  emptyDeployment,
}) => {
  await openEditor(page, emptyDeployment);
  await pressButton(page, 'Add crop');
  await getTextBox(page, 'Name').fill('Peach');
  await chooseFiles(page, 'Add image', PHOTO_PATH);
  await page.getByRole('img', { name: 'Crop image' }).waitFor();
  await pressButton(page, 'Save');
  await pressButton(page, /^Server drafts/);
  await pressButton(page, 'Save to the server');
  await expect(page.getByText('Draft saved to the server')).toBeVisible();

  await openEditor(otherPage, emptyDeployment);
  await pressButton(otherPage, /^Server drafts/);
  await pressButton(otherPage, 'Open on this device');
  await publishVersion(otherPage, 1);

  const { crops } = await fetchLatestBundle(emptyDeployment);
  const image = await fetch(
    `${emptyDeployment.apiUrl}/media/${crops[0].imageKey}`,
  );
  expect(image.headers.get('Content-Type')).toBe('image/jpeg');
});
