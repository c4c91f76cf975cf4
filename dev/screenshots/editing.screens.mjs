import {
  chooseFiles,
  getTextBox,
  unlockEditor,
} from '../../test/browser/support/editing.mjs';
import {
  getVisibleText,
  pressButton,
} from '../../test/browser/support/page.mjs';
import { SAMPLE_CATALOG_DIRECTORY } from '../paths.mjs';
import { test as screenshotTest } from './fixtures.mjs';

const FORM_BACKUP_WAIT_MS = 2000;
const SAMPLE_PHOTO_PATH = `${SAMPLE_CATALOG_DIRECTORY}/media/peach-japanese-beetle-1.jpg`;

const test = screenshotTest.extend({
  openEditor: ({ page, t, openApp }, provide) =>
    provide(async deployment => {
      await openApp(deployment);
      await unlockEditor(page, {
        settings: t('reader:settings.title'),
        passphrase: t('editor:session.passphrase'),
        unlock: t('editor:session.unlock'),
        title: t('editor:home.title'),
      });
    }),

  /** Presses the button or tab that the editor's text `key` names. */
  press: ({ page, t }, provide) =>
    provide((key, role = 'button') =>
      page
        .getByRole(role, { name: t(`editor:${key}`) })
        .first()
        .click(),
    ),

  scrollTo: ({ page, t }, provide) =>
    provide((key, values) =>
      getVisibleText(page, t(`editor:${key}`, values), { exact: true })
        .first()
        .evaluate(element => element.scrollIntoView({ block: 'center' })),
    ),
});

const openBrownRot = async (page, press) => {
  await pressButton(page, /^Peach/);
  await press('lists.disease.title', 'tab');
  await pressButton(page, /^Brown rot/i);
};

const openFirstMenu = (page, t) =>
  page
    .getByRole('button', { name: t('editor:lists.moreActions', { name: '' }) })
    .first()
    .click();

test('empty catalog', async ({
  page,
  t,
  emptyDeployment,
  openEditor,
  press,
  capture,
}) => {
  await openEditor(emptyDeployment);
  await capture('editor-home-empty');
  await press('lists.crops.add');
  await pressButton(page, t('actions.save'));
  await capture('editor-crop-form-invalid');
  await getTextBox(page, t('editor:fields.name')).fill(
    'Southern highbush and rabbiteye blueberry',
  );
  await pressButton(page, t('actions.back'));
  await capture('editor-discard');
  await pressButton(page, t('discard.cancel'));
  await pressButton(page, t('actions.save'));
  await pressButton(page, /^Southern/);
  await capture('editor-crop-empty');
  await press('lists.insect.add');
  await getTextBox(page, t('editor:fields.name')).fill('Japanese beetle');
  await getTextBox(page, t('editor:fields.scientificName')).fill(
    'Popilia japonica',
  );
  await press('forms.taxonomy.check');
  await capture('editor-pest-form-suggestion');
  await press('forms.taxonomy.useSuggestion');
  await capture('editor-pest-form-recognized');
  await chooseFiles(page, t('editor:media.addAudio'), {
    name: 'notes.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from('RIFF'),
  });
  await chooseFiles(page, t('editor:media.addImage'), SAMPLE_PHOTO_PATH);
  await capture('editor-pest-form-refused-file');
  await pressButton(page, t('editor:media.editImage', { number: 1 }));
  await capture('editor-photo');
  await pressButton(page, t('actions.done'));
  await pressButton(page, t('actions.save'));
  await capture('editor-crop-needs-overview');
});

test('interrupted form', async ({
  page,
  t,
  sharedDeployment,
  openEditor,
  press,
  capture,
}) => {
  await openEditor(sharedDeployment);
  await press('lists.crops.add');
  await getTextBox(page, t('editor:fields.name')).fill('Muscadine grape');
  await page.waitForTimeout(FORM_BACKUP_WAIT_MS);
  await page.reload();
  await pressButton(page, t('reader:settings.title'));
  await pressButton(page, /^Editor/);
  await capture('editor-home-interrupted-form');
  await press('forms.backup.resume');
  await capture('editor-crop-form-recovered');
});

test('lists', async ({
  page,
  t,
  sharedDeployment,
  openEditor,
  press,
  scrollTo,
  capture,
}) => {
  await openEditor(sharedDeployment);
  await capture('editor-home');
  await scrollTo('session.lock');
  await capture('editor-home-tools');
  await press('home.preview');
  await pressButton(page, /^Peach/);
  await capture('editor-preview');
  await press('home.previewBar.exit');
  await pressButton(page, /^Peach/);
  await capture('editor-crop');
  await press('lists.reorder');
  await capture('editor-reorder');
  await pressButton(page, t('actions.back'));
  await openBrownRot(page, press);
  await capture('editor-efficacy-grid');
  await press('lists.products.title', 'tab');
  await capture('editor-pest-products');
  await openFirstMenu(page, t);
  await capture('editor-row-menu');
  await pressButton(page, t('actions.close'));
  await press('lists.products.add');
  await capture('editor-add-product');
});

test('pest and product forms', async ({
  page,
  t,
  sharedDeployment,
  openEditor,
  press,
  scrollTo,
  capture,
}) => {
  await openEditor(sharedDeployment);
  await openBrownRot(page, press);
  await press('forms.pest.edit');
  await capture('editor-pest-form');
  await scrollTo('media.addImage');
  await capture('editor-pest-form-media');
  await pressButton(page, t('actions.delete'));
  await capture('editor-delete-pest');
  await pressButton(page, t('actions.cancel'));
  await pressButton(page, t('actions.back'));
  await press('lists.products.title', 'tab');
  await openFirstMenu(page, t);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('editor:lists.edit') })
    .click();
  await capture('editor-product-form');
  await getTextBox(page, t('editor:fields.phiDays')).fill('7-14');
  await pressButton(page, t('actions.save'));
  await scrollTo('fields.phiNote');
  await capture('editor-product-form-invalid');
  await scrollTo('fields.restrictedUse');
  await capture('editor-product-form-hazards');
});

test('ingredients and groups', async ({
  page,
  t,
  sharedDeployment,
  openEditor,
  press,
  scrollTo,
  capture,
}) => {
  await openEditor(sharedDeployment);
  await press('home.groups');
  await capture('editor-groups');
  await pressButton(page, t('actions.back'));
  await press('home.ingredients');
  await capture('editor-ingredients');
  await page.getByRole('searchbox').fill('captan');
  await pressButton(page, /^Captan/i);
  await pressButton(page, t('actions.delete'));
  await capture('editor-delete-blocked');
  await pressButton(page, t('actions.ok'));
  await getTextBox(page, t('editor:fields.groupCode')).fill('m04, 99');
  await capture('editor-ingredient-form');
  await scrollTo('forms.ingredient.ratePest');
  await capture('editor-ingredient-form-ratings');
  await pressButton(
    page,
    t('editor:forms.ingredient.createGroup', { group: 'FRAC 99' }),
  );
  await capture('editor-group-form');
});
