import { groupBy, uniqueBy } from '../../utils/collections';
import { applySplits } from '../editing/productSplits';
import { sortBy } from '../sorting';
import { groupChanges, isOrderChange } from './changeGroups';
import { createComparison } from './comparison';
import { applyEdits, getRowId } from './edits';
import { diffBundles } from './rowChanges';
import { addsRestriction, mayLengthenWait, needsLabelCheck } from './safety';

// Details that are no news to growers.
const EDITOR_ONLY_FIELDS = ['sortOrder', 'taxonKey', 'caption', 'credit'];
const EDITOR_ONLY_TYPES = ['namesake', 'omission'];

/**
 * Adds an update to `seenRows`, the edits that turn the current bundle back into
 * the one that the reader last saw. It is safe to repeat, and to store before
 * `nextBundle` is: a row that still has its seen value shows no change.
 */
export const addSeenRows = (seenRows, currentBundle, nextBundle) =>
  uniqueBy(
    [
      ...diffBundles(currentBundle, nextBundle).map(
        ({ table, key, before }) => ({ table, key, row: before }),
      ),
      ...seenRows,
    ],
    getRowId,
  );

const isProductWithdrawn = ({ subject, action, details }) =>
  subject.type === 'product' &&
  (action === 'removed' ||
    details.some(detail => detail.field === 'targetsRemoved'));

const getReaderRank = group => {
  const ranks = [
    group.details.some(mayLengthenWait),
    isProductWithdrawn(group),
    group.details.some(addsRestriction),
    group.details.some(needsLabelCheck),
    true,
  ];
  return ranks.indexOf(true);
};

const toReaderChange = group => ({
  ...group,
  // The section names the crop.
  title: group.title.slice(0, group.title.length - group.cropIds.length),
  details: group.details.filter(
    ({ type, field }) =>
      !EDITOR_ONLY_TYPES.includes(type) && !EDITOR_ONLY_FIELDS.includes(field),
  ),
  isUrgent:
    group.details.some(mayLengthenWait) ||
    isProductWithdrawn(group) ||
    group.details.some(addsRestriction),
});

const getCropIds = ({ subject, cropIds }) => {
  if (subject.type === 'crop') {
    return [subject.key];
  }
  return cropIds.length > 0 ? cropIds : [null];
};

/**
 * Returns `{ sections, changeCount, urgentCount }` for the changes since the
 * reader's `seenRows`. A section is `{ cropId, cropName, changes }`, with a null
 * crop for ingredients and groups. Longer waits, removed products and added
 * restrictions come first, and so do the crops that have them.
 */
export const summarizeForReader = (seenRows, bundle) => {
  const seenBundle = applySplits(applyEdits(bundle, seenRows), bundle).bundle;
  const { getCropName } = createComparison(seenBundle, bundle);
  const changes = sortBy(
    groupChanges(diffBundles(seenBundle, bundle), seenBundle, bundle)
      .filter(group => !isOrderChange(group))
      .map(toReaderChange)
      .filter(group => group.action !== 'changed' || group.details.length > 0),
    getReaderRank,
  );
  const entriesByCrop = groupBy(
    changes.flatMap(change =>
      getCropIds(change).map(cropId => ({ cropId, change })),
    ),
    entry => entry.cropId,
  );
  return {
    sections: [...entriesByCrop].map(([cropId, entries]) => ({
      cropId,
      cropName: getCropName(cropId),
      changes: entries.map(entry => entry.change),
    })),
    changeCount: changes.length,
    urgentCount: changes.filter(change => change.isUrgent).length,
  };
};
