import { act, screen, waitFor } from '@testing-library/react-native';
import { installFakeApi } from '../fakes/api';
import { createFakeDevice } from '../fakes/device';
import { createFakeStorage } from '../fakes/storage';
import { createBundle } from '../fixtures/bundle';
import { launchApp, press, renderApp } from '../support/renderApp';
import { launchStore, storeBundle } from '../support/store';

const PLUM = { id: 'plum', name: 'Plum', sortOrder: 2 };

const createUpdate = () =>
  createBundle({
    version: 2,
    releaseNotes: 'Added plum',
    crops: [...createBundle().crops, PLUM],
  });

const waitForCropList = ({ storage }, cropName) =>
  waitFor(() => expect(storage.rows.get('cropList:0')).toContain(cropName));

/** Returns a device on which an earlier launch stored a bundle and its crop list. */
const createUsedDevice = async () => {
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
  const permission = new Promise(resolve => {
    unblockRead = resolve;
  });
  storage.getMany.mockImplementation(async keys => {
    if (keys.includes(key)) {
      await permission;
    }
    return createFakeStorage(storage.rows).getMany(keys);
  });
  return () => act(async () => unblockRead());
};

test('the picker shows the crops before the bundle is read', async () => {
  const { device } = await createUsedDevice();
  blockRead(device, 'bundle');
  await launchApp(device);
  expect(screen.getAllByTestId('crop-card')).toHaveLength(2);
});

test('a crop tapped before the bundle is read opens once it is', async () => {
  const { device } = await createUsedDevice();
  const unblockRead = blockRead(device, 'bundle');
  await launchApp(device);
  await press(/^Peach,/);
  await unblockRead();
  expect(await screen.findByTestId('kind-tabs')).toBeOnTheScreen();
});

test('the spray log is not shown as empty before it is read', async () => {
  const { device } = await createUsedDevice();
  const unblockRead = blockRead(device, 'sprayLog');
  await launchApp(device);
  await press('Spray log');
  const heading = ['heading', { name: 'Spray log' }];
  expect(screen.queryByRole(...heading)).toBeNull();
  await unblockRead();
  expect(await screen.findByRole(...heading)).toBeOnTheScreen();
});

test('a refresh before the bundle is read does not download it again', async () => {
  const { api, device } = await createUsedDevice();
  const unblockRead = blockRead(device, 'bundle');
  await launchApp(device);
  const { refreshControl } = screen.getByTestId('crop-list').props;
  const control = screen.UNSAFE_getByType(refreshControl.type);
  const refresh = control.findByProps({ refreshing: false }).props.onRefresh();
  await unblockRead();
  await refresh;
  expect(new Set(api.requests)).toEqual(new Set(['GET /manifest']));
});

test('an update replaces the stored crop list', async () => {
  const { api, device } = await createUsedDevice();
  api.publishBundle(createUpdate());
  await launchApp(device);
  await waitForCropList(device, 'Plum');
  expect(screen.getByText('Plum')).toBeOnTheScreen();
});

test('the bundle replaces a crop list that a kill left outdated', async () => {
  const { device } = await createUsedDevice();
  await storeBundle(device, createUpdate());
  await launchApp(device);
  expect(await screen.findByText('Plum')).toBeOnTheScreen();
});

test('an unseen update is announced in the first frame of the picker', async () => {
  const { api, device } = await createUsedDevice();
  api.publishBundle(createUpdate());
  await launchApp(device);
  await waitForCropList(device, 'Plum');
  screen.unmount();

  await launchApp(device);
  expect(
    screen.getByRole('button', { name: /What changed/ }),
  ).toBeOnTheScreen();
});

test('the stored crops are withdrawn if the bundle is unreadable', async () => {
  const { device } = await createUsedDevice();
  device.storage.rows.set('bundle:0', '{');
  await renderApp({ device });
  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByTestId('crop-card')).toBeNull();
});

test('an unreadable crop list does not hide the crops', async () => {
  const { device } = await createUsedDevice();
  device.storage.rows.set('cropList:0', '{');
  await launchApp(device);
  expect(screen.getAllByTestId('crop-card')).toHaveLength(2);
});
