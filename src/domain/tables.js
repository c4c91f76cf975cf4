import { uniqueBy } from '../utils/collections';
import { memoizeWeakly } from '../utils/memoize';
import { getIntervalHours, getPhi, getRei } from './intervals';
import { getTextSortKey, sortBy, sortByName } from './sorting';
import { getToxicityRank } from './toxicity';

const joinField = (items, field, separator) =>
  items.map(item => item[field]).join(separator);

export const INGREDIENT_SORT_KEYS = {
  name: row => getTextSortKey(row.name),
  group: row => getTextSortKey(joinField(row.groups, 'code', '+')),
  efficacy: row => row.rating,
  eiq: row => row.fieldEIQ,
};

export const getIngredientNames = (catalog, productId) =>
  joinField(catalog.getProductIngredients(productId), 'name', ' + ');

/** Returns the sort key of each column. A product table's rows are the products. */
export const getProductSortKeys = memoizeWeakly(catalog => ({
  name: product => getTextSortKey(product.name),
  ingredients: memoizeWeakly(product =>
    getTextSortKey(getIngredientNames(catalog, product.id)),
  ),
  rate: product => getTextSortKey(product.rateText?.trim()),
  phi: product => getIntervalHours(getPhi(product)),
  rei: product => getIntervalHours(getRei(product)),
  toxicity: product => getToxicityRank(product.toxicity),
}));

/**
 * Fills the lookup indexes and sort key caches that the crop's product tables
 * read, one product a step. A table does not depend on it, but opens sooner.
 */
export function* indexCropProducts(catalog, cropId) {
  const sortKeys = Object.values(getProductSortKeys(catalog));
  const targets = catalog
    .getCropPests(cropId)
    .flatMap(pest => catalog.findRows('productTargets', 'pestId', pest.id));
  for (const { productId } of uniqueBy(targets, target => target.productId)) {
    sortKeys.forEach(getSortKey => getSortKey(catalog.getProduct(productId)));
    yield;
  }
}

/** Orders `rows` by `sort` (`{ columnId, direction }`), or not at all if it is null. */
export const sortRows = (rows, sortKeys, sort) =>
  sort ? sortBy(rows, sortKeys[sort.columnId], sort.direction) : rows;

export const getIngredientRows = (catalog, pest) =>
  catalog.getPestIngredients(pest.id).map(ingredient => ({
    id: ingredient.id,
    name: ingredient.name,
    groups: catalog.getIngredientGroups(ingredient, pest.kind),
    rating: catalog.getRating(pest.id, ingredient.id),
    fieldEIQ: ingredient.fieldEIQ ?? null,
  }));

/** Returns each group that appears in `ingredientRows` once, in code order. */
export const getLegendGroups = ingredientRows =>
  sortBy(
    uniqueBy(
      ingredientRows.flatMap(row => row.groups),
      group => group.key,
    ),
    group => getTextSortKey(`${group.scheme} ${group.code}`),
  );

export const getTradeNameRows = (catalog, pest) => {
  const products = catalog.getPestProducts(pest.id);
  return {
    conventional: products.filter(product => !product.organic),
    organic: products.filter(product => product.organic),
  };
};

/**
 * Returns the products that contain the ingredient: those for `pest`, and those
 * for its crop's other pests. Another crop's directions are never included.
 */
export const getIngredientProductRows = (catalog, pest, ingredientId) => {
  const products = new Set(catalog.getIngredientProducts(ingredientId));
  const forPest = catalog
    .getPestProducts(pest.id)
    .filter(product => products.has(product));
  forPest.forEach(product => products.delete(product));
  const forOtherPests = [...products].filter(product =>
    catalog
      .getProductPests(product.id)
      .some(({ cropId }) => cropId === pest.cropId),
  );
  return { forPest, forOtherPests: sortByName(forOtherPests) };
};
