import { groupBy } from '../../utils/collections';
import { applySplits, getOriginId } from '../editing/productSplits';
import { createComparison } from './comparison';
import { getRowId } from './edits';
import { diffBundles } from './rowChanges';
import { getSubject } from './subjects';

const batchBySubject = (rowChanges, comparison) => {
  const entriesById = groupBy(
    rowChanges.map(change => ({
      change,
      subject: getSubject(change, comparison),
    })),
    ({ subject }) => `${subject.type}/${subject.key}`,
  );
  return [...entriesById].map(([id, entries]) => {
    const changes = entries.map(entry => entry.change);
    const [{ subject }] = entries;
    return {
      id,
      subject,
      comparison,
      shownChanges: changes,
      rowChanges: changes,
    };
  });
};

/** Returns a function that gives one key to all row changes of a split product. */
const createUndoKeyGetter =
  (originIds, { findLatestRow }) =>
  change => {
    const row = change.after ?? change.before;
    const productId = change.table === 'tradeProducts' ? row.id : row.productId;
    const originId =
      productId && getOriginId(findLatestRow('tradeProducts', productId));
    return originIds.has(originId) ? originId : getRowId(change);
  };

/**
 * Returns `{ id, subject, comparison, shownChanges, rowChanges }` for each subject
 * of `rowChanges`. Splitting a product by crop is not shown, but its rows are in
 * the `rowChanges` of the edit that caused it, so that they are undone together.
 */
export const batchChanges = (rowChanges, beforeBundle, afterBundle) => {
  const comparison = createComparison(beforeBundle, afterBundle);
  const { bundle, originIds } = applySplits(beforeBundle, afterBundle);
  if (originIds.size === 0) {
    return batchBySubject(rowChanges, comparison);
  }
  const splitComparison = createComparison(bundle, afterBundle);
  const getUndoKey = createUndoKeyGetter(originIds, splitComparison);
  const changesByUndoKey = groupBy(rowChanges, getUndoKey);
  const batches = batchBySubject(
    diffBundles(bundle, afterBundle),
    splitComparison,
  ).map(batch => ({
    ...batch,
    rowChanges: [...new Set(batch.shownChanges.map(getUndoKey))].flatMap(key =>
      changesByUndoKey.get(key),
    ),
  }));
  const batchedChanges = new Set(batches.flatMap(batch => batch.rowChanges));
  const otherChanges = rowChanges.filter(change => !batchedChanges.has(change));
  return [...batches, ...batchBySubject(otherChanges, comparison)];
};
