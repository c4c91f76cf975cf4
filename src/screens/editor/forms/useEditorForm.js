import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import {
  parseInputs,
  validateInputs,
} from '../../../domain/validation/formInput';
import { useDialog } from '../../../hooks/useDialog';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormBackup } from '../../../hooks/useFormBackup';
import { useToast } from '../../../hooks/useToast';
import {
  applyDraftEdits,
  selectDraftConflictCount,
} from '../../../store/draft';
import {
  formBackupRemoved,
  releaseFormBackup,
} from '../../../store/formBackups';
import { createFormSession } from './formSession';

/**
 * The state of the form for one row of `table`. `readValues(catalog, id)` fills
 * it, and `validate(catalog, id, values)` adds cross-field errors. Save writes
 * `getEdits(catalog, { id, values, initialValues })` to the draft, merged with
 * whatever has changed since the form opened.
 */
export const useEditorForm = options => {
  const { rules, getEdits, validate } = options;
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const { showDialog } = useDialog();
  const route = useRoute();
  const focusField = route.params?.focusField;
  const [
    { backupId, catalog, createBackup, id, initialInputs, recoveredInputs },
  ] = useState(() => createFormSession(store.getState(), route, options));
  const isClosed = useRef(false);

  const resolveInputs = inputs => {
    const values = parseInputs(rules, inputs);
    const errors = Object.entries({
      ...validate?.(catalog, id, values),
      ...validateInputs(rules, inputs),
    }).map(([field, error]) => [
      field,
      { type: error.code, message: t(`validation.${error.code}`, error) },
    ]);
    return {
      values: errors.length > 0 ? {} : values,
      errors: Object.fromEntries(errors),
    };
  };

  const {
    control,
    formState,
    getValues,
    handleSubmit,
    setFocus,
    subscribe,
    trigger,
  } = useForm({
    defaultValues: recoveredInputs ?? initialInputs,
    resolver: resolveInputs,
  });
  const isRecovered = Boolean(recoveredInputs);
  const hasUnsavedInput = formState.isDirty || isRecovered;
  const stopBackup = useFormBackup(
    subscribe,
    useCallback(() => createBackup(getValues()), [createBackup, getValues]),
  );
  const allowRemoval = useDiscardGuard(hasUnsavedInput, () => {
    stopBackup();
    dispatch(formBackupRemoved(backupId));
  });

  // The previous form's "Saved" must not seem to be about this one.
  useEffect(() => {
    showToast(null);
  }, [showToast]);

  // An unchanged form is left without the guard, possibly before its next backup.
  useEffect(() => {
    if (!hasUnsavedInput) {
      dispatch(releaseFormBackup(backupId, 'draft'));
    }
  }, [backupId, dispatch, hasUnsavedInput]);

  useEffect(() => {
    if (focusField) {
      trigger(focusField);
      setFocus(focusField);
    }
  }, [focusField, setFocus, trigger]);

  const close = () => {
    isClosed.current = true;
    stopBackup();
    dispatch(releaseFormBackup(backupId, 'draft'));
    allowRemoval();
    navigation.goBack();
  };

  const saveValues = values => {
    // A second tap can arrive while the screen is still sliding away.
    if (isClosed.current) {
      return;
    }
    const edits = getEdits(catalog, {
      id,
      values,
      initialValues: parseInputs(rules, initialInputs),
    });
    const conflictCount = selectDraftConflictCount(store.getState());
    dispatch(applyDraftEdits(edits, { baseBundle: catalog.bundle }));
    close();
    if (selectDraftConflictCount(store.getState()) > conflictCount) {
      showDialog({
        tone: 'warning',
        title: t('forms.conflict.title'),
        message: t('forms.conflict.message'),
      });
    } else if (edits.length > 0) {
      showToast({ message: t('forms.saved') });
    }
  };

  const save = handleSubmit(saveValues, () =>
    showToast({ message: t('forms.invalid') }),
  );

  return {
    catalog,
    close,
    control,
    focusField,
    id,
    initialInputs,
    isRecovered,
    save,
  };
};
