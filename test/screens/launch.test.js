import { act, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App';
import { FAKE_API_URL, createManifest, installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { createFakeStorage } from '../fakes/storage';
import { createBundle } from '../fixtures/bundle';
import { press, renderApp, startApp } from '../support/renderApp';
import { launchStore, storeBundle, storeState } from '../support/store';

const PLUM = { id: 'plum', name: 'Plum', sortOrder: 2 };

const createUpdate = () =>
  createBundle({
    version: 2,
    releaseNotes: 'Added plum',
    crops: [...createBundle().crops, PLUM],
  });

const waitForCropList = ({ storage }, text) =>
  waitFor(() => expect(storage.rows.get('cropList:0')).toContain(text));

/** Returns a device on which an earlier launch stored a bundle and its crop list. */
const createDeviceWithCropList = async () => {
  const device = createFakeDevice();
  await storeBundle(device, createBundle());
  await launchStore(device);
  await waitForCropList(device, 'Peach');
  const api = installFakeApi(device);
  api.publishBundle(createBundle());
  return { api, device };
};

/** Blocks each read of `key` until the returned function is called. */
const blockRead = ({ storage }, key) => {
  let unblockRead;
  const readUnblocked = new Promise(resolve => {
    unblockRead = resolve;
  });
  storage.getMany.mockImplementation(async keys => {
    if (keys.includes(key)) {
      await readUnblocked;
    }
    return createFakeStorage(storage.rows).getMany(keys);
  });
  return () => act(async () => unblockRead());
};

test('the picker shows the crops before the bundle is read', async () => {
  const { device } = await createDeviceWithCropList();
  blockRead(device, 'bundle');
  await startApp(device);
  expect(screen.getAllByTestId('crop-card')).toHaveLength(2);
});

test('a crop tapped before the bundle is read opens once it is', async () => {
  const { device } = await createDeviceWithCropList();
  const unblockRead = blockRead(device, 'bundle');
  await startApp(device);
  await press(/^Peach,/);
  await unblockRead();
  expect(await screen.findByTestId('kind-tabs')).toBeOnTheScreen();
});

test('the spray log is not shown as empty before it is read', async () => {
  const { device } = await createDeviceWithCropList();
  const unblockRead = blockRead(device, 'sprayLog');
  await startApp(device);
  await press('Spray log');
  const heading = ['heading', { name: 'Spray log' }];
  expect(screen.queryByRole(...heading)).toBeNull();
  await unblockRead();
  expect(await screen.findByRole(...heading)).toBeOnTheScreen();
});

test('a refresh before the bundle is read does not download it again', async () => {
  const { api, device } = await createDeviceWithCropList();
  const unblockRead = blockRead(device, 'bundle');
  await startApp(device);
  const { refreshControl } = screen.getByTestId('crop-list').props;
  const control = screen.UNSAFE_getByType(refreshControl.type);
  const refresh = control.findByProps({ refreshing: false }).props.onRefresh();
  await unblockRead();
  await refresh;
  expect(new Set(api.requests)).toEqual(new Set(['GET /manifest']));
});

test('an update replaces the stored crop list', async () => {
  const { api, device } = await createDeviceWithCropList();
  api.publishBundle(createUpdate());
  await startApp(device);
  await waitForCropList(device, 'Plum');
  expect(screen.getByText('Plum')).toBeOnTheScreen();
});

test('the bundle replaces a crop list that a kill left outdated', async () => {
  const { device } = await createDeviceWithCropList();
  await storeBundle(device, createUpdate());
  await startApp(device);
  expect(await screen.findByText('Plum')).toBeOnTheScreen();
});

test('an unseen update is announced in the first frame of the picker', async () => {
  const { api, device } = await createDeviceWithCropList();
  api.publishBundle(createUpdate());
  await startApp(device);
  await waitForCropList(device, 'Plum');
  screen.unmount();

  await startApp(device);
  expect(
    screen.getByRole('button', { name: /What changed/ }),
  ).toBeOnTheScreen();
});

test('the stored crops are withdrawn if the bundle is unreadable', async () => {
  const { device } = await createDeviceWithCropList();
  device.storage.rows.set('bundle:0', '{');
  await renderApp({ device });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByTestId('crop-card')).toBeNull();
});

test('an unreadable crop list does not hide the crops', async () => {
  const { device } = await createDeviceWithCropList();
  device.storage.rows.set('cropList:0', '{');
  await startApp(device);
  expect(screen.getAllByTestId('crop-card')).toHaveLength(2);
});

test('an update with nothing to announce does not delay later launches', async () => {
  const { api, device } = await createDeviceWithCropList();
  const update = createBundle({ version: 2 });
  api.publishBundle(update);
  await startApp(device);
  await waitForCropList(device, createManifest(update).checksum);
  await waitFor(() =>
    expect(device.storage.rows.get('whatChanged:0')).toContain(
      '"seenBundle":null',
    ),
  );
  screen.unmount();

  blockRead(device, 'bundle');
  await startApp(device);
  expect(screen.getAllByTestId('crop-card')).toHaveLength(2);
});

test('a screen that waits for the bundle can be left', async () => {
  const { device } = await createDeviceWithCropList();
  blockRead(device, 'bundle');
  await startApp(device);
  await press(/^Peach,/);
  await press('Back');
  expect(
    await screen.findByRole('heading', { name: 'Petalfall' }),
  ).toBeOnTheScreen();
});

test('a crop tapped before an unreadable bundle is not reported as removed', async () => {
  const { device } = await createDeviceWithCropList();
  device.storage.rows.set('bundle:0', '{');
  device.network.setOnline(false);
  const unblockRead = blockRead(device, 'bundle');
  await startApp(device);
  await press(/^Peach,/);
  await unblockRead();
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText(/removed that crop/)).toBeNull();
});

test('the app starts again after a crop list that cannot be drawn', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const { device } = await createDeviceWithCropList();
  await storeState(device, 'cropList', { checksum: 'other', crops: [null] });
  render(<App apiUrl={FAKE_API_URL} device={device} />);
  await waitForCropList(device, 'Peach');
  await press('Start again');
  expect(await screen.findAllByTestId('crop-card')).toHaveLength(2);
  consoleError.mockRestore();
});
