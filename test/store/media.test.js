import { waitFor } from '@testing-library/react-native';
import { getCropMediaFiles } from '../../src/domain/mediaFiles';
import { selectPublishedCatalog, syncBundle } from '../../src/store/bundle';
import {
  cancelCropDownload,
  downloadCropMedia,
  refillOfflineCrops,
  removeCropMedia,
  selectCropDownloadStatus,
} from '../../src/store/media';
import { flushStorage } from '../../src/store/persistence';
import { createFileResponse, installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { createBundle } from '../fixtures/bundle';
import { launchStore, storeBundle } from '../support/store';

const THUMBNAIL = { key: 'brown-rot-1.jpg', size: 'thumbnail' };

let api;
let device;
let store;

const listCachedNames = async () =>
  (await device.fileSystem.listFiles('/cache/media'))
    .map(file => file.name)
    .sort();

const isCropComplete = ({ getState, services }) =>
  getCropMediaFiles(selectPublishedCatalog(getState()), 'peach').every(
    services.mediaCache.hasFile,
  );

const getMediaRequests = () =>
  api.requests.filter(request => request.startsWith('GET /media'));

const installUpdate = async overrides => {
  api.publishBundle(createBundle({ version: 2, ...overrides }));
  await store.dispatch(syncBundle());
};

beforeEach(async () => {
  device = createFakeDevice();
  api = installFakeApi(device);
  await storeBundle(device, createBundle());
  store = await launchStore(device);
});

test("downloads both sizes of a crop's images and its audio", async () => {
  await store.dispatch(downloadCropMedia('peach'));
  expect(await listCachedNames()).toEqual([
    'display-brown-rot-1.jpg',
    'original-brown-rot.mp3',
    'thumbnail-brown-rot-1.jpg',
  ]);
});

test('two views of one image share a download', async () => {
  const { fetchFile } = store.services.mediaCache;
  await Promise.all([fetchFile(THUMBNAIL), fetchFile(THUMBNAIL)]);
  expect(getMediaRequests()).toHaveLength(1);
});

test.each([
  [
    'a truncated file',
    () => new Response('half', { headers: { 'Content-Length': '8' } }),
  ],
  [
    "a captive portal's page",
    () => createFileResponse('<p>Sign in</p>', 'text/html'),
  ],
  [
    'an error reply',
    () => Response.json({ code: 'not_found' }, { status: 404 }),
  ],
])('caches nothing from %s', async (_, createResponse) => {
  api.routes['GET /media'] = createResponse;
  await store.dispatch(downloadCropMedia('peach'));
  expect(await listCachedNames()).toEqual([]);
});

test('a download that misses one file is reported as failed', async () => {
  api.routes['GET /media/brown-rot.mp3'] = () =>
    new Response(null, { status: 500 });
  await store.dispatch(downloadCropMedia('peach'));
  expect(selectCropDownloadStatus(store.getState(), 'peach')).toBe('failed');
});

test('a download onto full storage is reported as failed', async () => {
  jest
    .spyOn(device.fileSystem, 'download')
    .mockRejectedValue(new Error('ENOSPC'));
  await store.dispatch(downloadCropMedia('peach'));
  expect(selectCropDownloadStatus(store.getState(), 'peach')).toBe('failed');
});

test('a canceled download fetches no more files', async () => {
  const download = store.dispatch(downloadCropMedia('peach'));
  store.dispatch(cancelCropDownload('peach'));
  await download;
  expect(getMediaRequests()).toEqual([]);
});

test('a resumed download fetches only the missing files', async () => {
  await store.services.mediaCache.fetchFile(THUMBNAIL);
  await store.dispatch(downloadCropMedia('peach'));
  expect(getMediaRequests()).toHaveLength(3);
});

describe.each(['download', 'getFileSize', 'moveFile'])(
  'after a kill at %s',
  step => {
    const killDownloadAndRelaunch = async () => {
      const killed = new Promise(resolve => {
        jest.spyOn(device.fileSystem, step).mockImplementation(() => {
          resolve();
          return new Promise(() => {});
        });
      });
      jest.useFakeTimers({
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      });
      store.dispatch(downloadCropMedia('peach'));
      await store.dispatch(flushStorage('preferences'));
      await killed;
      jest.useRealTimers();
      device = createFakeDevice({
        storage: device.storage,
        blobs: new Map(device.blobs),
      });
      return launchStore(device);
    };

    test('no partial file stays in the cache', async () => {
      await (await killDownloadAndRelaunch()).services.mediaCache.reconcile();
      expect(await listCachedNames()).toEqual([]);
    });

    test('the next launch completes the crop', async () => {
      const relaunched = await killDownloadAndRelaunch();
      await relaunched.dispatch(refillOfflineCrops());
      expect(isCropComplete(relaunched)).toBe(true);
    });
  },
);

describe('with a downloaded crop', () => {
  beforeEach(async () => {
    await store.dispatch(downloadCropMedia('peach'));
    api.requests.length = 0;
  });

  test('a purge makes it incomplete', async () => {
    device.blobs.clear();
    await store.services.mediaCache.reconcile();
    expect(isCropComplete(store)).toBe(false);
  });

  test('a purge is refilled', async () => {
    device.blobs.clear();
    await store.dispatch(refillOfflineCrops());
    expect(await listCachedNames()).toHaveLength(3);
  });

  test('a text edit downloads no media again', async () => {
    await installUpdate({ releaseNotes: 'Text only' });
    await store.dispatch(refillOfflineCrops());
    expect(getMediaRequests()).toEqual([]);
  });

  test('an update replaces a removed image with the added one', async () => {
    await installUpdate({
      galleryImages: [
        { id: 'new', pestId: 'brown-rot', key: 'new.jpg', position: 1 },
      ],
    });
    await waitFor(async () =>
      expect(await listCachedNames()).toEqual([
        'display-new.jpg',
        'original-brown-rot.mp3',
        'thumbnail-new.jpg',
      ]),
    );
  });

  test('removed media is not refilled', async () => {
    await store.dispatch(removeCropMedia('peach'));
    await store.dispatch(refillOfflineCrops());
    expect(await listCachedNames()).toEqual([]);
  });
});

describe.each(['constructor', '__proto__'])('the crop id "%s"', cropId => {
  test('starts with no download status', () => {
    expect(selectCropDownloadStatus(store.getState(), cropId)).toBeNull();
  });

  test('keeps its download status', () => {
    store.dispatch(cancelCropDownload(cropId));
    expect(selectCropDownloadStatus(store.getState(), cropId)).toBe('paused');
  });
});
