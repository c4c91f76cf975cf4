import { createCatalog } from '../../../src/domain/catalog';
import {
  deleteCrop,
  deleteIngredient,
  deletePest,
  deleteProduct,
  getBlockingProducts,
  summarizeDeletion,
} from '../../../src/domain/editing/deletions';
import {
  applyToCatalog,
  createBundleWithSharedProduct,
  getNames,
} from './helpers';

const catalog = createCatalog(createBundleWithSharedProduct());

test('a pest goes with its content, images, ratings and targets, but not its products', () => {
  expect(summarizeDeletion(catalog, deletePest(catalog, 'brown-rot'))).toEqual({
    pests: 1,
    pestContents: 1,
    audioClips: 1,
    galleryImages: 1,
    efficacies: 2,
    productTargets: 3,
  });
});

test('a crop goes with its pests and products, but not one that another crop uses', () => {
  const edited = applyToCatalog(catalog, deleteCrop(catalog, 'peach'));
  expect(getNames(edited.bundle.pests)).toEqual(['Bitter rot']);
  expect(getNames(edited.bundle.tradeProducts)).toEqual([
    'Captan 50W',
    'Sulfur',
  ]);
});

test('a product with no cropId goes with the last crop that uses it', () => {
  const appleOnly = applyToCatalog(catalog, deleteCrop(catalog, 'peach'));
  expect(
    summarizeDeletion(appleOnly, deleteCrop(appleOnly, 'apple')),
  ).toMatchObject({ tradeProducts: 2, productTargets: 2 });
});

test('an ingredient in use is not deleted, and its products are listed', () => {
  expect(deleteIngredient(catalog, 'captan')).toEqual([]);
  expect(getNames(getBlockingProducts(catalog, 'captan'))).toEqual([
    'Captan 4L',
    'Captan 50W',
    'Captan 80 WDG',
  ]);
});

test('an unused ingredient goes with its ratings', () => {
  const source = applyToCatalog(catalog, deleteProduct(catalog, 'phosmet-w'));
  expect(
    summarizeDeletion(source, deleteIngredient(source, 'phosmet')),
  ).toEqual({ activeIngredients: 1, efficacies: 1 });
});
