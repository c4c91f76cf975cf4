import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { applyEdits } from '../../../src/domain/diff/edits';
import { getRemovalEdits } from '../../../src/domain/draft/references';
import { listDraftMediaKeys } from '../../../src/services/draftMedia';
import { createFakeDevice } from '../../fakes/device';
import { createBundle } from '../../fixtures/bundle';
import { patchProduct } from '../../fixtures/draftActions';
import { createJpegBytes } from '../../fixtures/mediaBytes';
import storedBackups from '../../fixtures/stored/formBackups-1.json';
import {
  createPickedFile,
  enterEditor,
  expectText,
  openPeachDisease,
  renderEditor,
  saveForm,
  typeText,
} from '../../support/editorApp';
import { launchApp, press } from '../../support/renderApp';
import { storeBundle, storeState } from '../../support/store';

const bundle = createBundle();
const OVERVIEW = 'Bores into the trunk.';

let device, expectStoredDraft;

beforeEach(async () => {
  device = createFakeDevice({ isOnline: false });
  ({ expectStoredDraft } = await renderEditor({ device }));
});

afterEach(() => {
  AppState.currentState = 'active';
});

const waitUntilStored = text =>
  waitFor(
    () => expect(device.storage.rows.get('formBackups:0')).toContain(text),
    { timeout: 5000 },
  );

/** Kills the app, and reopens the editor on a version with a colleague's `edits`. */
const relaunchEditor = async edits => {
  screen.unmount();
  if (edits) {
    await storeBundle(device, { ...applyEdits(bundle, edits), version: 2 });
  }
  await launchApp(device);
  await enterEditor();
};

describe('a new pest that is not saved', () => {
  beforeEach(async () => {
    await press(/^Peach/);
    await press('Add insect');
    await typeText('Name', 'Borer');
    await typeText('Overview', OVERVIEW);
    await waitUntilStored(OVERVIEW);
  });

  test('can be continued and saved after the app is killed', async () => {
    await relaunchEditor();
    await press('Continue');
    await saveForm();
    await expectStoredDraft(catalog => {
      const pest = catalog.getCropPests('peach').at(-1);
      expect(catalog.getPestContent(pest.id).overview).toBe(OVERVIEW);
    });
    await waitUntilStored('"backups":[]');
  });

  test('keeps its picked photo', async () => {
    device.pickImages.mockResolvedValue([
      createPickedFile(device, 'borer.jpg', createJpegBytes()),
    ]);
    await press('Add image');
    await waitUntilStored('.jpg');
    await relaunchEditor();
    expect(await listDraftMediaKeys(device.fileSystem)).toHaveLength(1);
  });

  test('is forgotten once the editor discards it', async () => {
    await relaunchEditor();
    await press('Continue');
    await press('Back');
    await press('Discard');
    await waitUntilStored('"backups":[]');
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
  });
});

test('input is stored at once when the app goes to the background', async () => {
  await press('Add crop');
  await screen.findByLabelText('Name');
  await act(async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), 'Fig');
    AppState.currentState = 'background';
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener());
  });
  expect(device.storage.rows.get('formBackups:0')).toContain('Fig');
});

test('a backup stored in format 1 opens', async () => {
  await storeState(device, 'formBackups', storedBackups.state);
  device.storage.rows.set('formBackups:0', JSON.stringify(storedBackups));
  await relaunchEditor();
  await press('Continue');
  expect(await screen.findByDisplayValue('Peaches')).toBeOnTheScreen();
});

describe('a rate that is not saved', () => {
  beforeEach(async () => {
    await openPeachDisease('Brown rot');
    await press('Products', 'tab');
    await press(/^Captan 80 WDG/);
    await typeText('Rate per acre', '5 lb');
    await waitUntilStored('5 lb');
  });

  test('is stored without the rest of the catalog', () => {
    expect(device.storage.rows.get('formBackups:0')).not.toContain('Phosmet');
  });

  test.each([
    ['PHI', [patchProduct(bundle, 'captan-wdg', { phiDays: 21 })]],
    ['deletion of the crop', getRemovalEdits(bundle, 'crops', 'peach')],
  ])("conflicts with a colleague's later %s", async (_, edits) => {
    await relaunchEditor(edits);
    await press('Continue');
    await press('Save');
    await expectText('This changed while you were editing');
  });
});
