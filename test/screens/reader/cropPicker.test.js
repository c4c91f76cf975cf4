import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { createBundle } from '../../fixtures/bundle';
import { launchApp, press, renderApp } from '../../support/renderApp';
import { setUpStandInServer } from '../../support/standInServer';
import { storeBundle } from '../../support/store';

const server = setUpStandInServer();

const EMPTY_MESSAGE = 'No content yet. Connect to download.';
const FAILURE_MESSAGE = 'Could not update. Showing your saved guide.';
const PLUM = { id: 'plum', name: 'Plum', sortOrder: 2 };

const createUpdate = () =>
  createBundle({ version: 2, crops: [...createBundle().crops, PLUM] });

test('acceptance check 1: a first launch with no catalog shows the empty message and Retry', async () => {
  await server.configure({ bundle: null });
  await launchApp(createFakeDevice(), server.url);
  expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('acceptance check 12: a checksum mismatch keeps the old version and shows the banner', async () => {
  const device = createFakeDevice();
  await storeBundle(device, createBundle());
  await server.configure({ bundle: createUpdate(), fault: 'bad_checksum' });
  await launchApp(device, server.url);
  expect(await screen.findByText(FAILURE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getAllByTestId('crop-card')).toHaveLength(2);
});

test('Retry downloads a catalog published since the launch', async () => {
  const { api } = await renderApp();
  await screen.findByText(EMPTY_MESSAGE);
  api.publishBundle(createBundle());
  await press('Retry');
  expect(await screen.findByText('Peach')).toBeOnTheScreen();
});

test('pull-to-refresh installs an update', async () => {
  const { api } = await renderApp({ bundle: createBundle() });
  api.publishBundle(createUpdate());
  const { refreshControl } = screen.getByTestId('crop-list').props;
  const control = screen.UNSAFE_getByType(refreshControl.type);
  await act(control.findByProps({ refreshing: false }).props.onRefresh);
  expect(screen.getByText('Plum')).toBeOnTheScreen();
});

test('a return to signal installs an update', async () => {
  const device = createFakeDevice({ isOnline: false });
  const { api } = await renderApp({ bundle: createBundle(), device });
  await screen.findByText(/^Offline/);
  api.publishBundle(createUpdate());
  act(() => device.network.setOnline(true));
  expect(await screen.findByText('Plum')).toBeOnTheScreen();
});

test('being offline is not reported as a failed update', async () => {
  await renderApp({
    bundle: createBundle(),
    device: createFakeDevice({ isOnline: false }),
  });
  await screen.findByText(/^Offline/);
  expect(screen.queryByText(FAILURE_MESSAGE)).toBeNull();
});

test('shows stored crops while the server has not answered', async () => {
  const device = createFakeDevice();
  await storeBundle(device, createBundle());
  await server.configure({ fault: 'delay', delaySeconds: 5 });
  await launchApp(device, server.url);
  expect(screen.getByText('Peach')).toBeOnTheScreen();
});

test('marks the last crop on return to the picker', async () => {
  await renderApp({ bundle: createBundle() });
  await press(/^Apple,/);
  await press(/^Switch crop/);
  expect(
    await screen.findByRole('button', { name: 'Apple, 1 pest, Last used' }),
  ).toBeOnTheScreen();
});

test('says that a crop is downloaded once every file is there', async () => {
  await renderApp({ bundle: createBundle() });
  await press('Download all media for Peach');
  await press('Download all media for this crop');
  expect(await screen.findByText(/^3 of 3 files/)).toBeOnTheScreen();
});

test('offers to resume a download that missed a file', async () => {
  const { api } = await renderApp({ bundle: createBundle() });
  api.routes['GET /media/brown-rot.mp3'] = () =>
    new Response(null, { status: 500 });
  await press('Download all media for Peach');
  await press('Download all media for this crop');
  expect(await screen.findByText('Resume download')).toBeOnTheScreen();
});

test('shows a failed save until a retry succeeds', async () => {
  const { device } = await renderApp({ bundle: createBundle() });
  await screen.findByText(/works without signal/);
  const setMany = device.storage.setMany.getMockImplementation();
  device.storage.setMany.mockRejectedValue(new Error('Disk full'));
  await press(/^Peach,/);
  await screen.findByText(/not saved on this phone/);
  device.storage.setMany.mockImplementation(setMany);
  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() =>
    expect(screen.queryByText(/not saved on this phone/)).toBeNull(),
  );
});

test('recovers from a rendering error', async () => {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  const Pager = () => {
    throw new Error('Pager failed');
  };
  await renderApp({
    bundle: createBundle(),
    device: createFakeDevice({ Pager }),
  });
  await press(/^Peach,/);
  await press('Summary / Gallery / More');
  await press('Start again');
  consoleError.mockRestore();
  expect(
    await screen.findByText('Which crop are you working on?'),
  ).toBeOnTheScreen();
});
