import { getGroupKey } from './groups';

const getId = row => row.id;

const ROW_KEY_GETTERS = {
  crops: getId,
  pests: getId,
  pestContents: row => row.pestId,
  galleryImages: getId,
  modeGroups: row => getGroupKey(row.scheme, row.code),
  activeIngredients: getId,
  efficacies: row => JSON.stringify([row.pestId, row.ingredientId]),
  tradeProducts: getId,
  productIngredients: row => JSON.stringify([row.productId, row.ingredientId]),
  productTargets: row => JSON.stringify([row.productId, row.pestId]),
};

export const TABLE_NAMES = Object.keys(ROW_KEY_GETTERS);

export const EMPTY_BUNDLE = Object.freeze({
  version: 0,
  ...Object.fromEntries(TABLE_NAMES.map(table => [table, []])),
});

/** Returns the string that identifies `row` within `table`. */
export const getRowKey = (table, row) => ROW_KEY_GETTERS[table](row);
