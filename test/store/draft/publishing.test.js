import { getDraftMediaPath } from '../../../src/services/draftMedia';
import { selectPublishedCatalog, syncBundle } from '../../../src/store/bundle';
import {
  applyDraftEdits,
  selectDraft,
  selectDraftBundle,
  selectDraftChangeCount,
  setReleaseNotes,
} from '../../../src/store/draft';
import { publishDraft } from '../../../src/store/draft/publishing';
import { createErrorResponse, dropNextReply } from '../../fakes/editorApi';
import { createBundle } from '../../fixtures/bundle';
import { createImageEdit } from '../../fixtures/draftActions';
import {
  editProduct,
  getDraftProduct,
  launchEditorStore,
  publishProductEdit,
} from '../../support/editorStore';
import { launchStore } from '../../support/store';

let api, device, headers, server, store;

beforeEach(async () => {
  ({ api, device, headers, server, store } = await launchEditorStore());
  editProduct(store, { phiDays: 7 });
});

const publish = options =>
  store.dispatch(
    publishDraft(headers, {
      reviewedBundle: selectDraftBundle(store.getState()),
      onProgress: jest.fn(),
      ...options,
    }),
  );

const getChangeCount = () => selectDraftChangeCount(store.getState());
const getUploads = () => api.requests.filter(line => line.startsWith('PUT'));

const addImages = async (...ids) => {
  const { fileSystem } = device;
  for (const id of ids) {
    await fileSystem.writeText(getDraftMediaPath(fileSystem, `${id}.jpg`), id);
  }
  store.dispatch(
    applyDraftEdits(
      ids.map((id, index) => createImageEdit(id, 'curculio', index + 1)),
    ),
  );
};

test('publishes the draft with its note, and empties it', async () => {
  store.dispatch(setReleaseNotes(' Spring labels '));
  await expect(publish()).resolves.toBe(2);
  expect(server.getLatestBundle().releaseNotes).toBe('Spring labels');
  expect(
    selectPublishedCatalog(store.getState()).getProduct('phosmet-w').phiDays,
  ).toBe(7);
  expect(getChangeCount()).toBe(0);
});

test("does not repeat the previous version's note", async () => {
  publishProductEdit(server, { name: 'New' }, 'An earlier note');
  await store.dispatch(syncBundle());
  await publish();
  expect(server.getLatestBundle().releaseNotes).toBeUndefined();
});

test('uploads only the media that the server lacks', async () => {
  await addImages('known', 'unknown');
  server.mediaKeys.add('known.jpg');
  await publish();
  expect(getUploads()).toEqual(['PUT /media/unknown.jpg']);
});

test('a retry after a dropped upload resumes', async () => {
  await addImages('first', 'second');
  dropNextReply(api, 'PUT /media');
  await expect(publish()).rejects.toMatchObject({ kind: 'network' });
  await publish();
  expect(getUploads()).toEqual([
    'PUT /media/first.jpg',
    'PUT /media/second.jpg',
  ]);
});

test('a refused file is named, and nothing is published', async () => {
  await addImages('broken');
  api.routes['PUT /media'] = () =>
    createErrorResponse(422, 'invalid_media', {
      issues: [{ code: 'corrupt_media' }],
    });
  await expect(publish()).rejects.toMatchObject({
    mediaKey: 'broken.jpg',
    code: 'corrupt_media',
  });
  expect(server.bundles).toHaveLength(1);
});

test('a canceled publish sends no bundle', async () => {
  await expect(publish({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    kind: 'canceled',
  });
  expect(server.bundles).toHaveLength(1);
});

test("a captive portal's page is not a successful publish", async () => {
  api.routes['POST /publish'] = () => new Response('<html>Sign in</html>');
  await expect(publish()).rejects.toMatchObject({ kind: 'response' });
  expect(getChangeCount()).toBe(1);
});

test('a newer version is merged and left for review, not overwritten', async () => {
  publishProductEdit(server, { name: 'New' });
  await expect(publish()).resolves.toBeNull();
  expect(server.bundles).toHaveLength(2);
  expect(getDraftProduct(store)).toMatchObject({ name: 'New', phiDays: 7 });
});

test("a 409 turns a colleague's PHI into a conflict", async () => {
  api.routes['POST /media/missing'] = () => {
    publishProductEdit(server, { phiDays: 21 });
    return Response.json({ keys: [] });
  };
  await expect(publish()).resolves.toBeNull();
  expect(selectDraft(store.getState()).conflicts).toHaveLength(1);
  expect(getDraftProduct(store).phiDays).toBe(21);
});

test("follows the server's version after it is restored from a backup", async () => {
  publishProductEdit(server, { name: 'New' });
  await store.dispatch(syncBundle());
  server.bundles.pop();
  api.publishBundle(createBundle());
  await expect(publish()).resolves.toBe(2);
});

describe('after a lost reply', () => {
  beforeEach(async () => {
    dropNextReply(api, 'POST /publish');
    await expect(publish()).rejects.toMatchObject({ kind: 'network' });
  });

  test('a retry publishes no second version', async () => {
    await publish();
    expect(server.bundles).toHaveLength(2);
    expect(getChangeCount()).toBe(0);
  });

  test("a colleague's later PHI is not reverted, even after a restart", async () => {
    publishProductEdit(server, { phiDays: 14 });
    store = await launchStore(device);
    await store.dispatch(syncBundle());
    expect(getDraftProduct(store).phiDays).toBe(14);
    expect(getChangeCount()).toBe(0);
  });
});

test('a request that never arrived leaves its edits through later versions', async () => {
  delete api.routes['POST /publish'];
  await expect(publish()).rejects.toMatchObject({ kind: 'network' });
  publishProductEdit(server, { name: 'New' });
  publishProductEdit(server, { organic: true });
  await store.dispatch(syncBundle());
  expect(getDraftProduct(store)).toMatchObject({ phiDays: 7, organic: true });
});
