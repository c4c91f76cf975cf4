import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  FAKE_PASSPHRASE,
  createErrorResponse,
  installEditorRoutes,
} from '../../fakes/editorApi';
import { createBundle, createProduct } from '../../fixtures/bundle';
import {
  createColumn,
  createLayout,
  createPreview,
  createProblem,
  createQuestion,
} from '../../fixtures/importReplies';
import {
  createPickedFile,
  expectText,
  renderEditor,
  typeText,
} from '../../support/editorApp';
import { press } from '../../support/renderApp';

const PRODUCT = createBundle().tradeProducts.find(
  ({ id }) => id === 'captan-wdg',
);
const PHI_CHANGE = {
  table: 'tradeProducts',
  before: PRODUCT,
  after: { ...PRODUCT, phiDays: 7 },
};

let api, device, expectStoredDraft, lastBody;

const replyWith = (path, getReply) => {
  api.routes[`POST ${path}`] = async request => {
    lastBody = await request.json();
    const reply = getReply(lastBody);
    return reply instanceof Response ? reply : Response.json(reply);
  };
};

const enterPassphrase = async () => {
  await typeText('Passphrase', FAKE_PASSPHRASE);
  await press('Continue');
};

const pickFile = async (bytes = 'table') => {
  device.pickDocument.mockResolvedValue(
    createPickedFile(device, 'spring.csv', bytes),
  );
  await press('Import a spreadsheet');
  await press('Choose a file');
};

const openColumns = async (getLayout = () => createLayout()) => {
  replyWith('/imports/layout', getLayout);
  await pickFile();
  await enterPassphrase();
};

const openPreview = async getFields => {
  replyWith('/imports', body => createPreview(getFields(body)));
  await openColumns();
  await press('Preview changes');
};

const expectDraftPhi = phiDays =>
  expectStoredDraft(catalog =>
    expect(catalog.getProduct(PRODUCT.id).phiDays).toBe(phiDays),
  );

beforeEach(async () => {
  ({ api, device, expectStoredDraft } = await renderEditor());
  installEditorRoutes(api, createBundle());
});

describe('import', () => {
  test('a corrected column is shown as the server then reads it', async () => {
    await openColumns(({ options }) =>
      createLayout({
        columns: [createColumn(4, 'Wait', options?.columns[4] ?? null, ['7'])],
      }),
    );
    await press('E · Wait: Not imported. 7');
    await press('PHI', 'radio');
    expect(await screen.findByLabelText('E · Wait: PHI. 7')).toBeOnTheScreen();
  });

  test('a file without a crop and a pest needs both chosen', async () => {
    replyWith('/imports', () => createPreview());
    await openColumns(() =>
      createLayout({ columns: [createColumn(0, 'Product', 'product')] }),
    );
    await expectText('Choose a crop to continue.');
    expect(screen.getByRole('button', { name: /^Preview ch/ })).toBeDisabled();
    await press(/^Crop:/);
    await press('Peach', 'radio');
    await press(/^Pest:/);
    await press('Plum curculio', 'radio');
    await press('Preview changes');
    await expectText('Nothing to change');
    expect(lastBody.options).toMatchObject({
      crop: 'Peach',
      pest: 'Plum curculio',
      kind: 'insect',
    });
  });

  test('a file that fits two rating scales needs one chosen', async () => {
    await openColumns(() =>
      createLayout({ ratingScale: 4, isRatingScaleAmbiguous: true }),
    );
    await expectText('Choose the rating scale to continue.');
    expect(screen.getByRole('radio', { name: '0–4' })).not.toBeChecked();
    await press('0–5', 'radio');
    await waitFor(() =>
      expect(screen.getByRole('button', { name: /^Preview ch/ })).toBeEnabled(),
    );
    expect(lastBody.options.ratingScale).toBe(5);
  });

  test('a question about an old note shows the note and the new interval', async () => {
    const choices = ['keep', 'remove'].map(id => ({ id, label: 'If bagged' }));
    await openPreview(() => ({
      questions: [
        createQuestion('q1', 'oldNote', [], {
          field: 'rei',
          value: '48',
          choices,
        }),
      ],
    }));
    await expectText(/changes the REI to 48 hours/);
    await expectText('If bagged');
  });

  test('accepted changes reach the draft and are undone in one step', async () => {
    await openPreview(() => ({ changes: [PHI_CHANGE] }));
    await press('Add 1 change to draft');
    await expectDraftPhi(7);
    await press('Undo this import');
    await expectDraftPhi(0);
    expect(api.requests).not.toContain('POST /publish');
  });

  test('a problem names its row, column and cause', async () => {
    const problem = createProblem('date_value', 'row', {
      row: 3,
      column: 'D',
      header: 'Rate',
      values: { value: '3-Jun' },
    });
    await openPreview(() => ({ importedRowCount: 1, problems: [problem] }));
    await expectText('Row 3 · column D (Rate)');
    await expectText(/“3-Jun” is a date/);
    await expectText('1 row is left out.');
  });

  test('a new rate is asked about before the preview', async () => {
    const choice = { id: PRODUCT.id, product: PRODUCT, pestNames: [] };
    await openPreview(({ options }) => ({
      questions: [
        createQuestion('q1', 'newRate', [choice], {
          answer: options.answers.q1 ?? null,
        }),
      ],
    }));
    await press(/^Replace the old rate, 2 lb/, 'radio');
    await press('Preview changes');
    await screen.findByRole('heading', { name: 'Preview' });
    expect(lastBody.options.answers).toEqual({ q1: PRODUCT.id });
  });

  test('tables are replaced only for the crops that the editor ticks', async () => {
    await openPreview(() => ({ crops: createBundle().crops }));
    await press(/^Products not in the file/);
    expect(lastBody.options.replaceCropIds).toEqual([]);
    await press('Peach', 'checkbox');
    await press('Done');
    await expectText('Are removed from Peach');
    expect(lastBody.options.replaceCropIds).toEqual(['peach']);
  });

  test('a preview of thousands of changes renders only the first', async () => {
    const changes = Array.from({ length: 2000 }, (_, index) => ({
      table: 'tradeProducts',
      before: null,
      after: createProduct({ id: `p${index}`, name: `Zeta ${index}` }),
    }));
    await openPreview(() => ({ changes }));
    await expectText('2000 changes');
    expect(screen.getAllByText(/^Zeta/).length).toBeLessThan(100);
  });

  test('going back from the preview returns to the columns', async () => {
    await openPreview(() => ({}));
    await expectText('Nothing to change');
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await expectText('Check the columns');
  });

  test('an undecodable file says how to save it', async () => {
    await openColumns(() => createErrorResponse(422, 'undecodable_file'));
    await expectText(/choose Save As, then “CSV UTF-8”/);
  });

  test('an oversized file is refused without a request', async () => {
    await pickFile(new Uint8Array(10 * 1024 * 1024 + 1));
    await expectText(/larger than 10 MB/);
    expect(api.requests).not.toContain('POST /sessions');
  });

  test('a file picked offline is kept for a retry', async () => {
    replyWith('/imports/layout', () => createLayout());
    act(() => device.network.setOnline(false));
    await pickFile();
    await expectText(/No connection/);
    act(() => device.network.setOnline(true));
    await press('Retry');
    await enterPassphrase();
    await expectText('Check the columns');
    expect(atob(lastBody.contentBase64)).toBe('table');
  });
});

describe('export', () => {
  beforeEach(async () => {
    replyWith('/exports', ({ cropId, format }) => ({
      fileName: `${cropId}.${format}`,
      contentType: 'text/csv',
      contentBase64: btoa('rows'),
      rowCount: 1,
    }));
    await press('Export a spreadsheet');
  });

  test('the chosen crop and format go to the share sheet', async () => {
    await press(/^Crop:/);
    await press('Apple', 'radio');
    await press('CSV', 'radio');
    await press('Share spreadsheet');
    await enterPassphrase();
    const filePath = '/cache/apple.csv';
    await waitFor(() =>
      expect(device.shareFile).toHaveBeenCalledWith({
        filePath,
        type: 'text/csv',
      }),
    );
    expect(await device.fileSystem.readText(filePath)).toBe('rows');
  });

  test('a failure to share is shown', async () => {
    device.shareFile.mockRejectedValue(new Error('Storage is full'));
    await press('Share spreadsheet');
    await enterPassphrase();
    await expectText(/could not be shared/);
  });
});
