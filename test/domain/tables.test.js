import { createCatalog } from '../../src/domain/catalog';
import {
  getIngredientProductRows,
  getIngredientRows,
  getProductSortKeys,
  getTradeNameRows,
  indexCropProducts,
  sortRows,
} from '../../src/domain/tables';
import { createBundle, createProduct } from '../fixtures/bundle';

const catalog = createCatalog(createBundle());
const brownRot = catalog.getPest('brown-rot');
const getIds = rows => rows.map(row => row.id);

const sortProducts = (fieldSets, columnId, direction) =>
  sortRows(fieldSets.map(createProduct), getProductSortKeys(catalog), {
    columnId,
    direction,
  });

test('lists an ingredient that is only in a product for the pest as not rated', () => {
  expect(getIngredientRows(catalog, brownRot)[0]).toMatchObject({
    id: 'bacillus',
    rating: null,
  });
});

test('lists a rated ingredient that is in no product for the pest', () => {
  const withoutProducts = createCatalog(createBundle({ productTargets: [] }));
  expect(getIds(getIngredientRows(withoutProducts, brownRot))).toEqual([
    'captan',
    'propiconazole',
  ]);
});

test("uses the editor's order as the default order", () => {
  const productTargets = [
    { productId: 'captan-wdg', pestId: 'brown-rot', sortOrder: 1 },
    { productId: 'propiconazole-ec', pestId: 'brown-rot', sortOrder: 0 },
  ];
  const ordered = createCatalog(createBundle({ productTargets }));
  expect(getIds(getTradeNameRows(ordered, brownRot).conventional)).toEqual([
    'propiconazole-ec',
    'captan-wdg',
  ]);
});

test("never lists another crop's directions for an ingredient", () => {
  const rows = getIngredientProductRows(catalog, brownRot, 'captan');
  expect(getIds([...rows.forPest, ...rows.forOtherPests])).toEqual([
    'captan-wdg',
    'captan-4l',
  ]);
});

test.each([
  ['ascending', ['low', 'moderate', 'high', 'unknown']],
  ['descending', ['high', 'moderate', 'low', 'unknown']],
])('sorts toxicity as a scale when %s', (direction, expected) => {
  const fieldSets = ['unknown', 'high', 'low', 'moderate'].map(toxicity => ({
    toxicity,
  }));
  expect(
    sortProducts(fieldSets, 'toxicity', direction).map(row => row.toxicity),
  ).toEqual(expected);
});

test('sorts an unknown PHI after the longest one', () => {
  const fieldSets = [null, 14, 0, 3].map(phiDays => ({ phiDays }));
  expect(
    sortProducts(fieldSets, 'phi', 'ascending').map(row => row.phiDays),
  ).toEqual([0, 3, 14, null]);
});

test('rates a product by its best-rated ingredient', () => {
  const productIngredients = ['captan', 'propiconazole', 'bacillus'].map(
    ingredientId => ({ productId: 'captan-wdg', ingredientId }),
  );
  const premixCatalog = createCatalog(createBundle({ productIngredients }));
  expect(
    premixCatalog.getProductEfficacy('captan-wdg', 'brown-rot'),
  ).toMatchObject({ rating: 4, ingredient: { id: 'propiconazole' } });
});

test('indexing a crop leaves its tables unchanged', () => {
  const sortByIngredients = tableCatalog =>
    sortRows(
      getTradeNameRows(tableCatalog, brownRot).conventional,
      getProductSortKeys(tableCatalog),
      { columnId: 'ingredients', direction: 'descending' },
    );
  const indexedCatalog = createCatalog(createBundle());
  Array.from(indexCropProducts(indexedCatalog, 'peach'));
  expect(sortByIngredients(indexedCatalog)).toEqual(sortByIngredients(catalog));
});

test("sorts by an updated catalog's ingredient names", () => {
  const [product] = catalog.bundle.tradeProducts;
  getProductSortKeys(catalog).ingredients(product);
  const updatedCatalog = createCatalog({
    ...catalog.bundle,
    activeIngredients: catalog.bundle.activeIngredients.map(ingredient => ({
      ...ingredient,
      name: 'Ziram',
    })),
  });
  expect(getProductSortKeys(updatedCatalog).ingredients(product)).toBe('ziram');
});

describe('the pests that tell two products apart', () => {
  const product = catalog.getProduct('captan-wdg');

  test('are listed if the crop has another product of that name', () => {
    const tradeProducts = [
      ...catalog.bundle.tradeProducts,
      { ...product, id: 'namesake' },
    ];
    const withNamesake = createCatalog(createBundle({ tradeProducts }));
    expect(
      withNamesake.getDistinguishingPests(product, 'peach'),
    ).toContainEqual(brownRot);
  });

  test('are not listed for a name that is unique on the crop', () => {
    expect(catalog.getDistinguishingPests(product, 'peach')).toEqual([]);
  });
});
