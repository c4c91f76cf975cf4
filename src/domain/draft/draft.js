import isDeepEqual from 'fast-deep-equal';
import { groupBy } from '../../utils/collections';
import { memoizeWeakly } from '../../utils/memoize';
import { EMPTY_BUNDLE } from '../bundleTables';
import { applyEdits, findRow } from '../diff/edits';
import {
  applyChanges,
  areRowsEqual,
  getChangedFields,
  addEdits,
} from '../diff/rowChanges';
import { collectContext } from './context';
import { getRenumberingEdits } from './gallery';
import { getParents } from './references';

/**
 * @typedef {object} Draft
 * @property {?string} baseId The bundle that the changes apply to.
 * @property {Object<string, import('../diff/rowChanges').RowChange[]>} changesByTable
 * @property {import('./merge').Conflict[]} conflicts
 * @property {object} context The unchanged rows around the changes; see `collectContext`.
 * @property {object[]} imports The imports that can be undone, oldest first.
 * @property {string} releaseNotes
 * @property {?object} submission The last publish request; see `submission.js`.
 * @property {?object} serverCopy The server's copy that a save would replace.
 */
export const EMPTY_DRAFT = Object.freeze({
  baseId: null,
  changesByTable: {},
  conflicts: [],
  context: EMPTY_BUNDLE,
  imports: [],
  releaseNotes: '',
  submission: null,
  serverCopy: null,
});

/** A restored server can reuse a version number, but not with the same date. */
export const getBundleId = bundle =>
  `${bundle.version}@${bundle.publishedAt ?? ''}`;

export const getDraftChanges = draft =>
  Object.values(draft.changesByTable).flat();

/** Returns a partial bundle of the changed rows and the rows around them. */
export const getDraftContext = draft =>
  applyChanges(draft.context, getDraftChanges(draft));

export const hasUnpublishedWork = draft =>
  getDraftChanges(draft).length > 0 || draft.conflicts.length > 0;

const getTableBuilder = memoizeWeakly(rows =>
  memoizeWeakly(changes => {
    const [{ table }] = changes;
    return applyChanges({ [table]: rows }, changes)[table];
  }),
);

/**
 * Returns `published` with the draft's changes. A table keeps its array, and
 * so its catalog indexes, until its own changes or published rows differ.
 */
export const buildDraftBundle = (published, changesByTable) => ({
  ...published,
  ...Object.fromEntries(
    Object.entries(changesByTable).map(([table, changes]) => [
      table,
      getTableBuilder(published[table])(changes),
    ]),
  ),
});

const groupChangesByTable = (changes, previousChangesByTable) =>
  Object.fromEntries(
    [...groupBy(changes, change => change.table)].map(([table, current]) => {
      const previous = previousChangesByTable[table];
      return [table, isDeepEqual(current, previous) ? previous : current];
    }),
  );

const isConflictOpen = ({ changes, fields }, bundle) =>
  changes.some(({ table, key, after }) => {
    const row = findRow(bundle, table, key);
    return row && fields
      ? getChangedFields(row, after).some(field => fields.includes(field))
      : !areRowsEqual(row, after);
  });

/**
 * Returns `draft` with `changes` over `published` instead of its own, and with
 * `newConflicts` added. `changes` must leave no reference dangling.
 */
export const replaceChanges = (
  draft,
  published,
  changes,
  newConflicts = [],
) => {
  const renumberedChanges = addEdits(
    published,
    changes,
    getRenumberingEdits(published, changes),
  );
  const changesByTable = groupChangesByTable(
    renumberedChanges,
    draft.changesByTable,
  );
  const bundle = buildDraftBundle(published, changesByTable);
  // An added row whose parents are all added has no unchanged row around it.
  const hasPublishedRelative = ({ table, before, after }) =>
    before ||
    getParents(table, after).some(parent =>
      findRow(published, parent.table, parent.key),
    );
  return {
    ...draft,
    baseId: getBundleId(published),
    changesByTable,
    conflicts: [...draft.conflicts, ...newConflicts].filter(conflict =>
      isConflictOpen(conflict, bundle),
    ),
    context: applyEdits(
      collectContext(bundle, renumberedChanges.filter(hasPublishedRelative)),
      renumberedChanges.map(({ table, key }) => ({ table, key, row: null })),
    ),
  };
};
