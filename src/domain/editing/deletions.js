import { getRemovalEdits } from '../draft/references';
import { sortByName } from '../sorting';

export const deletePest = (catalog, id) =>
  getRemovalEdits(catalog.bundle, 'pests', id);

export const deleteProduct = (catalog, id) =>
  getRemovalEdits(catalog.bundle, 'tradeProducts', id);

/** Deletes the crop, its pests and the products that serve no other crop. */
export const deleteCrop = (catalog, id) => [
  ...getRemovalEdits(catalog.bundle, 'crops', id),
  // The cascade misses a product that belongs to the crop by its targets alone.
  ...catalog
    .getCropProducts(id)
    .filter(
      product =>
        !product.cropId && catalog.getProductCropIds(product).length === 1,
    )
    .flatMap(product => deleteProduct(catalog, product.id))
    .filter(edit => edit.table !== 'productTargets'),
];

/** Returns the products that contain the ingredient and so block its deletion. */
export const getBlockingProducts = (catalog, ingredientId) =>
  sortByName(catalog.getIngredientProducts(ingredientId));

/** Gives no edit while `getBlockingProducts` has a product. */
export const deleteIngredient = (catalog, id) =>
  getBlockingProducts(catalog, id).length > 0
    ? []
    : getRemovalEdits(catalog.bundle, 'activeIngredients', id);

/** Ingredients keep the code, which is valid without a group row. */
export const deleteGroup = (catalog, groupKey) =>
  getRemovalEdits(catalog.bundle, 'modeGroups', groupKey);

/** Returns how many rows of each table `edits` remove, and how many `audioClips`. */
export const summarizeDeletion = (catalog, edits) => {
  const counts = {};
  const incrementCount = name => {
    counts[name] = (counts[name] ?? 0) + 1;
  };
  for (const { table, key } of edits) {
    incrementCount(table);
    if (table === 'pestContents' && catalog.getPestContent(key).audioKey) {
      incrementCount('audioClips');
    }
  }
  return counts;
};
