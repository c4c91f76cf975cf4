import { EMPTY_BUNDLE } from '../bundleTables';
import { applyEdits, findRow, getRowId } from '../diff/edits';
import { getCascadingChildren, getParents } from './references';
import { getMissingParents } from './repair';

// A crop's pests and products stand on their own; every other child is a part
// of its parent.
const getParts = (bundle, parent) =>
  parent.table === 'crops' ? [] : getCascadingChildren(bundle, parent);

/** Returns edits that add the rows at `addresses` and their ancestors. */
export const getLineage = (bundle, addresses) => {
  const editsById = new Map();
  const addRow = ({ table, key }) => {
    const id = getRowId({ table, key });
    const row = !editsById.has(id) && findRow(bundle, table, key);
    if (row) {
      editsById.set(id, { table, key, row });
      getParents(table, row).forEach(addRow);
    }
  };
  addresses.forEach(addRow);
  return [...editsById.values()];
};

const getIngredientsOfParts = (bundle, parts) =>
  getLineage(
    bundle,
    parts
      .flatMap(part => getParents(part.table, part.row))
      .filter(parent => !parent.isCascading),
  );

/**
 * Returns a partial bundle with the rows at `addresses`, their ancestors and
 * the parts of both. It is what is needed to bring those rows back once a
 * later version has deleted them.
 */
export const collectContext = (bundle, addresses) => {
  const lineage = getLineage(bundle, addresses);
  const parts = lineage.flatMap(edit => getParts(bundle, edit));
  return applyEdits(EMPTY_BUNDLE, [
    ...lineage,
    ...parts,
    ...getIngredientsOfParts(bundle, parts),
  ]);
};

/** Returns edits that bring what `bundle` lacks of `addresses` back from `context`. */
export const getRestorationEdits = (bundle, context, addresses) => {
  const isMissing = ({ table, key }) => !findRow(bundle, table, key);
  const lineage = getLineage(context, addresses).filter(isMissing);
  const parts = lineage.flatMap(edit => getParts(context, edit));
  const parents = [
    ...lineage,
    ...getIngredientsOfParts(context, parts).filter(isMissing),
  ];
  const restoredBundle = applyEdits(bundle, parents);
  return [
    ...parents,
    ...parts.filter(
      ({ table, row }) =>
        getMissingParents(restoredBundle, table, row).length === 0,
    ),
  ];
};
