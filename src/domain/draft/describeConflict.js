import { EMPTY_BUNDLE } from '../bundleTables';
import { createComparison } from '../diff/comparison';
import { findRow } from '../diff/edits';
import { getFieldDetails } from '../diff/fieldDetails';
import { getRowTitle } from '../diff/subjects';
import { getProductsBlockingConflict } from './conflicts';

/**
 * Returns what the editor needs to choose a side of `conflict` in `bundle`.
 *
 * - `clashes`: details whose `before` is the catalog's value and `after` the editor's.
 * - `heldEdits`: the editor's edits to something deleted, as `{ table, title, isNew, details }`.
 * - `otherDetails`: how a row that the editor deleted has changed since.
 */
export const describeConflict = (conflict, bundle) => {
  const { table, key, changes, fields, context = EMPTY_BUNDLE } = conflict;
  const comparison = createComparison(context, bundle);
  const { getCropName, findLatestRow } = comparison;
  const [{ before, after }] = changes;
  const currentRow = findRow(bundle, table, key);
  const row = findLatestRow(table, key);
  const type =
    conflict.type === 'bothEdited' && !currentRow
      ? 'editOfDeleted'
      : conflict.type;

  const isShown = field =>
    field !== 'cropId' || currentRow.cropId !== after.cropId;

  const describeHeldEdit = change => ({
    table: change.table,
    title: getRowTitle(change.table, change.after, comparison),
    isNew: !change.before,
    details: change.before
      ? getFieldDetails(change.before, change.after, getCropName)
      : [],
  });

  return {
    type,
    title: row ? getRowTitle(table, row, comparison) : [],
    clashes:
      type === 'bothEdited'
        ? getFieldDetails(
            currentRow,
            after,
            getCropName,
            fields.filter(isShown),
          )
        : [],
    heldEdits: type === 'editOfDeleted' ? changes.map(describeHeldEdit) : [],
    otherDetails:
      type === 'deleteOfEdited'
        ? getFieldDetails(before, currentRow, getCropName)
        : [],
    blockingProducts: getProductsBlockingConflict(conflict, bundle),
  };
};
