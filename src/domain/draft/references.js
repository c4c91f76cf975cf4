import { uniqueBy } from '../../utils/collections';
import { memoize, memoizeWeakly } from '../../utils/memoize';
import { getRowKey } from '../bundleTables';
import { createCatalog } from '../catalog';
import { getRowId } from '../diff/edits';

// Removing a parent removes its children, except that an ingredient must stay
// for as long as a product contains it.
const REFERENCES = [
  ['pests', 'cropId', 'crops'],
  ['pestContents', 'pestId', 'pests'],
  ['galleryImages', 'pestId', 'pests'],
  ['efficacies', 'pestId', 'pests'],
  ['efficacies', 'ingredientId', 'activeIngredients'],
  ['tradeProducts', 'cropId', 'crops'],
  ['productIngredients', 'productId', 'tradeProducts'],
  ['productIngredients', 'ingredientId', 'activeIngredients', false],
  ['productTargets', 'productId', 'tradeProducts'],
  ['productTargets', 'pestId', 'pests'],
].map(([table, field, parentTable, isCascading = true]) => ({
  table,
  field,
  parentTable,
  isCascading,
}));

const getCatalog = memoizeWeakly(createCatalog);

const getParentFinder = memoize(table =>
  memoizeWeakly(row =>
    REFERENCES.filter(
      reference => reference.table === table && row[reference.field],
    ).map(({ field, parentTable, isCascading }) => ({
      table: parentTable,
      key: row[field],
      isCascading,
    })),
  ),
);

/** Returns `{ table, key, isCascading }` for each row that `row` refers to. */
export const getParents = (table, row) => getParentFinder(table)(row);

/** Returns `{ table, key, row, isCascading }` for each row that refers to `parent`. */
export const getChildren = (bundle, parent) =>
  REFERENCES.filter(({ parentTable }) => parentTable === parent.table).flatMap(
    ({ table, field, isCascading }) =>
      getCatalog(bundle)
        .findRows(table, field, parent.key)
        .map(row => ({ table, key: getRowKey(table, row), row, isCascading })),
  );

export const getCascadingChildren = (bundle, parent) =>
  getChildren(bundle, parent).filter(child => child.isCascading);

/** Returns the edits that remove a row and everything that cascades from it. */
export const getRemovalEdits = (bundle, table, key) =>
  uniqueBy(
    [
      { table, key, row: null },
      ...getCascadingChildren(bundle, { table, key }).flatMap(child =>
        getRemovalEdits(bundle, child.table, child.key),
      ),
    ],
    getRowId,
  );
