import { selectDraft } from '../../../src/store/draft';
import {
  DraftFormatError,
  openServerDraft,
  restoreVersion,
  saveServerDraft,
} from '../../../src/store/draft/replacing';
import { createManifest } from '../../fakes/api';
import { createFakeDevice } from '../../fakes/device';
import { dropNextReply } from '../../fakes/editorApi';
import {
  editProduct,
  getDraftProduct,
  launchEditorStore,
  publishProductEdit,
} from '../../support/editorStore';
import { launchStore } from '../../support/store';

let api, headers, server, store;

beforeEach(async () => {
  ({ api, headers, server, store } = await launchEditorStore());
  editProduct(store, { phiDays: 7 });
});

const save = ({ dispatch }, asNewCopy) =>
  dispatch(
    saveServerDraft(headers, {
      name: 'Spring',
      asNewCopy,
      onProgress: jest.fn(),
    }),
  );

const openOnNewDevice = async () => {
  const otherStore = await launchStore(createFakeDevice());
  const [id] = server.drafts.keys();
  await otherStore.dispatch(openServerDraft(headers, id));
  return otherStore;
};

test('a saved draft opens on another device, over the latest version', async () => {
  await save(store);
  publishProductEdit(server, { name: 'New' });
  expect(getDraftProduct(await openOnNewDevice())).toMatchObject({
    name: 'New',
    phiDays: 7,
  });
});

test('a stale save is refused, and can be kept as a new copy', async () => {
  await save(store);
  await save(await openOnNewDevice());
  await expect(save(store)).rejects.toMatchObject({ status: 409 });
  await save(store, true);
  expect([...server.drafts.values()]).toMatchObject([
    { revision: 2 },
    { revision: 1 },
  ]);
});

test('a save whose reply was lost keeps its id for the retry', async () => {
  dropNextReply(api, 'PUT /drafts');
  await expect(save(store)).rejects.toMatchObject({ kind: 'network' });
  expect([...server.drafts.keys()]).toEqual([
    selectDraft(store.getState()).serverCopy.id,
  ]);
});

test('a draft of a later format does not replace this one', async () => {
  server.drafts.set('later', { content: { formatVersion: 99 } });
  await expect(
    store.dispatch(openServerDraft(headers, 'later')),
  ).rejects.toThrow(DraftFormatError);
  expect(getDraftProduct(store).phiDays).toBe(7);
});

test('a restored version becomes a draft over the latest one', async () => {
  publishProductEdit(server, { phiDays: 21 });
  await store.dispatch(restoreVersion(createManifest(server.bundles[0])));
  expect(selectDraft(store.getState()).changesByTable).toMatchObject({
    tradeProducts: [{ before: { phiDays: 21 }, after: { phiDays: 14 } }],
  });
});

test('a restore that the editor has left does not replace the draft', async () => {
  const controller = new AbortController();
  const getManifest = api.routes['GET /manifest'];
  api.routes['GET /manifest'] = () => {
    controller.abort();
    return getManifest();
  };
  await expect(
    store.dispatch(
      restoreVersion(createManifest(server.bundles[0]), controller),
    ),
  ).rejects.toMatchObject({ kind: 'canceled' });
  expect(getDraftProduct(store).phiDays).toBe(7);
});
