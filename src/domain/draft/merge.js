import { groupBy, indexBy } from '../../utils/collections';
import { findRow, getRowId } from '../diff/edits';
import { applyChanges, areRowsEqual, isEffective } from '../diff/rowChanges';
import { collectContext } from './context';
import { mergeRow } from './mergeRow';
import { cancelRemovals, getMissingParents, separateOrphans } from './repair';

/**
 * An edit that is held outside the draft bundle until the editor chooses a side.
 *
 * @typedef {object} Conflict
 * @property {'bothEdited'|'editOfDeleted'|'deleteOfEdited'} type
 * @property {string} table
 * @property {string} key The row that both edited, or that one side deleted.
 * @property {import('../diff/rowChanges').RowChange[]} changes The held changes.
 * @property {string[]} [fields] For `bothEdited`, the fields that clash.
 * @property {object} [context] The rows around `changes`; see `collectContext`.
 */

const findDeletedAncestor = ({ table, key }, source, bundle) => {
  const row = findRow(source, table, key);
  const [parent] = row ? getMissingParents(bundle, table, row) : [];
  return parent ? findDeletedAncestor(parent, source, bundle) : { table, key };
};

const createEditOfDeletedConflicts = (orphans, source, bundle) => {
  const getAncestor = change => findDeletedAncestor(change, source, bundle);
  return [
    ...groupBy(orphans, change => getRowId(getAncestor(change))).values(),
  ].map(changes => ({
    type: 'editOfDeleted',
    ...getAncestor(changes[0]),
    changes,
    context: collectContext(source, changes),
  }));
};

const createRowConflict = (type, change) => ({
  type,
  table: change.table,
  key: change.key,
  changes: [change],
});

const mergeRows = (changes, source, target) => {
  const result = { changes: [], orphans: [], removals: [], conflicts: [] };
  for (const change of changes) {
    const currentRow = findRow(target, change.table, change.key);
    const rebasedChange = { ...change, before: currentRow };
    if (!isEffective(rebasedChange)) {
      continue;
    }
    if (areRowsEqual(change.before, currentRow)) {
      result.changes.push(rebasedChange);
    } else if (!currentRow) {
      result.orphans.push(change);
    } else if (!change.after) {
      result.changes.push(rebasedChange);
      result.removals.push(rebasedChange);
    } else {
      const { row, clashingFields } = mergeRow(change, currentRow);
      result.changes.push({ ...rebasedChange, after: row });
      if (clashingFields.length > 0) {
        result.conflicts.push({
          ...createRowConflict('bothEdited', change),
          fields: clashingFields,
          context: collectContext(source, [change]),
        });
      }
    }
  }
  return { ...result, changes: result.changes.filter(isEffective) };
};

/**
 * Three-way merges `changes` into the bundle `target`. `source` is the bundle,
 * or the context, that they gave when they were made. The returned changes
 * apply to `target` and leave no reference dangling; the rest are conflicts.
 */
export const mergeChanges = (changes, source, target) => {
  const merged = mergeRows(changes, source, target);
  const parented = separateOrphans(merged.changes, target);
  const kept = cancelRemovals(parented.changes, target, merged.removals);
  const changesById = indexBy(changes, getRowId);
  return {
    changes: kept.changes,
    conflicts: [
      ...merged.conflicts,
      ...createEditOfDeletedConflicts(
        [...merged.orphans, ...parented.orphans],
        source,
        applyChanges(target, kept.changes),
      ),
      ...kept.roots.map(root =>
        createRowConflict('deleteOfEdited', changesById.get(getRowId(root))),
      ),
    ],
  };
};
