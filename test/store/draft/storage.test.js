import { selectPublishedBundle, syncBundle } from '../../../src/store/bundle';
import {
  selectChangeGroups,
  selectDraft,
  selectDraftBundle,
} from '../../../src/store/draft';
import { publishDraft } from '../../../src/store/draft/publishing';
import {
  flushStorage,
  retryStorage,
  selectStorageStatus,
} from '../../../src/store/persistence';
import { selectWhatChanged } from '../../../src/store/whatChanged';
import { createFakeStorage } from '../../fakes/storage';
import storedDraft from '../../fixtures/stored/draft-1.json';
import {
  editProduct,
  getDraftProduct,
  launchEditorStore,
  publishProductEdit,
} from '../../support/editorStore';
import { launchStore } from '../../support/store';

let device, headers, server, store;

beforeEach(async () => {
  ({ device, headers, server, store } = await launchEditorStore());
  editProduct(store, { phiDays: 7 });
  await store.dispatch(flushStorage('draft'));
});

/** Runs `action`, and returns a store relaunched from each state that storage had. */
const relaunchAfterEachWrite = async action => {
  const { rows, setMany } = device.storage;
  const writeRows = setMany.getMockImplementation();
  const snapshots = [new Map(rows)];
  setMany.mockImplementation(async entries => {
    await writeRows(entries);
    snapshots.push(new Map(rows));
  });
  await action();
  await store.dispatch(flushStorage('draft'));
  return Promise.all(
    snapshots.map(snapshot =>
      launchStore({ ...device, storage: createFakeStorage(snapshot) }),
    ),
  );
};

const getVersion = ({ getState }) => selectPublishedBundle(getState()).version;

test('a kill during a save leaves the old draft or the new one', async () => {
  const stores = await relaunchAfterEachWrite(() =>
    editProduct(store, { phiDays: 3, phiNote: 'x'.repeat(900_000) }),
  );
  expect(stores.map(item => getDraftProduct(item).phiDays)).toEqual([7, 3]);
});

test("a kill at any step of an update keeps the edit and the colleague's PHI", async () => {
  publishProductEdit(server, { phiDays: 21 });
  const stores = await relaunchAfterEachWrite(() =>
    store.dispatch(syncBundle()),
  );
  expect(
    stores.map(item => [
      getVersion(item),
      getDraftProduct(item).phiDays,
      selectDraft(item.getState()).conflicts[0]?.changes[0].after.phiDays,
      selectWhatChanged(item.getState())?.urgentCount,
    ]),
  ).toEqual([
    [1, 7, undefined, undefined],
    [1, 7, undefined, undefined],
    [2, 21, 7, 1],
    [2, 21, 7, 1],
    [2, 21, 7, 1],
  ]);
});

test('a kill at any step of a publish loses nothing and repeats nothing', async () => {
  const reviewedBundle = selectDraftBundle(store.getState());
  const stores = await relaunchAfterEachWrite(() =>
    store.dispatch(
      publishDraft(headers, { reviewedBundle, onProgress: jest.fn() }),
    ),
  );
  for (const relaunched of stores) {
    expect(getDraftProduct(relaunched).phiDays).toBe(7);
    await relaunched.dispatch(syncBundle());
    expect(selectChangeGroups(relaunched.getState())).toEqual([]);
  }
});

test('a failed read is never written over, and a retry opens the draft', async () => {
  const { getMany } = device.storage;
  const readRows = getMany.getMockImplementation();
  getMany.mockImplementation(keys =>
    keys.includes('draft') ? Promise.reject(new Error('I/O')) : readRows(keys),
  );
  store = await launchStore(device);
  publishProductEdit(server, { name: 'New' });
  await store.dispatch(syncBundle());
  expect(await store.dispatch(flushStorage('draft'))).toBe(false);

  getMany.mockImplementation(readRows);
  await store.dispatch(retryStorage('draft'));
  expect(getDraftProduct(store)).toMatchObject({ name: 'New', phiDays: 7 });
});

test('with full storage the edit stays in memory, and a retry stores it', async () => {
  const { setMany } = device.storage;
  const writeRows = setMany.getMockImplementation();
  setMany.mockRejectedValue(new Error('database or disk is full'));
  editProduct(store, { phiDays: 3 });
  await store.dispatch(flushStorage('draft'));
  expect(selectStorageStatus(store.getState(), 'draft')).toBe('writeFailed');

  setMany.mockImplementation(writeRows);
  await store.dispatch(retryStorage('draft'));
  expect(getDraftProduct(await launchStore(device)).phiDays).toBe(3);
});

test('a lost bundle costs neither the draft nor a wrong list of changes', async () => {
  publishProductEdit(server, { name: 'New' });
  await store.dispatch(syncBundle());
  await store.dispatch(flushStorage('draft'));
  device.storage.rows.delete('bundle:0');
  publishProductEdit(server, { organic: true });
  store = await launchStore(device);
  await store.dispatch(syncBundle());
  expect(getDraftProduct(store)).toMatchObject({ organic: true, phiDays: 7 });
  expect(selectWhatChanged(store.getState())).toBeNull();
});

test('an edit writes the draft alone', async () => {
  device.storage.setMany.mockClear();
  editProduct(store, { phiDays: 3 });
  await store.dispatch(flushStorage('draft'));
  expect(
    device.storage.setMany.mock.calls.flatMap(([rows]) => Object.keys(rows)),
  ).toEqual(['draft', 'draft:0']);
});

test('opens a draft stored in format 1', async () => {
  device.storage.rows.set('draft', JSON.stringify({ chunkCount: 1 }));
  device.storage.rows.set('draft:0', JSON.stringify(storedDraft));
  const state = (await launchStore(device)).getState();
  expect(selectChangeGroups(state).map(group => group.title[0])).toEqual([
    'Apples',
    'Mite',
    'Captan 4L',
  ]);
  expect(selectDraft(state)).toMatchObject({
    conflicts: [{ type: 'bothEdited', changes: [{ after: { phiDays: 7 } }] }],
    imports: [{ name: 'guide.csv' }],
    releaseNotes: 'Spring label updates',
  });
});
