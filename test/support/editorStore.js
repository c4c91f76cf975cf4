import { applyEdits } from '../../src/domain/diff/edits';
import {
  applyDraftEdits,
  selectDraftBundle,
  selectDraftCatalog,
} from '../../src/store/draft';
import { installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { installEditorRoutes } from '../fakes/editorApi';
import { createBundle } from '../fixtures/bundle';
import { patchProduct } from '../fixtures/draftActions';
import { launchStore, storeBundle } from './store';

const PRODUCT_ID = 'phosmet-w';

/** Returns a device that has the fixture bundle, and a server that has published it. */
export const createEditorSetup = async () => {
  const device = createFakeDevice();
  const api = installFakeApi(device);
  const server = installEditorRoutes(api, createBundle());
  await storeBundle(device, createBundle());
  const headers = { Authorization: `Bearer ${server.token}` };
  return { api, device, headers, server };
};

export const launchEditorStore = async () => {
  const setup = await createEditorSetup();
  return { ...setup, store: await launchStore(setup.device) };
};

// These three act on one product, whose published PHI is 14 days.

export const editProduct = (store, fields) =>
  store.dispatch(
    applyDraftEdits([
      patchProduct(selectDraftBundle(store.getState()), PRODUCT_ID, fields),
    ]),
  );

export const getDraftProduct = store =>
  selectDraftCatalog(store.getState()).getProduct(PRODUCT_ID);

export const publishProductEdit = (server, fields, releaseNotes) => {
  const bundle = { ...server.getLatestBundle(), releaseNotes };
  server.publishBundle(
    applyEdits(bundle, [patchProduct(bundle, PRODUCT_ID, fields)]),
  );
};
