import fc from 'fast-check';
import { EMPTY_BUNDLE } from '../../../src/domain/bundleTables';
import { createCatalog } from '../../../src/domain/catalog';
import {
  moveCrop,
  moveItem,
  movePest,
  movePestIngredient,
  movePestProduct,
} from '../../../src/domain/editing/reorder';
import { createBundle } from '../../fixtures/bundle';
import { applyToCatalog, getNames } from './helpers';

const catalog = createCatalog(createBundle());

test('moving a pest changes only the two rows that swap', () => {
  expect(
    movePest(catalog, 'peach', 'disease', 1, 0).map(edit => edit.row),
  ).toMatchObject([
    { id: 'peach-scab', sortOrder: 0 },
    { id: 'brown-rot', sortOrder: 1 },
  ]);
});

test('rows after the move stay without a sort order', () => {
  const edits = movePestProduct(catalog, 'brown-rot', 1, 0);
  expect(edits).toHaveLength(2);
  expect(
    getNames(applyToCatalog(catalog, edits).getPestProducts('brown-rot')),
  ).toEqual(['Captan 80 WDG', 'Bacillus WP', 'Propiconazole 3.6 EC']);
});

test('an ingredient that only a product lists can be moved, and stays unrated', () => {
  const edited = applyToCatalog(
    catalog,
    movePestIngredient(catalog, 'brown-rot', 0, 2),
  );
  expect(getNames(edited.getPestIngredients('brown-rot'))).toEqual([
    'Captan',
    'Propiconazole',
    'Bacillus subtilis',
  ]);
  expect(edited.getRating('brown-rot', 'bacillus')).toBeNull();
});

test('any move gives the expected order, whatever the sort orders were', () => {
  const sortOrders = fc.array(fc.option(fc.integer({ min: -3, max: 6 })), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(sortOrders, fc.nat(), fc.nat(), (orders, from, to) => {
      const crops = orders.map((sortOrder, index) => ({
        id: `${index}`,
        name: `Crop ${index}`,
        sortOrder,
      }));
      const source = createCatalog({ ...EMPTY_BUNDLE, crops });
      const indexes = [from % crops.length, to % crops.length];
      const edited = applyToCatalog(source, moveCrop(source, ...indexes));
      expect(getNames(edited.getCrops())).toEqual(
        moveItem(getNames(source.getCrops()), ...indexes),
      );
    }),
    { seed: 1 },
  );
});
