import { act, screen, waitFor } from '@testing-library/react-native';
import { applyEdits } from '../../../src/domain/diff/edits';
import { createBundle } from '../../fixtures/bundle';
import { patchProduct } from '../../fixtures/draftActions';
import {
  expectText,
  openPeachDisease,
  renderEditor,
  saveForm,
  typeText,
} from '../../support/editorApp';
import { press } from '../../support/renderApp';

const PHI_LABEL = 'Pre-harvest interval, PHI (days)';
const REI_LABEL = 'Restricted-entry interval, REI (hours)';

const getInputValue = label => screen.getByLabelText(label).props.value;

describe('the pest form', () => {
  beforeEach(async () => {
    await renderEditor();
    await press(/^Peach/);
    await press('Add insect');
  });

  test('shows an error beside a name that is too short', async () => {
    await typeText('Name', 'A');
    await press('Save');
    await expectText('Use at least 2 characters.');
  });

  test('asks before dropping typed text', async () => {
    await typeText('Overview', 'Bores into the trunk.');
    await screen.findByDisplayValue('Bores into the trunk.');
    await press('Back');
    await press('Keep editing');
    expect(getInputValue('Overview')).toBe('Bores into the trunk.');
  });

  test('saves a pest with no overview, which the list then flags', async () => {
    await typeText('Name', 'Borer');
    await saveForm();
    await expectText('Needs an overview');
  });
});

describe('the product form', () => {
  let editor;

  beforeEach(async () => {
    editor = await renderEditor();
    await openPeachDisease('Brown rot');
    await press('Products', 'tab');
  });

  const publishColleagueEdit = async fields => {
    const bundle = createBundle({
      version: 2,
      publishedAt: '2026-03-03T12:00:00Z',
    });
    editor.api.publishBundle(
      applyEdits(bundle, [patchProduct(bundle, 'captan-wdg', fields)]),
    );
    await act(async () => editor.device.network.setOnline(false));
    await act(async () => editor.device.network.setOnline(true));
    await screen.findByText('Growers have version 2', {
      includeHiddenElements: true,
    });
  };

  test('keeps blank and 0 distinct', async () => {
    await press(/^Captan 80 WDG/);
    await typeText(PHI_LABEL, '');
    await typeText(REI_LABEL, '0');
    await saveForm();
    await editor.expectStoredDraft(catalog =>
      expect(catalog.getProduct('captan-wdg')).toMatchObject({
        phiDays: null,
        reiHours: 0,
      }),
    );
  });

  test('refuses an ambiguous number and keeps what was typed', async () => {
    await press(/^Captan 80 WDG/);
    await typeText(REI_LABEL, '1,000');
    await press('Save');
    await expectText(/can be read two ways/);
    expect(getInputValue(REI_LABEL)).toBe('1,000');
  });

  test("starts another crop's product without its directions", async () => {
    await press('Add product');
    await press(/^Captan 50W/, 'radio');
    await expectText(/rate, PHI and REI were not copied/);
    expect(
      ['Name', 'Rate per acre', PHI_LABEL, REI_LABEL].map(getInputValue),
    ).toEqual(['Captan 50W', '', '', '']);
    await saveForm();
    await editor.expectStoredDraft(catalog =>
      expect(catalog.getPestProducts('brown-rot')).toContainEqual(
        expect.objectContaining({
          name: 'Captan 50W',
          cropId: 'peach',
          rateText: '',
          phiDays: null,
        }),
      ),
    );
  });

  test('creates an ingredient without losing what was typed', async () => {
    await press(/^Captan 80 WDG/);
    await typeText('Name', 'Captan Plus');
    await press('Choose ingredients');
    await press('New ingredient');
    await screen.findByRole('heading', { name: 'New ingredient' });
    await typeText('Name', 'Sulfur');
    await press('Save');
    await screen.findByRole('button', { name: 'Remove Sulfur' });
    await saveForm();
    await editor.expectStoredDraft(catalog => {
      expect(catalog.getProduct('captan-wdg').name).toBe('Captan Plus');
      expect(
        catalog.getProductIngredients('captan-wdg').map(({ name }) => name),
      ).toEqual(['Captan', 'Sulfur']);
    });
  });

  test("does not revert a colleague's PHI that arrives while it is open", async () => {
    await press(/^Captan 80 WDG/);
    await typeText('Name', 'Captan Plus');
    await publishColleagueEdit({ phiDays: 21 });
    await saveForm();
    await expectText('Captan Plus');
    await expectText('PHI: 21 days');
  });

  test('says so when a colleague changed the same directions', async () => {
    await press(/^Captan 80 WDG/);
    await typeText(PHI_LABEL, '3');
    await publishColleagueEdit({ phiDays: 21 });
    await press('Save');
    await expectText('This changed while you were editing');
    await press('OK');
    await expectText('1 needs your choice');
  });

  test('stores the form alone while the editor types', async () => {
    await press(/^Captan 80 WDG/);
    await screen.findByLabelText('Name');
    const setMany = jest.spyOn(editor.device.storage, 'setMany');
    setMany.mockClear();
    await typeText('Name', 'Captan Plus');
    await waitFor(() => expect(setMany).toHaveBeenCalled());
    expect(setMany.mock.calls.flatMap(([rows]) => Object.keys(rows))).toEqual([
      'formBackups',
      'formBackups:0',
    ]);
  });
});

test('an ingredient name that is taken is refused', async () => {
  await renderEditor();
  await press(/^Active ingredients/);
  await press('Add ingredient');
  await typeText('Name', 'captan');
  await press('Save');
  await expectText('This ingredient already exists.');
});

describe('groups', () => {
  test('a new code in the ingredient form offers to create its group', async () => {
    const { expectStoredDraft } = await renderEditor();
    await press(/^Active ingredients/);
    await press(/^Captan/);
    await typeText('Group code', 'm04, 11');
    await press('Create group FRAC 11');
    await typeText('Label', 'Strobilurins');
    await press('Blue', 'radio');
    await press('Save');
    await expectText('Strobilurins');
    await saveForm();

    await expectStoredDraft(catalog =>
      expect(
        catalog.getIngredientGroups(catalog.getIngredient('captan')),
      ).toMatchObject([
        { code: 'M4' },
        { code: '11', label: 'Strobilurins', colorHex: '#1D4ED8' },
      ]),
    );
  });

  test('a code that another group has is refused', async () => {
    await renderEditor();
    await press(/^Mode-of-action groups/);
    await press(/^FRAC 3/);
    await typeText('Code', 'm 04');
    await press('Save');
    await expectText('This group already exists.');
  });
});
