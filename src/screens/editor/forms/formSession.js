import { nanoid } from '@reduxjs/toolkit';
import { createCatalog } from '../../../domain/catalog';
import { getRowId } from '../../../domain/diff/edits';
import {
  collectBaseRows,
  restoreBaseBundle,
} from '../../../domain/editing/formBase';
import { formatValues } from '../../../domain/validation/formInput';
import { selectDraftCatalog } from '../../../store/draft';
import { selectInterruptedForms } from '../../../store/formBackups';

/** The route parameter that holds the key of the edited row, by table. */
const KEY_PARAMS = {
  crops: 'cropId',
  pests: 'pestId',
  activeIngredients: 'ingredientId',
  modeGroups: 'groupKey',
  tradeProducts: 'productId',
};

/**
 * Returns what stays fixed while a form is open: the row's `id`, the `catalog`
 * that it is edited against and its `initialInputs`. If the app was killed during
 * an edit of this row, they are that edit's, and `recoveredInputs` is set.
 */
export const createFormSession = (
  state,
  { name, params },
  { table, rules, readValues },
) => {
  const id = params?.[KEY_PARAMS[table]] ?? nanoid();
  const subject = { table, key: id };
  const backupId = getRowId(subject);
  const backup = selectInterruptedForms(state).find(
    form => form.id === backupId,
  );
  const draftCatalog = selectDraftCatalog(state);
  const catalog = backup
    ? createCatalog(
        restoreBaseBundle(draftCatalog.bundle, subject, backup.baseRows),
      )
    : draftCatalog;
  const initialInputs =
    backup?.initialInputs ?? formatValues(rules, readValues(catalog, id));

  const createBackup = inputs => ({
    id: backupId,
    table,
    route: { name, params: { ...params, [KEY_PARAMS[table]]: id } },
    initialInputs,
    inputs,
    baseRows: collectBaseRows(catalog.bundle, subject, inputs),
  });

  return {
    backupId,
    catalog,
    createBackup,
    id,
    initialInputs,
    recoveredInputs: backup?.inputs,
  };
};
