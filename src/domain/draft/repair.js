import { indexBy } from '../../utils/collections';
import { findRow, getRowId } from '../diff/edits';
import { applyChanges } from '../diff/rowChanges';
import { getCascadingChildren, getChildren, getParents } from './references';

export const getMissingParents = (bundle, table, row) =>
  getParents(table, row).filter(
    parent => !findRow(bundle, parent.table, parent.key),
  );

/** Separates the changes whose row would refer to a missing row. */
export const separateOrphans = (changes, bundle) => {
  const changedBundle = applyChanges(bundle, changes);
  const orphans = new Set(
    changes.filter(
      ({ table, after }) =>
        after && getMissingParents(changedBundle, table, after).length > 0,
    ),
  );
  if (orphans.size === 0) {
    return { changes, orphans: [] };
  }
  const remainder = separateOrphans(
    changes.filter(change => !orphans.has(change)),
    bundle,
  );
  return { ...remainder, orphans: [...orphans, ...remainder.orphans] };
};

/** Returns the removals in `removalsById` that `removal` cascades from. */
export const getParentRemovals = (removal, removalsById) =>
  getParents(removal.table, removal.before)
    .filter(parent => parent.isCascading)
    .map(parent => removalsById.get(getRowId(parent)))
    .filter(Boolean);

export const indexRemovals = changes =>
  indexBy(
    changes.filter(change => !change.after),
    getRowId,
  );

const getRootRemovals = (removal, removalsById) => {
  const parents = getParentRemovals(removal, removalsById);
  return parents.length === 0
    ? [removal]
    : parents.flatMap(parent => getRootRemovals(parent, removalsById));
};

/** Returns `roots` and the removals that cascade from `roots` alone. */
const getCascade = (roots, removalsById, bundle) => {
  const cascade = new Set(roots);
  // A Set's iterator also visits the items that the loop adds.
  for (const removal of cascade) {
    getCascadingChildren(bundle, removal)
      .map(child => removalsById.get(getRowId(child)))
      .filter(
        child =>
          child &&
          getParentRemovals(child, removalsById).every(parent =>
            cascade.has(parent),
          ),
      )
      .forEach(child => cascade.add(child));
  }
  return cascade;
};

/**
 * Takes `removals` out of `changes`, and any other removal whose row is still
 * referred to. A cascade is canceled whole, so that a product that stays keeps
 * its ingredients and targets. `roots` are the removals that began them.
 */
export const cancelRemovals = (changes, bundle, removals) => {
  const removalsById = indexRemovals(changes);
  const roots = new Set(
    removals.flatMap(removal => getRootRemovals(removal, removalsById)),
  );
  const cascade = getCascade(roots, removalsById, bundle);
  const keptChanges = changes.filter(change => !cascade.has(change));
  const changedBundle = applyChanges(bundle, keptChanges);
  const blockedRemovals = keptChanges.filter(
    change => !change.after && getChildren(changedBundle, change).length > 0,
  );
  return blockedRemovals.length === 0
    ? { changes: keptChanges, roots: [...roots] }
    : cancelRemovals(changes, bundle, [...removals, ...blockedRemovals]);
};
