import { useCallback, useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useStore } from 'react-redux';
import { useDiscardGuard } from '../../../../hooks/useDiscardGuard';
import { useFormBackup } from '../../../../hooks/useFormBackup';
import {
  SPRAY_RECORD_TABLE,
  formBackupRemoved,
  releaseFormBackup,
} from '../../../../store/formBackups';
import { STORAGE_KEY } from '../../../../store/sprayLog';
import { getInitialForm } from './initialValues';

/**
 * Returns `{ form, recordId, record?, block?, closeForm }` for the route's `params`.
 * Unsaved input survives a kill. Call `closeForm` after a save or a deletion.
 */
export const useRecordForm = params => {
  const store = useStore();
  const dispatch = useDispatch();
  const [{ recordId, record, block, initialValues, recoveredValues }] =
    useState(() => getInitialForm(store.getState(), params));
  const form = useForm({ defaultValues: recoveredValues ?? initialValues });
  const { formState, getValues, subscribe } = form;
  const hasUnsavedInput = formState.isDirty || Boolean(recoveredValues);

  const createBackup = useCallback(
    () => ({
      id: recordId,
      table: SPRAY_RECORD_TABLE,
      initialInputs: initialValues,
      inputs: getValues(),
    }),
    [getValues, initialValues, recordId],
  );
  const stopBackup = useFormBackup(subscribe, createBackup);
  const allowRemoval = useDiscardGuard(hasUnsavedInput, () => {
    stopBackup();
    dispatch(formBackupRemoved(recordId));
  });

  // An unchanged form is left without the guard, possibly before its next backup.
  useEffect(() => {
    if (!hasUnsavedInput) {
      dispatch(releaseFormBackup(recordId, STORAGE_KEY));
    }
  }, [dispatch, hasUnsavedInput, recordId]);

  const closeForm = () => {
    stopBackup();
    dispatch(releaseFormBackup(recordId, STORAGE_KEY));
    allowRemoval();
  };

  return { form, recordId, record, block, closeForm };
};
