import { getRowKey } from '../bundleTables';
import { groupChanges } from '../diff/changeGroups';
import { applyEdits } from '../diff/edits';
import { getEditChanges } from '../diff/rowChanges';

/** Returns `bundle` without the pests' text and pictures, which no spreadsheet holds. */
export const getSprayTables = bundle => ({
  ...bundle,
  pestContents: [],
  galleryImages: [],
});

/** Converts the server's `changes` to `baseBundle` into draft edits and change groups. */
export const describeImportChanges = (baseBundle, changes) => {
  const edits = changes.map(({ table, before, after }) => ({
    table,
    key: getRowKey(table, after ?? before),
    row: after,
  }));
  const changeGroups = groupChanges(
    getEditChanges(baseBundle, edits),
    baseBundle,
    applyEdits(baseBundle, edits),
  );
  const newPestCount = changes.filter(
    ({ table, before }) => table === 'pests' && !before,
  ).length;
  return { edits, changeGroups, newPestCount };
};
