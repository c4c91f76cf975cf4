import { groupBy, indexBy, uniqueBy } from '../utils/collections';
import { memoize, memoizeWeakly } from '../utils/memoize';
import {
  SCHEME_BY_KIND,
  getGroupKey,
  normalizeGroupCode,
  splitGroupCode,
} from './groups';
import { sortBy, sortByEditorOrder, sortByName } from './sorting';

const NO_ROWS = Object.freeze([]);

// Indexes are built on first use and cached by table array, so that launch
// builds none and a draft edit rebuilds only those of the edited table.
const getTableIndexes = memoizeWeakly(rows =>
  memoize(field => groupBy(rows, row => row[field])),
);

const getIdIndex = memoizeWeakly(rows => indexBy(rows, row => row.id));

const getGroupIndex = memoizeWeakly(modeGroups =>
  indexBy(modeGroups, group =>
    getGroupKey(group.scheme, normalizeGroupCode(group.code)),
  ),
);

/**
 * Returns read-only lookups over `bundle`. Lists are in the tables' default
 * order and must not be mutated; a single lookup that misses gives undefined.
 */
export const createCatalog = bundle => {
  const findRows = (table, field, value) =>
    getTableIndexes(bundle[table])(field).get(value) ?? NO_ROWS;

  const getCrop = id => getIdIndex(bundle.crops).get(id);
  const getPest = id => getIdIndex(bundle.pests).get(id);
  const getIngredient = id => getIdIndex(bundle.activeIngredients).get(id);
  const getProduct = id => getIdIndex(bundle.tradeProducts).get(id);
  const getPestContent = pestId =>
    findRows('pestContents', 'pestId', pestId)[0];

  const getCrops = memoize(() => sortByEditorOrder(bundle.crops));

  const getCropPests = memoize(cropId =>
    sortByEditorOrder(findRows('pests', 'cropId', cropId)),
  );

  const getPestsOfKind = (cropId, kind) =>
    getCropPests(cropId).filter(pest => pest.kind === kind);

  const getPestImages = memoize(pestId =>
    sortBy(
      findRows('galleryImages', 'pestId', pestId),
      image => image.position,
    ),
  );

  const getPestThumbnailKey = pest =>
    pest.thumbKey ?? getPestImages(pest.id)[0]?.key ?? null;

  const getProductIngredients = memoize(productId =>
    findRows('productIngredients', 'productId', productId).map(link =>
      getIngredient(link.ingredientId),
    ),
  );

  const getIngredientProducts = ingredientId =>
    findRows('productIngredients', 'ingredientId', ingredientId).map(link =>
      getProduct(link.productId),
    );

  const getProductPests = productId =>
    findRows('productTargets', 'productId', productId).map(target =>
      getPest(target.pestId),
    );

  const getProductCropPests = (productId, cropId) =>
    getProductPests(productId).filter(pest => pest.cropId === cropId);

  /** Returns the crops that the directions are for: one, if `product` has `cropId`. */
  const getProductCropIds = product =>
    product.cropId
      ? [product.cropId]
      : [...new Set(getProductPests(product.id).map(pest => pest.cropId))];

  /** Returns the products that have directions for the crop, by name. */
  const getCropProducts = memoize(cropId =>
    sortByName(
      bundle.tradeProducts.filter(product =>
        getProductCropIds(product).includes(cropId),
      ),
    ),
  );

  const getCropProductsByName = memoize(cropId =>
    groupBy(getCropProducts(cropId), product => product.name),
  );

  /** Returns the product's pests if another product of the crop has its name, else none. */
  const getDistinguishingPests = (product, cropId) =>
    getCropProductsByName(cropId).get(product.name)?.length > 1
      ? getProductCropPests(product.id, cropId)
      : NO_ROWS;

  /** Returns the pests whose ingredient table lists the ingredient. */
  const getIngredientPests = ingredientId => [
    ...new Set([
      ...findRows('efficacies', 'ingredientId', ingredientId).map(efficacy =>
        getPest(efficacy.pestId),
      ),
      ...getIngredientProducts(ingredientId).flatMap(product =>
        getProductPests(product.id),
      ),
    ]),
  ];

  const getPestProducts = memoize(pestId => {
    const products = getIdIndex(bundle.tradeProducts);
    const getTargetProduct = target => products.get(target.productId);
    return sortByEditorOrder(findRows('productTargets', 'pestId', pestId), {
      getName: target => getTargetProduct(target).name,
    }).map(getTargetProduct);
  });

  const getPestEfficacies = memoize(pestId =>
    indexBy(findRows('efficacies', 'pestId', pestId), row => row.ingredientId),
  );

  /** Returns the rating from 0 to 4, or null if the ingredient is not rated. */
  const getRating = (pestId, ingredientId) =>
    getPestEfficacies(pestId).get(ingredientId)?.rating ?? null;

  /** Returns the ingredients rated for the pest or in a product that targets it. */
  const getPestIngredients = memoize(pestId => {
    const efficacies = getPestEfficacies(pestId);
    const ingredients = new Set([...efficacies.keys()].map(getIngredient));
    for (const product of getPestProducts(pestId)) {
      getProductIngredients(product.id).forEach(item => ingredients.add(item));
    }
    return sortByEditorOrder([...ingredients], {
      getSortOrder: ingredient => efficacies.get(ingredient.id)?.sortOrder,
    });
  });

  /** Returns the product's best-rated ingredient as `{ rating, ingredient }`, or null. */
  const getProductEfficacy = (productId, pestId) => {
    const efficacies = getProductIngredients(productId)
      .map(ingredient => ({
        ingredient,
        rating: getRating(pestId, ingredient.id),
      }))
      .filter(efficacy => efficacy.rating !== null);
    return sortBy(efficacies, item => item.rating, 'descending')[0] ?? null;
  };

  const resolveGroup = (scheme, code) => {
    const groups = getGroupIndex(bundle.modeGroups);
    const key = getGroupKey(scheme, code);
    const row = groups.get(key) ?? groups.get(getGroupKey(null, code));
    return {
      key,
      scheme,
      code,
      label: row?.label?.trim() || null,
      colorHex: row?.colorHex ?? null,
    };
  };

  const getGroupsByScheme = memoize(scheme =>
    memoize(groupCode =>
      splitGroupCode(groupCode).map(code => resolveGroup(scheme, code)),
    ),
  );

  /**
   * Returns `{ key, scheme, code, label, colorHex }` for each group of
   * `ingredient`, and none if its group is unknown. A code with no group row
   * has a null label and color. `kind` gives the scheme if the row lacks one.
   */
  const getIngredientGroups = (ingredient, kind) =>
    getGroupsByScheme(ingredient.groupScheme ?? SCHEME_BY_KIND[kind] ?? null)(
      ingredient.groupCode,
    );

  const getProductGroups = (productId, kind) =>
    uniqueBy(
      getProductIngredients(productId).flatMap(ingredient =>
        getIngredientGroups(ingredient, kind),
      ),
      group => group.key,
    );

  return {
    bundle,
    findRows,
    getCrop,
    getCropPests,
    getCropProducts,
    getCrops,
    getDistinguishingPests,
    getIngredient,
    getIngredientGroups,
    getIngredientPests,
    getIngredientProducts,
    getPest,
    getPestContent,
    getPestImages,
    getPestIngredients,
    getPestProducts,
    getPestThumbnailKey,
    getPestsOfKind,
    getProduct,
    getProductCropIds,
    getProductCropPests,
    getProductEfficacy,
    getProductGroups,
    getProductIngredients,
    getProductPests,
    getRating,
  };
};
