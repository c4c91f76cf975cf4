import { selectPublishedBundle, syncBundle } from '../../src/store/bundle';
import {
  flushStorage,
  retryStorage,
  selectStorageStatus,
} from '../../src/store/persistence';
import { cropOpened, selectLastCropId } from '../../src/store/preferences';
import { installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { createFakeStorage } from '../fakes/storage';
import { createBundle } from '../fixtures/bundle';
import storedRows from '../fixtures/stored/bundle-1.json';
import { launchStore, storeBundle } from '../support/store';

const MEGABYTE = 1024 * 1024;

const createDeviceWithContent = async () => {
  const device = createFakeDevice();
  await storeBundle(device, createBundle());
  const store = await launchStore(device);
  store.dispatch(cropOpened('peach'));
  await store.dispatch(flushStorage('preferences'));
  device.storage.setMany.mockClear();
  return device;
};

const launchWithFailingReads = async device => {
  const getMany = device.storage.getMany.getMockImplementation();
  device.storage.getMany.mockRejectedValue(new Error('Database is locked'));
  const store = await launchStore(device);
  device.storage.getMany.mockImplementation(getMany);
  return store;
};

const readNotesAfterRestart = async device =>
  selectPublishedBundle((await launchStore(device)).getState()).releaseNotes;

test('a 16 MB bundle survives a restart where no row above 2 MB can be read', async () => {
  const device = createFakeDevice();
  const releaseNotes = '≥'.repeat((16 * MEGABYTE - 1) / 3);
  installFakeApi(device).publishBundle(createBundle({ releaseNotes }));
  await (await launchStore(device)).dispatch(syncBundle());
  expect((await readNotesAfterRestart(device)) === releaseNotes).toBe(true);
});

test.each(['', 'x'])(
  'a chunk boundary splits no emoji (prefix "%s")',
  async prefix => {
    const device = createFakeDevice();
    const releaseNotes = prefix + '🍑'.repeat(300_000);
    await storeBundle(device, createBundle({ releaseNotes }));
    expect((await readNotesAfterRestart(device)) === releaseNotes).toBe(true);
  },
);

test('a shorter bundle frees the chunks of a longer one', async () => {
  const device = createFakeDevice();
  await storeBundle(
    device,
    createBundle({ releaseNotes: 'x'.repeat(MEGABYTE) }),
  );
  installFakeApi(device).publishBundle(createBundle({ version: 2 }));
  await (await launchStore(device)).dispatch(syncBundle());
  expect([...device.storage.rows.values()].join('').length).toBeLessThan(
    MEGABYTE / 10,
  );
});

test('a launch writes nothing', async () => {
  const device = await createDeviceWithContent();
  await (await launchStore(device)).dispatch(flushStorage('preferences'));
  expect(device.storage.setMany).not.toHaveBeenCalled();
});

test('a failed read erases nothing, even after a change', async () => {
  const device = await createDeviceWithContent();
  const store = await launchWithFailingReads(device);
  store.dispatch(cropOpened('apple'));
  await store.dispatch(flushStorage('preferences'));
  expect(device.storage.setMany).not.toHaveBeenCalled();
});

test('a retry after a failed read restores the stored state', async () => {
  const store = await launchWithFailingReads(await createDeviceWithContent());
  await store.dispatch(retryStorage('preferences'));
  expect(selectLastCropId(store.getState())).toBe('peach');
});

test('a read that takes a minute erases nothing', async () => {
  const device = await createDeviceWithContent();
  const getMany = device.storage.getMany.getMockImplementation();
  device.storage.getMany.mockImplementation(async keys => {
    await new Promise(resolve => setTimeout(resolve, 60_000));
    return getMany(keys);
  });
  jest.useFakeTimers();
  const launch = launchStore(device);
  await jest.advanceTimersByTimeAsync(180_000);
  jest.useRealTimers();
  expect(selectPublishedBundle((await launch).getState())).toEqual(
    createBundle(),
  );
});

test('state in a later format is not written over', async () => {
  const device = await createDeviceWithContent();
  const laterText = JSON.stringify({ formatVersion: 99, state: {} });
  device.storage.rows.set('preferences:0', laterText);
  const store = await launchStore(device);
  store.dispatch(cropOpened('apple'));
  await store.dispatch(flushStorage('preferences'));
  expect(device.storage.rows.get('preferences:0')).toBe(laterText);
});

describe('when storage is full', () => {
  const failOneWrite = async () => {
    const device = await createDeviceWithContent();
    const store = await launchStore(device);
    const setMany = device.storage.setMany.getMockImplementation();
    device.storage.setMany.mockRejectedValue(new Error('Disk full'));
    store.dispatch(cropOpened('apple'));
    await store.dispatch(flushStorage('preferences'));
    device.storage.setMany.mockImplementation(setMany);
    return { device, store };
  };

  test('the failure is reported', async () => {
    const { store } = await failOneWrite();
    expect(selectStorageStatus(store.getState(), 'preferences')).toBe(
      'writeFailed',
    );
  });

  test('a retry stores the change', async () => {
    const { device, store } = await failOneWrite();
    await store.dispatch(retryStorage('preferences'));
    expect(selectLastCropId((await launchStore(device)).getState())).toBe(
      'apple',
    );
  });
});

test('opens a device bundle stored in format 1', async () => {
  const storage = createFakeStorage(new Map(Object.entries(storedRows)));
  const store = await launchStore(createFakeDevice({ storage }));
  expect(selectPublishedBundle(store.getState())).toEqual(
    JSON.parse(storedRows['bundle:0']).state.content,
  );
});
