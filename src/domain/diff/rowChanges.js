import isDeepEqual from 'fast-deep-equal';
import { indexBy, uniqueBy } from '../../utils/collections';
import { TABLE_NAMES } from '../bundleTables';
import { applyEdits, findRow, getRowId, getRowIndex } from './edits';

/**
 * @typedef {object} RowChange
 * @property {string} table
 * @property {string} key
 * @property {?object} before Null for an addition.
 * @property {?object} after Null for a removal.
 */

/** Returns the value of `field`, or null if it is absent or empty text. */
export const getFieldValue = (row, field) =>
  row?.[field] === '' ? null : row?.[field] ?? null;

export const getChangedFields = (before, after) =>
  Object.keys({ ...before, ...after }).filter(
    field =>
      !isDeepEqual(getFieldValue(before, field), getFieldValue(after, field)),
  );

export const areRowsEqual = (first, second) =>
  first === second ||
  (first !== null &&
    second !== null &&
    getChangedFields(first, second).length === 0);

/** The fields that hold a row's index in a list. */
export const ORDER_FIELDS = ['sortOrder', 'position'];

export const isOrderOnly = ({ before, after }) =>
  before !== null &&
  after !== null &&
  getChangedFields(before, after).every(field => ORDER_FIELDS.includes(field));

export const isEffective = ({ before, after }) => !areRowsEqual(before, after);

export const toEdit = ({ table, key, after }) => ({ table, key, row: after });

export const applyChanges = (bundle, changes) =>
  applyEdits(bundle, changes.map(toEdit));

/** Returns the changes that `edits` make to `bundle`. A row's last edit wins. */
export const getEditChanges = (bundle, edits) =>
  uniqueBy(edits, getRowId)
    .map(({ table, key, row }) => ({
      table,
      key,
      before: findRow(bundle, table, key),
      after: row ?? null,
    }))
    .filter(isEffective);

/** Returns `changes` to `bundle` followed by `edits`. Other rows keep their change object. */
export const addEdits = (bundle, changes, edits) => {
  if (edits.length === 0) {
    return changes;
  }
  const changesById = indexBy(changes, getRowId);
  for (const edit of edits) {
    const [change] = getEditChanges(bundle, [edit]);
    if (change) {
      changesById.set(getRowId(edit), change);
    } else {
      changesById.delete(getRowId(edit));
    }
  }
  return [...changesById.values()];
};

const diffTable = (beforeBundle, afterBundle, table) => {
  const keys = new Set([
    ...getRowIndex(beforeBundle, table).keys(),
    ...getRowIndex(afterBundle, table).keys(),
  ]);
  return [...keys]
    .map(key => ({
      table,
      key,
      before: findRow(beforeBundle, table, key),
      after: findRow(afterBundle, table, key),
    }))
    .filter(isEffective);
};

/** Returns the row changes that turn `beforeBundle` into `afterBundle`. */
export const diffBundles = (beforeBundle, afterBundle) =>
  TABLE_NAMES.filter(
    table => beforeBundle[table] !== afterBundle[table],
  ).flatMap(table => diffTable(beforeBundle, afterBundle, table));
