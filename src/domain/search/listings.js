import { groupBy, uniqueBy } from '../../utils/collections';
import { sortBy, sortByEditorOrder, sortByName } from '../sorting';
import { getNameKey } from '../sprayLog/records';

/** Returns the crops of `cropIds` in the editor's order, `currentCropId` first. */
export const sortCrops = (catalog, cropIds, currentCropId) =>
  sortBy(
    catalog.getCrops().filter(crop => cropIds.includes(crop.id)),
    crop => (crop.id === currentCropId ? 0 : 1),
  );

/** Returns the groups of `ingredient`, under each scheme that `pests` imply. */
export const getListedGroups = (catalog, ingredient, pests) =>
  uniqueBy(
    [...new Set(pests.map(pest => pest.kind))].flatMap(kind =>
      catalog.getIngredientGroups(ingredient, kind),
    ),
    group => group.key,
  );

/**
 * Returns `{ crop, product, pests }` for each set of directions sold under
 * `productName`, those of `currentCropId` first.
 */
export const getProductListings = (catalog, productName, currentCropId) => {
  const nameKey = getNameKey(productName);
  const products = catalog.bundle.tradeProducts.filter(
    product => getNameKey(product.name) === nameKey,
  );
  const cropIds = products.flatMap(item => catalog.getProductCropIds(item));
  return sortCrops(catalog, cropIds, currentCropId).flatMap(crop =>
    products
      .filter(product => catalog.getProductCropIds(product).includes(crop.id))
      .map(product => ({
        crop,
        product,
        pests: sortByEditorOrder(
          catalog.getProductCropPests(product.id, crop.id),
        ),
      })),
  );
};

/**
 * Returns `{ crop, targets }` for each crop that lists `ingredientId`, with
 * `currentCropId` first. `targets` holds `{ pest, rating }`, best rated first.
 */
export const getIngredientListings = (catalog, ingredientId, currentCropId) => {
  const targetsByCropId = groupBy(
    sortByName(catalog.getIngredientPests(ingredientId)).map(pest => ({
      pest,
      rating: catalog.getRating(pest.id, ingredientId),
    })),
    target => target.pest.cropId,
  );
  return sortCrops(catalog, [...targetsByCropId.keys()], currentCropId).map(
    crop => ({
      crop,
      targets: sortBy(
        targetsByCropId.get(crop.id),
        target => target.rating,
        'descending',
      ),
    }),
  );
};
