import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { createBundle } from '../../fixtures/bundle';
import { press, renderApp, selectPest } from '../../support/renderApp';

const openPest = async (pestName, device) => {
  const app = await renderApp({ bundle: createBundle(), device });
  await selectPest('Peach', 'Diseases', pestName);
  await press('Summary / Gallery / More');
  return app;
};

const startPlayback = async () => {
  const app = await openPest('Brown rot');
  await press('Play');
  return { ...app, player: await screen.findByTestId('audio-player') };
};

test('a crop with no insects opens on its diseases', async () => {
  await renderApp({ bundle: createBundle() });
  await press(/^Apple,/);
  expect(screen.getByRole('tab', { name: 'Diseases' })).toBeSelected();
});

test('a crop with no pests does not offer its other empty tab', async () => {
  const crops = [
    ...createBundle().crops,
    { id: 'fig', name: 'Fig', sortOrder: 2 },
  ];
  await renderApp({ bundle: createBundle({ crops }) });
  await press(/^Fig,/);
  expect(screen.getByText('No insects listed')).toBeOnTheScreen();
  expect(screen.queryByText('Show diseases')).toBeNull();
});

test('the Insects tab of a crop with none says so', async () => {
  await renderApp({ bundle: createBundle() });
  await press(/^Apple,/);
  await press('Insects', 'tab');
  expect(screen.getByText('No insects listed')).toBeOnTheScreen();
});

test('Play downloads the clip and starts it', async () => {
  const { player } = await startPlayback();
  expect(player.props.isPlaying).toBe(true);
});

test('an interruption pauses the clip', async () => {
  const { player } = await startPlayback();
  fireEvent(player, 'interruption');
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

test('a screen reader can move the scrub bar', async () => {
  await startPlayback();
  fireEvent(screen.getByLabelText('Playback position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(screen.getByText('0:10')).toBeOnTheScreen();
});

test('a cached clip plays offline', async () => {
  const { device } = await startPlayback();
  await act(async () => device.network.setOnline(false));
  expect(screen.getByTestId('audio-player').props.isPlaying).toBe(true);
});

test('an uncached clip needs a connection', async () => {
  await openPest('Brown rot', createFakeDevice({ isOnline: false }));
  expect(screen.getByText('Audio needs a connection')).toBeOnTheScreen();
});

test('an uncached image shows a placeholder offline', async () => {
  await openPest('Brown rot', createFakeDevice({ isOnline: false }));
  expect(screen.getByText('Photo needs a connection')).toBeOnTheScreen();
});

test('offline, the cached thumbnail stands in for the large image', async () => {
  const blobs = new Map([
    ['/cache/media/thumbnail-brown-rot-1.jpg', new Blob(['bytes'])],
  ]);
  await openPest('Brown rot', createFakeDevice({ isOnline: false, blobs }));
  await waitFor(() => expect(screen.getByTestId('image')).toBeOnTheScreen());
});

test('a pest with no clip says so', async () => {
  await openPest('Peach scab');
  expect(screen.getByText('No audio clip for this pest yet')).toBeOnTheScreen();
});

test('a swipe selects the matching tab', async () => {
  await openPest('Brown rot');
  fireEvent(screen.getByTestId('pager'), 'pageChange', 1);
  expect(screen.getByRole('tab', { name: 'Gallery' })).toBeSelected();
});

test('More hides sections and subsections with no text', async () => {
  await openPest('Brown rot');
  await press('More', 'tab');
  await press('Non-Chemical Control');
  expect(screen.getByTestId('pager')).toHaveTextContent(
    /^\W*About\W*Non-Chemical Control\W*CulturalRemove mummies\.$/,
  );
});
