import { groupBy, indexBy } from '../../utils/collections';
import { findRow, getRowId } from '../diff/edits';
import {
  applyChanges,
  areRowsEqual,
  isEffective,
  isOrderOnly,
} from '../diff/rowChanges';
import { getOriginId } from '../editing/productSplits';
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

// Where two editors split one product by crop, each row derives from the shared one.
const getCommonAncestor = (change, currentRow, changesById) => {
  const { table, before, after } = change;
  const isSameCrop =
    table === 'tradeProducts' &&
    after.cropId &&
    after.cropId === currentRow.cropId;
  const origin =
    isSameCrop &&
    changesById.get(getRowId({ table, key: getOriginId(after) }))?.before;
  return origin && !origin.cropId
    ? { ...origin, id: after.id, cropId: after.cropId }
    : before;
};

const mergeRows = (changesById, source, target) => {
  const result = { changes: [], orphans: [], removals: [], conflicts: [] };
  for (const change of changesById.values()) {
    const currentRow = findRow(target, change.table, change.key);
    const rebasedChange = { ...change, before: currentRow };
    if (!isEffective(rebasedChange) || (!currentRow && isOrderOnly(change))) {
      continue;
    }
    if (areRowsEqual(change.before, currentRow)) {
      result.changes.push(rebasedChange);
    } else if (!currentRow) {
      result.orphans.push(change);
    } else if (!change.after) {
      result.changes.push(rebasedChange);
      if (!isOrderOnly({ before: change.before, after: currentRow })) {
        result.removals.push(rebasedChange);
      }
    } else {
      const before = getCommonAncestor(change, currentRow, changesById);
      const { row, clashingFields } = mergeRow(
        { ...change, before },
        currentRow,
      );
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
  const changesById = indexBy(changes, getRowId);
  const merged = mergeRows(changesById, source, target);
  const parented = separateOrphans(merged.changes, target);
  const kept = cancelRemovals(parented.changes, target, merged.removals);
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
