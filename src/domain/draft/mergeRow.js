import { ORDER_FIELDS, getChangedFields } from '../diff/rowChanges';

// Fields that are only true together. Half of each editor's directions would
// be a schedule that neither of them read on a label.
const MERGE_UNITS = {
  tradeProducts: [
    ['cropId', 'rateText', 'phiDays', 'phiNote', 'reiHours', 'reiNote'],
  ],
  pests: [['scientificName', 'taxonKey']],
  pestContents: [['audioKey', 'audioSeconds']],
  activeIngredients: [['groupScheme', 'groupCode']],
};

const getMergeUnit = (table, field) =>
  MERGE_UNITS[table]?.find(unit => unit.includes(field)) ?? [field];

const getChangedUnitFields = (table, before, after) => [
  ...new Set(
    getChangedFields(before, after).flatMap(field =>
      getMergeUnit(table, field),
    ),
  ),
];

/** Returns `row` with the values that `source` has for `fields`. */
export const copyFields = (row, source, fields) => ({
  ...row,
  ...Object.fromEntries(
    getChangedFields(row, source)
      .filter(field => fields.includes(field))
      .map(field => [field, source[field]]),
  ),
});

/**
 * Merges a change into `currentRow`, which has also changed since `before`.
 * The result keeps the values of `currentRow` for each of `clashingFields`. An
 * order never clashes: one move renumbers many rows, and the later move wins.
 */
export const mergeRow = ({ table, before, after }, currentRow) => {
  const otherFields = getChangedUnitFields(table, before, currentRow).filter(
    field => !ORDER_FIELDS.includes(field),
  );
  const differingFields = getChangedUnitFields(table, currentRow, after);
  const fields = getChangedUnitFields(table, before, after).filter(field =>
    differingFields.includes(field),
  );
  return {
    row: copyFields(
      currentRow,
      after,
      fields.filter(field => !otherFields.includes(field)),
    ),
    clashingFields: fields.filter(field => otherFields.includes(field)),
  };
};
