import { createSelector, createSlice } from '@reduxjs/toolkit';
import { flushStorage } from './persistence';

/**
 * The unsaved input of a form, kept in case the app is killed. A spray record's
 * has no `route` or `baseRows`.
 *
 * @typedef {object} FormBackup
 * @property {string} id `getRowId` of the edited row.
 * @property {string} table
 * @property {{ name: string, params: object }} route Reopens the form.
 * @property {object} initialInputs
 * @property {object} inputs
 * @property {import('../domain/diff/edits').RowEdit[]} baseRows
 */

/** `activeIds`, the forms opened since launch, is not stored. */
export const PERSISTED_FORM_BACKUP_FIELDS = ['backups'];

export const SPRAY_RECORD_TABLE = 'sprayRecords';

const removeBackup = (backups, id) =>
  backups.filter(backup => backup.id !== id);

const formBackupsSlice = createSlice({
  name: 'formBackups',
  initialState: { backups: [], activeIds: {} },
  reducers: {
    formBackedUp: (state, { payload: backup }) => {
      state.backups = [
        ...removeBackup(state.backups, backup.id),
        Object.freeze(backup),
      ];
      state.activeIds[backup.id] = true;
    },
    formBackupRemoved: (state, { payload: id }) => {
      state.backups = removeBackup(state.backups, id);
    },
  },
});

export const { formBackedUp, formBackupRemoved } = formBackupsSlice.actions;
export const formBackupsReducer = formBackupsSlice.reducer;

const selectBackups = state => state.formBackups.backups;

/** Selects the backups of forms that were open when the app last stopped. */
const selectInterruptedBackups = createSelector(
  [selectBackups, state => state.formBackups.activeIds],
  (backups, activeIds) => backups.filter(({ id }) => !activeIds[id]),
);

export const selectInterruptedForms = createSelector(
  [selectInterruptedBackups],
  backups => backups.filter(({ table }) => table !== SPRAY_RECORD_TABLE),
);

export const selectInterruptedSprays = createSelector(
  [selectInterruptedBackups],
  backups => backups.filter(({ table }) => table === SPRAY_RECORD_TABLE),
);

export const selectFormBackupMediaKeys = state =>
  selectBackups(state).flatMap(({ inputs }) => [
    inputs.imageKey,
    inputs.audioKey,
    ...(inputs.images ?? []).map(image => image.key),
  ]);

/** Removes the backup `id` once `storageKey`, which it was saved to, is durable. */
export const releaseFormBackup =
  (id, storageKey) => async (dispatch, getState) => {
    const findBackup = () =>
      selectBackups(getState()).find(backup => backup.id === id);
    const savedBackup = findBackup();
    // The form may be reopened and edited during the write.
    if (
      savedBackup &&
      (await dispatch(flushStorage(storageKey))) &&
      findBackup() === savedBackup
    ) {
      dispatch(formBackupRemoved(id));
    }
  };
