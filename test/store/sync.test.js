import { fetchBundleText, fetchManifest } from '../../src/services/api/bundles';
import { createApiClient } from '../../src/services/api/client';
import {
  selectManifest,
  selectPublishedBundle,
  syncBundle,
} from '../../src/store/bundle';
import { createFakeDevice } from '../fakes/device';
import { createFakeStorage } from '../fakes/storage';
import { createBundle } from '../fixtures/bundle';
import { setUpStandInServer } from '../support/standInServer';
import { launchStore } from '../support/store';

const server = setUpStandInServer();

const getVersion = store => selectManifest(store.getState())?.version;

/** Returns a device that has synced version 1, with its running store. */
const syncFirstVersion = async () => {
  await server.configure({ bundle: createBundle() });
  const device = createFakeDevice();
  const store = await launchStore(device, server.url);
  await store.dispatch(syncBundle());
  return { device, store };
};

const publishSecondVersion = controls =>
  server.configure({ bundle: createBundle({ version: 2 }), ...controls });

test('reports an empty server', async () => {
  await server.configure({ bundle: null });
  const store = await launchStore(createFakeDevice(), server.url);
  expect(await store.dispatch(syncBundle())).toBe('empty');
});

test('downloads the first bundle with two requests', async () => {
  await syncFirstVersion();
  expect(await server.fetchRequests()).toHaveLength(2);
});

test('verifies a bundle with text outside ASCII', async () => {
  const { store } = await syncFirstVersion();
  await server.configure({
    bundle: createBundle({ version: 2, releaseNotes: 'Añejo 🍑 ≥ 3' }),
  });
  await store.dispatch(syncBundle());
  expect(selectPublishedBundle(store.getState()).releaseNotes).toBe(
    'Añejo 🍑 ≥ 3',
  );
});

test('a launch with nothing new is one request, answered 304', async () => {
  const { device } = await syncFirstVersion();
  await server.configure({});
  await (await launchStore(device, server.url)).dispatch(syncBundle());
  expect(await server.fetchRequests()).toEqual([
    { method: 'GET', path: '/manifest', status: 304 },
  ]);
});

test('an update is still active after a restart', async () => {
  const { device, store } = await syncFirstVersion();
  await publishSecondVersion();
  await store.dispatch(syncBundle());
  expect(getVersion(await launchStore(device))).toBe(2);
});

test.each([
  ['not_found', '/manifest'],
  ['not_found', '/bundle'],
  ['server_error', '/manifest'],
  ['server_error', '/bundle'],
  ['captive_portal', '/manifest'],
  ['captive_portal', '/bundle'],
  ['bad_checksum', undefined],
])('keeps the old bundle after %s on %s', async (fault, faultPath) => {
  const { store } = await syncFirstVersion();
  await publishSecondVersion({ fault, faultPath });
  expect([await store.dispatch(syncBundle()), getVersion(store)]).toEqual([
    'failed',
    1,
  ]);
});

test('keeps the old bundle when the manifest times out', async () => {
  const { store } = await syncFirstVersion();
  store.services.apiClient.defaults.timeout = 50;
  await publishSecondVersion({ fault: 'delay', delaySeconds: 5 });
  expect([await store.dispatch(syncBundle()), getVersion(store)]).toEqual([
    'failed',
    1,
  ]);
});

test('gives the manifest 10 seconds', () => {
  expect(createApiClient(server.url).defaults.timeout).toBe(10_000);
});

test('aborts a bundle whose body stalls', async () => {
  await publishSecondVersion({ fault: 'stalled_body', faultPath: '/bundle' });
  const services = { apiClient: createApiClient(server.url) };
  const { manifest } = await fetchManifest(services);
  await expect(
    fetchBundleText(services, manifest, { stallTimeoutMs: 100 }),
  ).rejects.toMatchObject({ kind: 'timeout' });
});

test('does not activate an update that full storage refuses', async () => {
  const { device, store } = await syncFirstVersion();
  device.storage.setMany.mockRejectedValue(new Error('Disk full'));
  await publishSecondVersion();
  expect([await store.dispatch(syncBundle()), getVersion(store)]).toEqual([
    'failed',
    1,
  ]);
});

test('two syncs at once download the bundle once', async () => {
  const { store } = await syncFirstVersion();
  await publishSecondVersion();
  await Promise.all([
    store.dispatch(syncBundle()),
    store.dispatch(syncBundle()),
  ]);
  const requests = await server.fetchRequests();
  expect(
    requests.filter(({ path }) => path.startsWith('/bundle')),
  ).toHaveLength(1);
});

test('a kill at any step of an update leaves one whole bundle', async () => {
  const { device, store } = await syncFirstVersion();
  const snapshots = [new Map(device.storage.rows)];
  const setMany = device.storage.setMany.getMockImplementation();
  device.storage.setMany.mockImplementation(async rows => {
    await setMany(rows);
    snapshots.push(new Map(device.storage.rows));
  });
  await publishSecondVersion();
  await store.dispatch(syncBundle());

  const versionPairs = new Set();
  for (const rows of snapshots) {
    const relaunched = await launchStore(
      createFakeDevice({ storage: createFakeStorage(rows) }),
    );
    versionPairs.add(
      `${getVersion(relaunched)}/${
        selectPublishedBundle(relaunched.getState()).version
      }`,
    );
  }
  expect([...versionPairs]).toEqual(['1/1', '2/2']);
});
