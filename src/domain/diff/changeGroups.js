import { getTextSortKey, sortBy } from '../sorting';
import { batchChanges } from './changeBatches';
import { getChangeDetails } from './changeDetails';
import { needsLabelCheck } from './safety';
import { getRowNames, getRowTitle } from './subjects';

/**
 * The row changes that an editor would describe in one sentence.
 *
 * @typedef {object} ChangeGroup
 * @property {string} id
 * @property {import('./subjects').Subject} subject
 * @property {'added'|'changed'|'removed'} action
 * @property {string[]} title The subject's name, then its pest and crops.
 * @property {string[]} cropIds
 * @property {import('./fieldDetails').Detail[]} details
 * @property {boolean} needsLabelCheck
 * @property {import('./rowChanges').RowChange[]} rowChanges
 */

const SUBJECT_ORDER = [
  'crop',
  'pest',
  'product',
  'ingredient',
  'group',
  'rating',
];

export const isOrderChange = ({ subject }) =>
  !SUBJECT_ORDER.includes(subject.type);

const getAction = mainChange => {
  if (mainChange && !mainChange.before) {
    return 'added';
  }
  return mainChange && !mainChange.after ? 'removed' : 'changed';
};

const createGroup = ({ id, subject, comparison, shownChanges, rowChanges }) => {
  const { table, key } = subject;
  const row = table && comparison.findLatestRow(table, key);
  const mainChange = shownChanges.find(
    change => change.table === table && change.key === key,
  );
  const details = isOrderChange({ subject })
    ? []
    : getChangeDetails(subject, mainChange, shownChanges, comparison);
  return {
    id,
    subject,
    action: getAction(mainChange),
    title: row ? getRowTitle(table, row, comparison) : [],
    cropIds: row ? getRowNames(table, row, comparison).cropIds : [],
    details,
    needsLabelCheck: details.some(needsLabelCheck),
    rowChanges,
  };
};

const getGroupRank = group => {
  if (group.needsLabelCheck) {
    return -1;
  }
  return isOrderChange(group)
    ? SUBJECT_ORDER.length
    : SUBJECT_ORDER.indexOf(group.subject.type);
};

/**
 * Describes each result of `batchChanges`. Those that need a label check come first.
 *
 * @returns {ChangeGroup[]}
 */
export const describeBatches = batches =>
  sortBy(
    sortBy(batches.map(createGroup), group =>
      getTextSortKey(group.title.join(' ')),
    ),
    getGroupRank,
  );

export const groupChanges = (rowChanges, beforeBundle, afterBundle) =>
  describeBatches(batchChanges(rowChanges, beforeBundle, afterBundle));

/** Returns `{ added, changed, removed }`, the number of groups of each action. */
export const countByAction = groups => {
  const counts = { added: 0, changed: 0, removed: 0 };
  groups.forEach(group => (counts[group.action] += 1));
  return counts;
};
