import { createCatalog } from '../../../src/domain/catalog';
import {
  copyProductToCrop,
  readProduct,
  saveProduct,
} from '../../../src/domain/editing/products';
import {
  addProductToPest,
  removeProductFromPest,
} from '../../../src/domain/editing/targets';
import {
  applyToCatalog,
  createBundleWithSharedProduct,
  createForm,
  getNames,
} from './helpers';

const catalog = createCatalog(createBundleWithSharedProduct());

const editProduct = (id, cropId, changedValues) =>
  applyToCatalog(
    catalog,
    saveProduct(
      catalog,
      createForm(id, readProduct(catalog, id, cropId), changedValues),
    ),
  );

test('saves ingredients and pests', () => {
  const edited = editProduct('captan-wdg', 'peach', {
    ingredientIds: ['captan', 'propiconazole'],
    pestIds: ['peach-scab'],
  });
  expect(getNames(edited.getProductIngredients('captan-wdg'))).toEqual([
    'Captan',
    'Propiconazole',
  ]);
  expect(getNames(edited.getProductPests('captan-wdg'))).toEqual([
    'Peach scab',
  ]);
});

test('a PHI of 0 can be blanked', () => {
  expect(
    editProduct('captan-wdg', 'peach', { phiDays: null }).getProduct(
      'captan-wdg',
    ).phiDays,
  ).toBeNull();
});

test('removing a product from one pest keeps the product and its other pests', () => {
  const edited = applyToCatalog(
    catalog,
    removeProductFromPest(catalog, 'sulfur', 'peach-scab'),
  );
  expect(getNames(edited.getProductPests('sulfur'))).toEqual(['Bitter rot']);
});

test('a product can be added to a pest of its own crop only', () => {
  expect(addProductToPest(catalog, 'captan-wdg', 'peach-scab')).toHaveLength(1);
  expect(addProductToPest(catalog, 'captan-wdg', 'bitter-rot')).toEqual([]);
});

test('a copy for a second crop has the identity and none of the directions', () => {
  const values = copyProductToCrop(catalog, 'phosmet-w', 'apple');
  const edited = applyToCatalog(
    catalog,
    saveProduct(
      catalog,
      createForm('copy', values, { pestIds: ['bitter-rot'] }),
    ),
  );
  expect(edited.getProduct('copy')).toMatchObject({
    name: 'Phosmet 70 W',
    toxicity: 'low',
    cropId: 'apple',
    rateText: null,
    phiDays: null,
    reiHours: null,
  });
  expect(getNames(edited.getProductIngredients('copy'))).toEqual(['Phosmet']);
});

describe('a product with no cropId', () => {
  test('is split by crop when its directions change', () => {
    const edited = editProduct('sulfur', 'apple', { phiDays: 30 });
    const findSulfur = pestId =>
      edited
        .getPestProducts(pestId)
        .filter(product => product.name === 'Sulfur');
    expect(findSulfur('bitter-rot')).toMatchObject([
      { id: 'sulfur', cropId: 'apple', phiDays: 30 },
    ]);
    expect(findSulfur('peach-scab')).toMatchObject([
      { id: 'sulfur.peach', cropId: 'peach', phiDays: 1, labelUrl: 'label' },
    ]);
    expect(getNames(edited.getProductIngredients('sulfur.peach'))).toEqual([
      'Bacillus subtilis',
    ]);
  });

  test('stays one row when only its name changes', () => {
    const edited = editProduct('sulfur', 'apple', { name: 'Sulfur 90' });
    expect(getNames(edited.getProductPests('sulfur'))).toEqual([
      'Peach scab',
      'Bitter rot',
    ]);
  });
});
