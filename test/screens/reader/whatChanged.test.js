import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { FakeWebSocket } from '../../fakes/webSocket';
import {
  createEditorSetup,
  publishProductEdit,
} from '../../support/editorStore';
import { launchApp, press } from '../../support/renderApp';

const CARD_NAME = /What changed/;

let device, server;

beforeEach(async () => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockClear();
  ({ device, server } = await createEditorSetup());
});

const getSocket = () => FakeWebSocket.instances.at(-1);

const setAppState = appState =>
  act(async () => {
    AppState.currentState = appState;
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener());
  });

const waitUntilStored = (key, text) =>
  waitFor(() => expect(device.storage.rows.get(`${key}:0`)).toContain(text));

test('a publish over the socket shows a longer PHI with the note', async () => {
  await launchApp(device);
  publishProductEdit(server, { phiDays: 21 }, 'New Phosmet label');
  await act(async () => getSocket().onmessage());
  await press(CARD_NAME);
  expect(await screen.findByText('New Phosmet label')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Phosmet 70 W. PHI was 14 days, now 21 days, longer'),
  ).toBeOnTheScreen();
});

test('updates add up across a restart until they are dismissed', async () => {
  publishProductEdit(server, { phiDays: 30 }, 'First note');
  await launchApp(device);
  await screen.findByRole('button', { name: CARD_NAME });
  screen.unmount();

  publishProductEdit(server, { phiDays: 21 }, 'Second note');
  await launchApp(device);
  await press(CARD_NAME);
  expect(await screen.findByText('Second note')).toBeOnTheScreen();
  expect(screen.getByText('First note')).toBeOnTheScreen();
  expect(screen.getByLabelText(/was 14 days, now 21 days/)).toBeOnTheScreen();
});

test('a crop chip hides the changes of other crops', async () => {
  const bundle = server.getLatestBundle();
  server.publishBundle({
    ...bundle,
    tradeProducts: bundle.tradeProducts.map(row => ({ ...row, reiHours: 99 })),
  });
  await launchApp(device);
  await press(CARD_NAME);
  await press('Apple', 'checkbox');
  expect(screen.getByText('Captan 50W')).toBeOnTheScreen();
  expect(screen.queryByText('Phosmet 70 W')).toBeNull();
});

test('a dismissed card stays away after a restart', async () => {
  publishProductEdit(server, { phiDays: 21 });
  await launchApp(device);
  await press('Dismiss these updates');
  await waitUntilStored('whatChanged', '"seenBundle":null');
  screen.unmount();
  await launchApp(device);
  expect(screen.queryByRole('button', { name: CARD_NAME })).toBeNull();
});

test('the first download is not a change', async () => {
  device.storage.rows.clear();
  await launchApp(device);
  await screen.findByRole('button', { name: /^Peach,/ });
  expect(screen.queryByRole('button', { name: CARD_NAME })).toBeNull();
});

test('the socket closes in the background and opens again after it', async () => {
  await launchApp(device);
  await setAppState('background');
  expect(getSocket().isClosed).toBe(true);
  await setAppState('active');
  expect(getSocket().isClosed).toBe(false);
});
