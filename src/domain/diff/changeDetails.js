import { foldText } from '../sorting';
import { getFieldDetails } from './fieldDetails';
import { findNamesake, hasSecondSchedule } from './namesakes';
import { getChangedFields } from './rowChanges';

const DIRECTION_FIELDS = ['phiDays', 'reiHours', 'rateText'];

const FIELDS_OF_NEW_ROW = {
  modeGroups: ['label'],
  activeIngredients: ['groupCode', 'fieldEIQ'],
  efficacies: ['rating'],
  pests: ['kind'],
};

const createCount = (field, changes) =>
  changes.length > 0 ? [{ type: 'count', field, count: changes.length }] : [];

const filterByTable = (changes, table) =>
  changes.filter(change => change.table === table);

const isAddition = change => !change.before;
const isRemoval = change => !change.after;
const isUpdate = change => change.before && change.after;

const getLinkDetails = (changes, { getName }) =>
  [
    ['ingredientsAdded', 'productIngredients', isAddition],
    ['ingredientsRemoved', 'productIngredients', isRemoval],
    ['targetsAdded', 'productTargets', isAddition],
    ['targetsRemoved', 'productTargets', isRemoval],
  ]
    .map(([field, table, isMatch]) => ({
      type: 'links',
      field,
      names: filterByTable(changes, table)
        .filter(isMatch)
        .map(change => change.after ?? change.before)
        .map(({ ingredientId, pestId }) =>
          pestId
            ? getName('pests', pestId)
            : getName('activeIngredients', ingredientId),
        ),
    }))
    .filter(({ names }) => names.length > 0);

const getImageDetails = changes => {
  const images = filterByTable(changes, 'galleryImages');
  return [
    ...createCount('imagesAdded', images.filter(isAddition)),
    ...createCount('imagesRemoved', images.filter(isRemoval)),
    ...createCount('imagesEdited', images.filter(isUpdate)),
    ...images
      .filter(isUpdate)
      .flatMap(({ before, after }) =>
        getFieldDetails(before, after).filter(
          ({ field }) => field !== 'position',
        ),
      ),
  ];
};

/** Returns the other products of its name that `product` replaces for a pest. */
const findReplacedProducts = (product, { before, after }) => {
  const name = foldText(product.name);
  return after.getProductPests(product.id).flatMap(pest =>
    before
      .findRows('productTargets', 'pestId', pest.id)
      .map(target => before.getProduct(target.productId))
      .filter(other => foldText(other.name) === name)
      .filter(other => !after.getProductPests(other.id).includes(pest)),
  );
};

/** Moving a pest to another row of one name must not hide a shortened interval. */
const getReplacementDetails = (product, comparison) =>
  [...new Set(findReplacedProducts(product, comparison))].flatMap(replaced =>
    getFieldDetails(
      replaced,
      product,
      comparison.getCropName,
      getChangedFields(replaced, product).filter(field => field !== 'cropId'),
    ),
  );

const getNewProductDetails = (product, comparison) => {
  const changedDetails = getReplacementDetails(product, comparison);
  const fields = [...DIRECTION_FIELDS, ...(product.organic ? ['organic'] : [])];
  return [
    ...changedDetails,
    ...getFieldDetails(null, product, comparison.getCropName, fields).filter(
      ({ field }) => !changedDetails.some(detail => detail.field === field),
    ),
  ];
};

const getNewRowDetails = ({ table, after }, comparison) =>
  table === 'tradeProducts'
    ? getNewProductDetails(after, comparison)
    : getFieldDetails(
        null,
        after,
        comparison.getCropName,
        FIELDS_OF_NEW_ROW[table] ?? [],
      ).filter(detail => detail.after !== null || detail.field === 'rating');

const getRemovalDetails = ({ table }, changes, comparison) => {
  const countRows = (field, countedTable) =>
    createCount(field, filterByTable(changes, countedTable));
  switch (table) {
    case 'crops':
      return [
        ...countRows('pestsRemoved', 'pests'),
        ...countRows('productsRemoved', 'tradeProducts'),
      ];
    case 'tradeProducts':
      return getLinkDetails(
        filterByTable(changes, 'productTargets'),
        comparison,
      );
    case 'efficacies':
      return [];
    default:
      return [
        ...getImageDetails(changes),
        ...countRows('ratingsRemoved', 'efficacies'),
        ...countRows('productsUnlisted', 'productTargets'),
      ];
  }
};

const getOmissionDetails = ({ table, key }, { after }) =>
  table === 'tradeProducts'
    ? Object.entries({
        ingredients: after.getProductIngredients(key),
        targets: after.getProductPests(key),
      })
        .filter(([, rows]) => rows.length === 0)
        .map(([field]) => ({ type: 'omission', field }))
    : [];

const getNamesakeDetails = ({ table, before, after }, comparison) =>
  before?.name !== after.name && findNamesake(comparison.after, table, after)
    ? [{ type: 'namesake', field: table }]
    : [];

/** Where a crop has two rows of one name, their pests tell which one changed. */
const getScheduleDetails = (product, { after }) => {
  const names = after.getProductPests(product.id).map(pest => pest.name);
  return names.length > 0 && hasSecondSchedule(after, product)
    ? [{ type: 'links', field: 'targets', names }]
    : [];
};

const getUpdateDetails = ({ table, key }, changes, comparison) => {
  const details = changes
    .filter(change => [table, 'pestContents'].includes(change.table))
    .flatMap(({ before, after }) =>
      getFieldDetails(before ?? {}, after ?? {}, comparison.getCropName),
    );
  if (table !== 'tradeProducts') {
    return details;
  }
  const product = comparison.findLatestRow(table, key);
  const hasNewTargets = filterByTable(changes, 'productTargets').some(
    isAddition,
  );
  return [
    ...details,
    ...(details.length > 0 ? getScheduleDetails(product, comparison) : []),
    ...(hasNewTargets ? getReplacementDetails(product, comparison) : []),
  ];
};

/**
 * Returns the details of the row `changes` of `subject`. `mainChange` is the one
 * to the subject's own row, if there is one.
 */
export const getChangeDetails = (subject, mainChange, changes, comparison) => {
  if (mainChange && isRemoval(mainChange)) {
    return getRemovalDetails(mainChange, changes, comparison);
  }
  return [
    ...(mainChange ? getNamesakeDetails(mainChange, comparison) : []),
    ...(mainChange && isAddition(mainChange)
      ? getNewRowDetails(mainChange, comparison)
      : getUpdateDetails(subject, changes, comparison)),
    ...getImageDetails(changes),
    ...getLinkDetails(changes, comparison),
    ...getOmissionDetails(subject, comparison),
  ];
};
