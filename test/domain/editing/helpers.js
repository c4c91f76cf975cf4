import { createCatalog } from '../../../src/domain/catalog';
import { applyEdits } from '../../../src/domain/diff/edits';
import { createBundle, createProduct } from '../../fixtures/bundle';

export const applyToCatalog = (catalog, edits) =>
  createCatalog(applyEdits(catalog.bundle, edits));

export const createForm = (id, initialValues, changedValues) => ({
  id,
  initialValues,
  values: { ...initialValues, ...changedValues },
});

export const getNames = rows => rows.map(row => row.name);

/** Adds "sulfur", a product with no `cropId` that targets peach and apple pests. */
export const createBundleWithSharedProduct = () => {
  const bundle = createBundle();
  return {
    ...bundle,
    tradeProducts: [
      ...bundle.tradeProducts,
      createProduct({
        id: 'sulfur',
        name: 'Sulfur',
        cropId: undefined,
        phiDays: 1,
        labelUrl: 'label',
      }),
    ],
    productIngredients: [
      ...bundle.productIngredients,
      { productId: 'sulfur', ingredientId: 'bacillus' },
    ],
    productTargets: [
      ...bundle.productTargets,
      { productId: 'sulfur', pestId: 'peach-scab' },
      { productId: 'sulfur', pestId: 'bitter-rot', sortOrder: 3 },
    ],
  };
};
