import { createCatalog } from '../../../src/domain/catalog';
import { applyEdits } from '../../../src/domain/diff/edits';
import { rebaseDraft } from '../../../src/domain/draft/rebase';
import { deleteProduct } from '../../../src/domain/editing/deletions';
import { readProduct, saveProduct } from '../../../src/domain/editing/products';
import { movePestProduct } from '../../../src/domain/editing/reorder';
import { createDraft, getBundle, putRow } from '../../fixtures/draftActions';
import {
  createBundleWithSharedProduct,
  createForm,
  getNames,
} from '../editing/helpers';

const published = createBundleWithSharedProduct();
const base = createCatalog(published);

const rebase = (ownEdits, otherEdits) => {
  const next = { ...applyEdits(published, otherEdits), version: 2 };
  const draft = rebaseDraft(createDraft(published, ownEdits), next);
  return {
    catalog: createCatalog(getBundle(draft, next)),
    conflicts: draft.conflicts,
  };
};

describe('a product with no cropId that two editors split', () => {
  const setPhi = (cropId, phiDays) =>
    saveProduct(
      base,
      createForm('sulfur', readProduct(base, 'sulfur', cropId), { phiDays }),
    );
  const getPhis = (catalog, pestId) =>
    catalog
      .getPestProducts(pestId)
      .filter(({ name }) => name === 'Sulfur')
      .map(({ phiDays }) => phiDays);

  test.each([
    [setPhi('peach', 7), setPhi('apple', 21)],
    [setPhi('apple', 21), setPhi('peach', 7)],
  ])("keeps each editor's PHI on their crop (%#)", (ownEdits, otherEdits) => {
    const { catalog, conflicts } = rebase(ownEdits, otherEdits);
    expect(conflicts).toEqual([]);
    expect(getPhis(catalog, 'peach-scab')).toEqual([7]);
    expect(getPhis(catalog, 'bitter-rot')).toEqual([21]);
  });

  test.each(['peach', 'apple'])('clashes once if both edit %s', cropId => {
    const { catalog, conflicts } = rebase(
      setPhi(cropId, 7),
      setPhi(cropId, 21),
    );
    expect(conflicts).toMatchObject([{ type: 'bothEdited' }]);
    expect(
      catalog.bundle.tradeProducts.filter(({ name }) => name === 'Sulfur'),
    ).toHaveLength(2);
  });
});

describe('an ingredient that two editors added', () => {
  const addCopper = (id, productId, fields) => [
    putRow('activeIngredients', { id, name: 'Copper', ...fields }),
    putRow('productIngredients', { productId, ingredientId: id }),
  ];
  const otherEdits = addCopper('other', 'captan-wdg', {
    groupScheme: 'FRAC',
    fieldEIQ: 30,
  });

  test("becomes one, in both editors' products", () => {
    const { catalog } = rebase(
      addCopper('own', 'captan-4l', { name: 'copper' }),
      otherEdits,
    );
    expect(catalog.getIngredient('own')).toBeUndefined();
    expect(getNames(catalog.getIngredientProducts('other'))).toEqual([
      'Captan 80 WDG',
      'Captan 4L',
    ]);
  });

  test('clashes in a field that they filled differently', () => {
    const { conflicts } = rebase(
      addCopper('own', 'captan-4l', { fieldEIQ: 45 }),
      otherEdits,
    );
    expect(conflicts).toMatchObject([{ key: 'other', fields: ['fieldEIQ'] }]);
  });

  test('stays two if the schemes differ', () => {
    const { catalog } = rebase(
      addCopper('own', 'captan-4l', { groupScheme: 'IRAC' }),
      otherEdits,
    );
    expect(catalog.getIngredient('own')).toBeDefined();
  });
});

describe('a reordered list', () => {
  const moveLast = toIndex => movePestProduct(base, 'brown-rot', 2, toIndex);
  const deletion = deleteProduct(base, 'captan-wdg');

  test('takes the later order when both editors reorder it', () => {
    const { catalog, conflicts } = rebase(moveLast(0), moveLast(1));
    expect(conflicts).toEqual([]);
    expect(getNames(catalog.getPestProducts('brown-rot'))).toEqual([
      'Propiconazole 3.6 EC',
      'Bacillus WP',
      'Captan 80 WDG',
    ]);
  });

  test.each([
    [moveLast(0), deletion],
    [deletion, moveLast(0)],
  ])('loses a deleted row with no conflict (%#)', (ownEdits, otherEdits) => {
    const { catalog, conflicts } = rebase(ownEdits, otherEdits);
    expect(conflicts).toEqual([]);
    expect(getNames(catalog.getPestProducts('brown-rot'))).toEqual([
      'Propiconazole 3.6 EC',
      'Bacillus WP',
    ]);
  });
});
