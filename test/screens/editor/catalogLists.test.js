import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createBundle, createProduct } from '../../fixtures/bundle';
import {
  chooseRowAction,
  expectText,
  openPeachDisease,
  renderEditor,
  saveForm,
  typeText,
} from '../../support/editorApp';
import { press } from '../../support/renderApp';

const getNames = rows => rows.map(row => row.name);

test('acceptance check 11: deleting an ingredient in use is refused and lists its products', async () => {
  await renderEditor();
  await press(/^Active ingredients/);
  await chooseRowAction('Captan', 'Delete ingredient');

  await expectText('Captan can’t be deleted');
  await expectText(/Captan 80 WDG · Peach/);
  await expectText(/Captan 4L · Peach/);
  await expectText(/Captan 50W · Apple/);
  await press('OK');
  await expectText('Captan');
  await press('Back');
  await expectText('No changes');
});

test('deleting a pest says what goes with it, and leaves its screens', async () => {
  const { expectStoredDraft } = await renderEditor();
  await openPeachDisease('Brown rot');
  await press(/^Edit pest/);
  await press('Delete');
  await expectText(/1 photo/);
  await expectText(/1 audio clip/);
  await expectText(/2 efficacy ratings/);
  fireEvent.press(screen.getByText('Delete'));

  await screen.findByRole('heading', { name: 'Peach' });
  await expectStoredDraft(catalog =>
    expect(catalog.getPest('brown-rot')).toBeUndefined(),
  );
});

test('canceling a deletion changes nothing', async () => {
  await renderEditor();
  await chooseRowAction('Peach', 'Delete crop');
  await expectText(/3 pests and their text/);
  await press('Cancel');
  await expectText('No changes');
});

test('removing a product from a pest keeps it on the crop', async () => {
  const { expectStoredDraft } = await renderEditor();
  await openPeachDisease('Brown rot');
  await press('Products', 'tab');
  await chooseRowAction('Captan 80 WDG', 'Remove from this pest');
  await press('Remove');

  await expectStoredDraft(catalog => {
    expect(catalog.getProductPests('captan-wdg')).toEqual([]);
    expect(catalog.getProduct('captan-wdg')).toBeDefined();
  });
});

test("another of the crop's products is added to a pest with its directions", async () => {
  const { expectStoredDraft } = await renderEditor();
  await openPeachDisease('Peach scab');
  await press('Products', 'tab');
  await press('Add product');
  await press(/^Captan 80 WDG/, 'radio');

  await expectStoredDraft(catalog =>
    expect(getNames(catalog.getProductPests('captan-wdg'))).toEqual([
      'Brown rot',
      'Peach scab',
    ]),
  );
});

test('crops are reordered with labeled buttons', async () => {
  const { expectStoredDraft } = await renderEditor();
  await press('Reorder');
  expect(
    await screen.findByRole('button', { name: 'Move Peach up' }),
  ).toBeDisabled();
  await press('Move Apple up');

  await expectStoredDraft(catalog =>
    expect(getNames(catalog.getCrops())).toEqual(['Apple', 'Peach']),
  );
});

test('a long list has a filter that ignores case and accents', async () => {
  const bundle = createBundle();
  const extraProducts = ['Azufre Líquido', 'Oil 1', 'Oil 2', 'Oil 3'].map(
    name => createProduct({ id: name, name }),
  );
  await renderEditor({
    bundle: {
      ...bundle,
      tradeProducts: [...bundle.tradeProducts, ...extraProducts],
    },
  });
  await press(/^Peach/);
  await press('Products', 'tab');
  await typeText('Filter', 'LIQUIDO');

  await waitFor(() => expect(screen.queryByText('Oil 1')).toBeNull());
  await expectText('Azufre Líquido');
});

test('the efficacy grid keeps "not effective" and "not rated" distinct', async () => {
  const { expectStoredDraft } = await renderEditor();
  await openPeachDisease('Brown rot');
  await press('Bacillus subtilis: Not effective', 'radio');
  await screen.findByText('1 change');
  await press('Captan: Not rated', 'radio');

  await expectStoredDraft(catalog => {
    expect(catalog.getRating('brown-rot', 'bacillus')).toBe(0);
    expect(catalog.getRating('brown-rot', 'captan')).toBeNull();
  });
});

test('the preview shows the draft, and the reader only what is published', async () => {
  await renderEditor();
  await press('Add crop');
  await typeText('Name', 'Fig');
  await saveForm();
  await press(/See your draft/);
  await expectText('Draft preview');
  await screen.findByRole('button', { name: /^Fig,/ });

  await press('Exit');
  await press('Back');
  await screen.findByRole('heading', { name: 'Settings' });
  await press('Back');
  await screen.findByRole('button', { name: /^Peach,/ });
  expect(screen.queryByText('Fig')).toBeNull();
});

test('"Lock editor" leaves the editor and asks for the passphrase next time', async () => {
  await renderEditor();
  await press(/^Lock editor/);
  await press(/^Editor/);
  await expectText('Enter the passphrase');
});
