import { act, fireEvent, screen } from '@testing-library/react-native';
import { getRemovalEdits } from '../../../src/domain/draft/references';
import { getDraftMediaPath } from '../../../src/services/draftMedia';
import { FAKE_PASSPHRASE, createErrorResponse } from '../../fakes/editorApi';
import { createBundle } from '../../fixtures/bundle';
import {
  createDraft,
  createImageEdit,
  createPestEdits,
  patchProduct,
  putRow,
} from '../../fixtures/draftActions';
import { expectText, typeText } from '../../support/editorApp';
import {
  createEditorSetup,
  publishProductEdit,
} from '../../support/editorStore';
import { launchApp, press } from '../../support/renderApp';
import { storeState } from '../../support/store';

const published = createBundle();
const SHORTER_PHI = [patchProduct(published, 'phosmet-w', { phiDays: 4 })];

let api, device, server;

beforeEach(async () => {
  ({ api, device, server } = await createEditorSetup());
});

const expectLabel = async label =>
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();

const openEditor = async () => {
  await launchApp(device);
  await press('Settings');
  await press(/specialists/);
};

const submitPassphrase = async (passphrase, buttonName) => {
  await typeText('Passphrase', passphrase);
  await press(buttonName);
};

/** Opens the editor on a device that was unlocked, and has `edits`, from an earlier launch. */
const openDraft = async (edits, options) => {
  await storeState(device, 'editorSession', { isUnlocked: true });
  await storeState(device, 'draft', {
    content: createDraft(published, edits, options),
  });
  await openEditor();
};

const openPublish = async (...draft) => {
  await openDraft(...draft);
  await press('Publish');
};

const publish = async () => {
  await press(/^Publish version/);
  await submitPassphrase(FAKE_PASSPHRASE, 'Continue');
};

describe('the passphrase screen', () => {
  beforeEach(openEditor);

  test('refuses a wrong passphrase', async () => {
    await submitPassphrase('not the passphrase', 'Unlock');
    await expectText(/not the passphrase/);
  });

  test('says how long a throttled editor must wait', async () => {
    api.routes['POST /sessions'] = () =>
      createErrorResponse(429, 'throttled', { retryAfterSeconds: 42 });
    await submitPassphrase(FAKE_PASSPHRASE, 'Unlock');
    await expectText(/Wait 42 seconds/);
  });

  test('needs a connection', async () => {
    await act(async () => device.network.setOnline(false));
    await expectText(/Connect so that the server can check/);
  });

  test('returns after "Lock editor"', async () => {
    await submitPassphrase(FAKE_PASSPHRASE, 'Unlock');
    await press(/Lock editor/);
    await press(/specialists/);
    await expectLabel('Passphrase');
  });
});

test('a shortened PHI is described with both values', async () => {
  await openPublish(SHORTER_PHI);
  await expectLabel(
    'Phosmet 70 W · Peach. PHI was 14 days, now 4 days, shorter, check the label',
  );
});

test('publishing asks for the passphrase again, and sends the note', async () => {
  await openPublish(SHORTER_PHI);
  await typeText('Note for growers', 'New label');
  await publish();
  await expectText('Version 2 is published');
  expect(server.getLatestBundle().releaseNotes).toBe('New label');
});

test('an offline publish is refused, and the draft is kept', async () => {
  device.network.setOnline(false);
  await openPublish(SHORTER_PHI);
  await press('Publish version 2');
  await expectText(/Your draft is kept/);
  await expectLabel(/PHI was 14 days, now 4 days/);
});

test('an undo can be redone', async () => {
  await openPublish(SHORTER_PHI);
  await press('Undo: Phosmet 70 W · Peach');
  await expectText('Nothing to publish');
  await press('Redo');
  await expectLabel(/PHI was 14 days, now 4 days/);
});

test('an import is undone in one step', async () => {
  await openPublish([...SHORTER_PHI, ...createPestEdits('Mite')], {
    importName: 'guide.csv',
  });
  await press('Undo import');
  await expectText('Undo the import of guide.csv?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Undo import' }).pop());
  await expectText('Nothing to publish');
});

test('a missing overview blocks publishing, and opens its field', async () => {
  await openPublish(createPestEdits('Mite').slice(0, 1));
  expect(
    await screen.findByRole('button', { name: 'Publish version 2' }),
  ).toBeDisabled();
  await press(/Overview: /);
  await expectLabel('Overview');
});

test("the server's refusal names the pest and the file", async () => {
  const { fileSystem } = device;
  await fileSystem.writeText(getDraftMediaPath(fileSystem, 'bad.jpg'), 'bytes');
  api.routes['PUT /media'] = () =>
    createErrorResponse(422, 'invalid_media', {
      issues: [{ code: 'corrupt_media' }],
    });
  await openPublish([createImageEdit('bad', 'brown-rot', 2)]);
  await publish();
  expect(
    await screen.findByRole('button', { name: /^Photo 2/ }),
  ).toHaveTextContent(/Brown rot · Peach.*The file is damaged/);
});

test("a colleague's version of the same number is not shown as a success", async () => {
  await openPublish(SHORTER_PHI);
  api.routes['POST /media/missing'] = () => {
    publishProductEdit(server, { phiDays: 21 });
    return Response.json({ keys: [] });
  };
  await publish();
  await press('Keep theirs');
  await expectText('Nothing to publish');
});

describe("with a colleague's longer PHI", () => {
  beforeEach(() => publishProductEdit(server, { phiDays: 21 }));

  test('the shorter one is flagged before it is chosen', async () => {
    await openPublish(SHORTER_PHI);
    await expectText(/PHI 4 days · shorter, check the label/);
  });

  test('choosing the shorter one makes it a change to check', async () => {
    await openPublish(SHORTER_PHI);
    await press('Use mine');
    await expectLabel(/PHI was 21 days, now 4 days, shorter/);
  });

  test('dropping the edit can be undone', async () => {
    await openPublish(SHORTER_PHI);
    await press('Keep theirs');
    await press('Undo');
    await expectText('1 conflict to settle');
  });

  test('deleting the product shows what they changed', async () => {
    await openPublish(getRemovalEdits(published, 'tradeProducts', 'phosmet-w'));
    await expectText(/PHI 14 days → 21 days/);
  });

  test('a restore asks before it replaces a draft', async () => {
    await openDraft(createPestEdits('Mite'));
    await press(/History/);
    await submitPassphrase(FAKE_PASSPHRASE, 'Continue');
    await press('Restore version 1');
    await press('Replace draft');
    await expectLabel(/PHI was 21 days, now 14 days, shorter/);
  });
});

test('a stale save offers a new copy', async () => {
  await openDraft(SHORTER_PHI);
  await press(/Server drafts/);
  await submitPassphrase(FAKE_PASSPHRASE, 'Continue');
  await press('Save to the server');
  await screen.findByRole('button', { name: /^Open on this device/ });
  [...server.drafts.values()][0].revision = 2;
  await press('Save to the server');
  await press('Save as a new copy');
  await screen.findByRole('button', { name: 'Save to the server' });
  expect(server.drafts.size).toBe(2);
});

test("a listing under another crop's pest opens the list that can remove it", async () => {
  await openDraft([
    putRow('productTargets', { productId: 'phosmet-w', pestId: 'bitter-rot' }),
  ]);
  await press('Publish');
  await press(/Remove it from this pest/);
  await press('More actions for Phosmet 70 W');
  expect(
    await screen.findByRole('button', { name: 'Remove from this pest' }),
  ).toBeOnTheScreen();
});
