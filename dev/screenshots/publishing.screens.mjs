import { pressButton } from '../../test/browser/support/page.mjs';
import { DEV_PASSPHRASE } from '../apiServer.mjs';
import { test as baseTest } from './fixtures.mjs';

const RELEASE_NOTES = 'Spring label updates. Check your stone fruit intervals.';

const replaceRow = (rows, row, fields) =>
  rows.map(other => (other === row ? { ...row, ...fields } : other));

const findProducts = bundle =>
  bundle.tradeProducts.filter(({ phiDays }) => phiDays >= 7);

/** Returns `bundle` with one change of each common kind. */
const reviseBundle = (bundle, getPhiDays) => {
  const [first, second, removed] = findProducts(bundle);
  const [content] = bundle.pestContents;
  const isKept = row => (row.productId ?? row.id) !== removed.id;
  const products = replaceRow(bundle.tradeProducts, first, {
    phiDays: getPhiDays(first.phiDays),
  });
  return {
    ...bundle,
    releaseNotes: RELEASE_NOTES,
    pestContents: replaceRow(bundle.pestContents, content, {
      overview: `Scout weekly. ${content.overview}`,
    }),
    tradeProducts: replaceRow(products, second, {
      beeToxicity: 'high',
      restrictedUse: true,
    }).filter(isKept),
    productIngredients: bundle.productIngredients.filter(isKept),
    productTargets: bundle.productTargets.filter(isKept),
  };
};

/** Returns changes over `bundle` that clash with `reviseBundle` in each way. */
const createClashingChanges = bundle => {
  const [first, second, removed] = findProducts(bundle);
  const pest = {
    id: 'new-pest',
    cropId: bundle.crops[0].id,
    kind: 'insect',
    name: 'Western flower thrips and other flower-feeding thrips',
    sortOrder: 99,
  };
  const change = (before, fields) => ({
    table: 'tradeProducts',
    key: before.id,
    before,
    after: fields && { ...before, ...fields },
  });
  return {
    pests: [{ table: 'pests', key: pest.id, before: null, after: pest }],
    tradeProducts: [
      change(first, { phiDays: 4 }),
      change(second, null),
      change(removed, { reiHours: 72 }),
    ],
  };
};

const test = baseTest.extend({
  /** `open` shows the passphrase screen, and `submit` answers it or the sheet. */
  passphrase: ({ page, t }, provide) =>
    provide({
      open: async () => {
        await pressButton(page, t('reader:settings.title'));
        await pressButton(page, t('reader:settings.editor.subtitle'));
      },
      submit: async (text = DEV_PASSPHRASE) => {
        const label = t('editor:session.passphrase');
        await page.getByLabel(label, { exact: true }).fill(text);
        await page.keyboard.press('Enter');
      },
    }),
});

test('passphrase and empty lists', async ({
  page,
  context,
  t,
  emptyDeployment,
  openApp,
  capture,
  passphrase,
}) => {
  await openApp(emptyDeployment);
  await passphrase.open();
  await capture('unlock');
  await passphrase.submit('not the passphrase');
  await page.getByText(t('editor:session.wrong')).waitFor();
  await capture('unlock-wrong');
  await context.setOffline(true);
  await capture('unlock-offline');
  await context.setOffline(false);
  await passphrase.submit();
  await pressButton(page, t('editor:home.publish'));
  await capture('publish-empty');

  await page.reload();
  await passphrase.open();
  await pressButton(page, t('editor:home.hints.serverDrafts'));
  await capture('passphrase-sheet');
  await passphrase.submit();
  await page.getByText(t('editor:drafts.emptyTitle')).waitFor();
  await capture('server-drafts-empty');
});

test('history and publishing', async ({
  page,
  context,
  t,
  deployment,
  catalogBundle,
  openApp,
  capture,
  passphrase,
}) => {
  await openApp(deployment);
  await page.getByTestId('crop-card').first().waitFor();
  await deployment.publishBundle(reviseBundle(catalogBundle, days => days + 7));
  await page.getByText(t('reader:whatChanged.title')).waitFor();
  await capture('what-changed-card');
  await pressButton(page, t('reader:whatChanged.title'));
  await capture('what-changed');
  await pressButton(page, t('reader:whatChanged.done'));

  await passphrase.open();
  await passphrase.submit();
  await pressButton(page, t('editor:home.hints.history'));
  await page.getByText(t('editor:history.noNote')).waitFor();
  await capture('history');
  await pressButton(page, t('editor:history.restore', { version: 1 }));
  const publishLabel = t('editor:publish.action', { version: 3 });
  await page.getByText(publishLabel).waitFor();
  await capture('publish');

  await context.setOffline(true);
  await pressButton(page, publishLabel);
  await capture('publish-offline');
  await context.setOffline(false);

  const heldRoute = new Promise(resolve => page.route('**/publish', resolve));
  await pressButton(page, publishLabel);
  const route = await heldRoute;
  await capture('publish-uploading');
  await route.continue();
  await page.getByText(t('editor:publish.success.message')).waitFor();
  await capture('publish-success');
});

test('server drafts and conflicts', async ({
  page,
  t,
  deployment,
  catalogBundle,
  openApp,
  capture,
  passphrase,
}) => {
  await deployment.publishBundle(reviseBundle(catalogBundle, days => days + 7));
  const draft = { changesByTable: createClashingChanges(catalogBundle) };
  await page.request.put(`${deployment.apiUrl}/drafts/spring`, {
    headers: { 'X-Editor-Passphrase': DEV_PASSPHRASE },
    data: {
      name: 'Spring review with the entomology group',
      content: { formatVersion: 1, draft },
      mediaKeys: [],
      baseRevision: 0,
    },
    failOnStatusCode: true,
  });

  await openApp(deployment);
  await passphrase.open();
  await passphrase.submit();
  await pressButton(page, t('editor:home.hints.serverDrafts'));
  await pressButton(page, t('editor:drafts.open'));
  await page.getByText(t('editor:publish.nextVersion')).waitFor();
  await capture('publish-conflicts');
  await page
    .getByText(t('editor:publish.conflict.editOfDeleted.keepOwn'))
    .scrollIntoViewIfNeeded();
  await capture('publish-conflicts-deleted');
  await page
    .getByText(t('editor:changes.added.insect'))
    .scrollIntoViewIfNeeded();
  await capture('publish-blockers');

  await pressButton(page, t('actions.back'));
  await capture('server-drafts');
  await pressButton(page, t('editor:drafts.open'));
  await capture('draft-replacement');
});
