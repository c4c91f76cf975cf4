import { isOrderOnly } from './rowChanges';

/**
 * What an editor would say that a row change is about. `table` and `key` are
 * the row that names it; for an order, that is the list's parent.
 *
 * @typedef {object} Subject
 * @property {'crop'|'pest'|'group'|'ingredient'|'product'|'rating'|'cropOrder'|'pestOrder'|'ingredientOrder'|'productOrder'} type
 * @property {?string} table
 * @property {?string} key
 */

const SUBJECT_TYPES = {
  crops: 'crop',
  pests: 'pest',
  modeGroups: 'group',
  activeIngredients: 'ingredient',
  tradeProducts: 'product',
  efficacies: 'rating',
};

const createSubject = (table, key, type = SUBJECT_TYPES[table]) => ({
  type,
  table,
  key,
});

// A pest or product that goes with its crop is part of that crop's removal.
const getCropMemberSubject = (table, key, { findLatestRow, isRemoved }) => {
  const cropId = findLatestRow(table, key)?.cropId;
  return cropId && isRemoved('crops', cropId)
    ? createSubject('crops', cropId)
    : createSubject(table, key);
};

// Ordering a pest's ingredients adds an unrated row for those that have none.
const isAddedForOrder = ({ before, after }, comparison) =>
  before === null &&
  (after.rating ?? null) === null &&
  comparison.before
    .getPestIngredients(after.pestId)
    .some(ingredient => ingredient.id === after.ingredientId);

const getEfficacySubject = (change, comparison) => {
  const { pestId, ingredientId } = change.after ?? change.before;
  if (comparison.isRemoved('pests', pestId)) {
    return getCropMemberSubject('pests', pestId, comparison);
  }
  if (comparison.isRemoved('activeIngredients', ingredientId)) {
    return createSubject('activeIngredients', ingredientId);
  }
  return isOrderOnly(change) || isAddedForOrder(change, comparison)
    ? createSubject('pests', pestId, 'ingredientOrder')
    : createSubject('efficacies', change.key);
};

const getTargetSubject = (change, comparison) => {
  const { pestId, productId } = change.after ?? change.before;
  if (isOrderOnly(change)) {
    return createSubject('pests', pestId, 'productOrder');
  }
  return comparison.isRemoved('pests', pestId) &&
    !comparison.isRemoved('tradeProducts', productId)
    ? getCropMemberSubject('pests', pestId, comparison)
    : getCropMemberSubject('tradeProducts', productId, comparison);
};

/** @returns {Subject} */
export const getSubject = (change, comparison) => {
  const { table, key } = change;
  const row = change.after ?? change.before;
  switch (table) {
    case 'crops':
      return isOrderOnly(change)
        ? createSubject(null, null, 'cropOrder')
        : createSubject(table, key);
    case 'pests':
      return isOrderOnly(change)
        ? createSubject('crops', row.cropId, 'pestOrder')
        : getCropMemberSubject(table, key, comparison);
    case 'pestContents':
    case 'galleryImages':
      return getCropMemberSubject('pests', row.pestId, comparison);
    case 'tradeProducts':
      return getCropMemberSubject(table, key, comparison);
    case 'productIngredients':
      return getCropMemberSubject('tradeProducts', row.productId, comparison);
    case 'efficacies':
      return getEfficacySubject(change, comparison);
    case 'productTargets':
      return getTargetSubject(change, comparison);
    default:
      return createSubject(table, key);
  }
};

const getProductCropIds = (product, { before, after }) => {
  if (product.cropId) {
    return [product.cropId];
  }
  const pests = [before, after].flatMap(catalog =>
    catalog.getProductPests(product.id),
  );
  return [...new Set(pests.map(pest => pest?.cropId))].filter(Boolean);
};

/**
 * Returns `{ name, pestName, cropIds }` for any row. A part of a pest or of a
 * product is named after it. `pestName` is set for a row that links to a pest.
 */
export const getRowNames = (table, row, comparison) => {
  const { findLatestRow, getName } = comparison;
  const pest = row.pestId && findLatestRow('pests', row.pestId);
  const pestCropIds = pest ? [pest.cropId] : [];
  const createNames = (name, cropIds = [], pestName = null) => ({
    name,
    cropIds,
    pestName,
  });
  switch (table) {
    case 'pests':
      return createNames(row.name, [row.cropId]);
    case 'pestContents':
    case 'galleryImages':
      return createNames(pest?.name, pestCropIds);
    case 'modeGroups':
      return createNames([row.scheme, row.code].filter(Boolean).join(' '));
    case 'tradeProducts':
      return createNames(row.name, getProductCropIds(row, comparison));
    case 'productIngredients':
      return createNames(getName('tradeProducts', row.productId));
    case 'efficacies':
      return createNames(
        getName('activeIngredients', row.ingredientId),
        pestCropIds,
        pest?.name,
      );
    case 'productTargets':
      return createNames(
        getName('tradeProducts', row.productId),
        pestCropIds,
        pest?.name,
      );
    default:
      return createNames(row.name);
  }
};

/** Returns the parts of a row's heading, such as ["Brown rot", "Peach"]. */
export const getRowTitle = (table, row, comparison) => {
  const { name, pestName, cropIds } = getRowNames(table, row, comparison);
  return [name, pestName, ...cropIds.map(comparison.getCropName)].filter(
    Boolean,
  );
};
