import { foldText } from '../sorting';
import { getFieldDetails } from './fieldDetails';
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
  ];
};

/**
 * Returns the product of the same name that `product` replaces for a pest.
 * Replacing a row, or splitting it by crop, must not hide a shortened interval.
 */
const findReplacedProduct = (product, { before, after }) =>
  after.getProductPests(product.id).flatMap(pest =>
    before
      .getPestProducts(pest.id)
      .filter(other => foldText(other.name) === foldText(product.name))
      .filter(other => !after.getProductPests(other.id).includes(pest)),
  )[0] ?? null;

const getNewProductDetails = (product, comparison) => {
  const replaced = findReplacedProduct(product, comparison);
  const changedDetails = replaced
    ? getFieldDetails(
        replaced,
        product,
        comparison.getCropName,
        getChangedFields(replaced, product).filter(field => field !== 'cropId'),
      )
    : [];
  return [
    ...changedDetails,
    ...getFieldDetails(
      null,
      product,
      comparison.getCropName,
      DIRECTION_FIELDS,
    ).filter(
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
      );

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

/**
 * Returns the details of one subject's row `changes`. `mainChange` is the one
 * to the subject's own row, if there is one.
 */
export const getChangeDetails = (mainChange, changes, comparison) => {
  if (mainChange && isRemoval(mainChange)) {
    return getRemovalDetails(mainChange, changes, comparison);
  }
  const fieldDetails =
    mainChange && isAddition(mainChange)
      ? getNewRowDetails(mainChange, comparison)
      : changes
          .filter(
            change => change === mainChange || change.table === 'pestContents',
          )
          .flatMap(({ before, after }) =>
            getFieldDetails(before ?? {}, after ?? {}, comparison.getCropName),
          );
  return [
    ...fieldDetails,
    ...getImageDetails(changes),
    ...getLinkDetails(changes, comparison),
  ];
};
