import isEqual from 'fast-deep-equal';
import { getRowKey } from '../bundleTables';

export const putRow = (table, row) => ({
  table,
  key: getRowKey(table, row),
  row,
});

export const removeRows = (table, rows) =>
  rows.map(row => ({ table, key: getRowKey(table, row), row: null }));

/** Returns `fields` of `source`, with null for each one that it lacks. */
export const pickFields = (source, fields) =>
  Object.fromEntries(fields.map(field => [field, source?.[field] ?? null]));

/** Returns the entries of `values` that differ from `initialValues`. */
export const getChangedValues = (initialValues, values) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isEqual(value, initialValues[field] ?? null),
    ),
  );

/** Sets `values` on `row` and keeps its other fields. No difference, no edit. */
export const patchRow = (table, row, values) => {
  const changedValues = getChangedValues(row, values);
  return Object.keys(changedValues).length > 0
    ? [putRow(table, { ...row, ...changedValues })]
    : [];
};

/**
 * Saves `fields` of a form. An existing `row` takes only those that differ from
 * `initialValues`, so a newer value of any other field survives. Without `row`,
 * all of them are added to `newRow`.
 */
export const saveFields = (
  table,
  { row, newRow, fields },
  { values, initialValues },
) => {
  const rowValues = pickFields(values, fields);
  return row
    ? patchRow(table, row, getChangedValues(initialValues, rowValues))
    : [putRow(table, { ...newRow, ...rowValues })];
};

export const getNextSortOrder = rows =>
  Math.max(-1, ...rows.map(row => row.sortOrder ?? -1)) + 1;
