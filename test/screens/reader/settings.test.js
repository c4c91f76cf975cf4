import { screen, waitFor } from '@testing-library/react-native';
import { createFakeDevice } from '../../fakes/device';
import { createBundle } from '../../fixtures/bundle';
import { press, renderApp } from '../../support/renderApp';

const openSettings = async device => {
  const app = await renderApp({ bundle: createBundle(), device });
  await press('Settings');
  return app;
};

test("follows the phone's language", async () => {
  await renderApp({
    bundle: createBundle(),
    device: createFakeDevice({ getLanguageCodes: () => ['es'] }),
  });
  expect(await screen.findByText('3 plagas')).toBeOnTheScreen();
});

test('dates follow the chosen language', async () => {
  await openSettings();
  await press('Español', 'radio');
  expect(
    await screen.findByText('Publicado el 2 de marzo de 2026.'),
  ).toBeOnTheScreen();
});

test('Check for updates installs a new version', async () => {
  const { api } = await openSettings();
  await screen.findByText('You have the latest guide.');
  api.publishBundle(createBundle({ version: 2 }));
  await press('Check for updates');
  expect(await screen.findByText('Version 2')).toBeOnTheScreen();
});

test("removes a crop's media after a confirmation", async () => {
  const blobs = new Map([
    ['/cache/media/original-brown-rot.mp3', new Blob(['bytes'])],
  ]);
  await openSettings(createFakeDevice({ blobs }));
  await press('Remove media for Peach');
  await press('Remove');
  await waitFor(() => expect(blobs.size).toBe(0));
});
