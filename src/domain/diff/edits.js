import { groupBy, indexBy } from '../../utils/collections';
import { getRowKey } from '../bundleTables';

/**
 * @typedef {{ table: string, key: string }} RowAddress
 * @typedef {RowAddress & { row: ?object }} RowEdit A null `row` removes.
 */

const indexesByRows = new WeakMap();

/** Returns a Map from key to row, cached for as long as the table's array lives. */
export const getRowIndex = (bundle, table) => {
  const rows = bundle[table];
  if (!indexesByRows.has(rows)) {
    indexesByRows.set(
      rows,
      indexBy(rows, row => getRowKey(table, row)),
    );
  }
  return indexesByRows.get(rows);
};

export const findRow = (bundle, table, key) =>
  getRowIndex(bundle, table).get(key) ?? null;

/** Returns a string that identifies a row across all tables. */
export const getRowId = ({ table, key }) => `${table}/${key}`;

/** Returns `bundle` with `edits` applied. An untouched table keeps its array. */
export const applyEdits = (bundle, edits) => {
  const editedBundle = { ...bundle };
  for (const [table, tableEdits] of groupBy(edits, edit => edit.table)) {
    const rowsByKey = new Map(getRowIndex(bundle, table));
    for (const { key, row } of tableEdits) {
      if (row) {
        rowsByKey.set(key, row);
      } else {
        rowsByKey.delete(key);
      }
    }
    editedBundle[table] = [...rowsByKey.values()];
    indexesByRows.set(editedBundle[table], rowsByKey);
  }
  return editedBundle;
};
