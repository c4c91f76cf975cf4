import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCatalog } from '../../src/domain/catalog';
import { buildDraftBundle } from '../../src/domain/draft/draft';
import { createStateStorage } from '../../src/services/storage/stateStorage';
import { createFakeDevice } from '../fakes/device';
import { createBundle } from '../fixtures/bundle';
import { press, renderApp } from './renderApp';
import { storeState } from './store';

/** From the crop picker of an unlocked device, opens the editor's home screen. */
export const enterEditor = async () => {
  await press('Settings');
  await press(/^Editor/);
  await screen.findByRole('heading', { name: 'Catalog' });
};

/** Launches the app on an unlocked device and opens the editor. */
export const renderEditor = async ({
  bundle = createBundle(),
  device = createFakeDevice(),
} = {}) => {
  await storeState(device, 'editorSession', { isUnlocked: true });
  const { api } = await renderApp({ bundle, device });
  await enterEditor();

  /** Waits until `assert(catalog)` passes on the draft in the device's storage. */
  const expectStoredDraft = assert =>
    waitFor(async () => {
      const { content } = await createStateStorage(
        device.storage,
        jest.fn(),
      ).getItem('draft');
      assert(createCatalog(buildDraftBundle(bundle, content.changesByTable)));
    });

  return { api, device, expectStoredDraft };
};

/** From the editor's home screen, opens a peach disease. */
export const openPeachDisease = async name => {
  await press(/^Peach/);
  await press('Diseases', 'tab');
  await press(new RegExp(`^${name}`));
};

export const typeText = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const expectText = async text =>
  expect(await screen.findByText(text)).toBeOnTheScreen();

/** Saves the open form and waits for it to close. */
export const saveForm = async () => {
  await press('Save');
  await screen.findByRole('button', { name: 'Publish' });
};

export const chooseRowAction = async (rowName, actionName) => {
  await press(`More actions for ${rowName}`);
  await press(actionName);
};

/** Puts `bytes` in the device's cache and returns them as a picker's result. */
export const createPickedFile = (device, fileName, bytes) => {
  const filePath = `/cache/${fileName}`;
  device.blobs.set(filePath, new Blob([bytes]));
  return { fileName, filePath };
};
