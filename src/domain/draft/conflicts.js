import { createCatalog } from '../catalog';
import { findRow } from '../diff/edits';
import { getBlockingProducts } from '../editing/deletions';
import { buildDraftBundle } from './draft';
import { getRestorationEdits } from './context';
import { applyEditsToDraft, mergeIntoDraft } from './editDraft';
import { copyFields } from './mergeRow';
import { getRemovalEdits } from './references';

/** Returns the products that keep the editor from deleting the conflict's row. */
export const getProductsBlockingConflict = ({ type, table, key }, bundle) =>
  type === 'deleteOfEdited' && table === 'activeIngredients'
    ? getBlockingProducts(createCatalog(bundle), key)
    : [];

/** Resolves `conflict` by dropping the editor's held edit. */
export const discardHeldEdit = (draft, conflict) => ({
  ...draft,
  conflicts: draft.conflicts.filter(other => other !== conflict),
});

const restoreHeldRows = (draft, published, { changes, context }) => {
  const bundle = buildDraftBundle(published, draft.changesByTable);
  const restoredDraft = applyEditsToDraft(
    draft,
    published,
    getRestorationEdits(bundle, context, changes),
  );
  return mergeIntoDraft(restoredDraft, published, changes, context);
};

/** Resolves `conflict` by applying the editor's held edit. */
export const applyHeldEdit = (draft, published, conflict) => {
  const { type, table, key, fields, changes } = conflict;
  const bundle = buildDraftBundle(published, draft.changesByTable);
  if (getProductsBlockingConflict(conflict, bundle).length > 0) {
    return draft;
  }
  const resolvedDraft = discardHeldEdit(draft, conflict);
  if (type === 'deleteOfEdited') {
    const edits = getRemovalEdits(bundle, table, key);
    return applyEditsToDraft(resolvedDraft, published, edits);
  }
  const currentRow = findRow(bundle, table, key);
  if (type === 'bothEdited' && currentRow) {
    const row = copyFields(currentRow, changes[0].after, fields);
    return applyEditsToDraft(resolvedDraft, published, [{ table, key, row }]);
  }
  return restoreHeldRows(resolvedDraft, published, conflict);
};
