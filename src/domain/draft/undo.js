import { getRowId } from '../diff/edits';
import { applyChanges } from '../diff/rowChanges';
import { getDraftChanges, getDraftContext, replaceChanges } from './draft';
import { mergeIntoDraft } from './editDraft';
import {
  cancelRemovals,
  getParentRemovals,
  indexRemovals,
  separateOrphans,
} from './repair';

/** Drops the rows that are no longer changed from each import's record. */
export const pruneImports = draft => {
  const changedIds = new Set(
    [
      ...getDraftChanges(draft),
      ...draft.conflicts.flatMap(conflict => conflict.changes),
    ].map(getRowId),
  );
  const imports = draft.imports
    .map(({ name, rowIds, priorChanges }) => ({
      name,
      rowIds: rowIds.filter(rowId => changedIds.has(rowId)),
      priorChanges: priorChanges.filter(change =>
        changedIds.has(getRowId(change)),
      ),
    }))
    .filter(({ rowIds }) => rowIds.length > 0);
  return { ...draft, imports };
};

const revertRows = (draft, published, rowIds) => {
  const rowIdSet = new Set(rowIds);
  const isReverted = change => rowIdSet.has(getRowId(change));
  const { changes } = separateOrphans(
    getDraftChanges(draft).filter(
      change => !(change.after && isReverted(change)),
    ),
    published,
  );
  const removalsById = indexRemovals(changes);
  // A row whose parent stays removed stays removed with it.
  const isRestored = removal =>
    isReverted(removal) &&
    getParentRemovals(removal, removalsById).every(isRestored);
  const keptChanges = changes.filter(
    change => change.after || !isRestored(change),
  );
  return replaceChanges(
    draft,
    published,
    cancelRemovals(keptChanges, published, []).changes,
  );
};

/**
 * Returns the rows of `changes` to their published state. To keep references
 * whole, it also undoes what depends on an undone addition, and any removal of
 * a row that a returning row refers to.
 */
export const undoChanges = (draft, published, changes) =>
  pruneImports(revertRows(draft, published, changes.map(getRowId)));

/**
 * Returns each row of the last import to its state before that import. An edit
 * to another row that depends on an imported one is held as a conflict.
 */
export const undoImport = (draft, published) => {
  const { rowIds, priorChanges } = draft.imports[draft.imports.length - 1];
  const rowIdSet = new Set(rowIds);
  const revertedDraft = revertRows(
    {
      ...draft,
      imports: draft.imports.slice(0, -1),
      conflicts: draft.conflicts.filter(
        ({ changes }) =>
          !changes.every(change => rowIdSet.has(getRowId(change))),
      ),
    },
    published,
    rowIds,
  );
  const keptIds = new Set(getDraftChanges(revertedDraft).map(getRowId));
  const dependentChanges = getDraftChanges(draft).filter(
    change => !keptIds.has(getRowId(change)) && !rowIdSet.has(getRowId(change)),
  );
  return mergeIntoDraft(
    revertedDraft,
    published,
    [...priorChanges, ...dependentChanges],
    applyChanges(getDraftContext(draft), priorChanges),
  );
};
