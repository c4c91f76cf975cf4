import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import {
  formatValues,
  parseInputs,
  validateInputs,
} from '../../../domain/validation/formInput';
import { useDialog } from '../../../hooks/useDialog';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useToast } from '../../../hooks/useToast';
import {
  applyDraftEdits,
  selectDraftCatalog,
  selectDraftConflictCount,
} from '../../../store/draft';

/** Returns the draft's catalog as it was when the screen opened. */
export const useBaseCatalog = () => {
  const store = useStore();
  return useState(() => selectDraftCatalog(store.getState()))[0];
};

/**
 * The state of one editor form. Typing stays inside it; Save writes the edits
 * of `getEdits({ values, initialValues })` to the draft, merged with whatever
 * has changed since `baseCatalog`. `validate(values)` adds cross-field errors.
 */
export const useEditorForm = ({
  baseCatalog,
  rules,
  readValues,
  getEdits,
  validate,
}) => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const store = useStore();
  const navigation = useNavigation();
  const showToast = useToast();
  const { showDialog } = useDialog();
  const focusField = useRoute().params?.focusField;
  const [initialInputs] = useState(() => formatValues(rules, readValues()));
  const isClosed = useRef(false);

  const resolveInputs = inputs => {
    const values = parseInputs(rules, inputs);
    const errors = Object.entries({
      ...validate?.(values),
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

  const { control, formState, handleSubmit, setFocus, trigger } = useForm({
    defaultValues: initialInputs,
    resolver: resolveInputs,
  });
  const allowRemoval = useDiscardGuard(formState.isDirty);

  useEffect(() => {
    if (focusField) {
      trigger(focusField);
      setFocus(focusField);
    }
  }, [focusField, setFocus, trigger]);

  const close = () => {
    isClosed.current = true;
    allowRemoval();
    navigation.goBack();
  };

  const saveValues = values => {
    // A second tap can arrive while the screen is still sliding away.
    if (isClosed.current) {
      return;
    }
    const edits = getEdits({
      values,
      initialValues: parseInputs(rules, initialInputs),
    });
    const conflictCount = selectDraftConflictCount(store.getState());
    dispatch(applyDraftEdits(edits, { baseBundle: baseCatalog.bundle }));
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

  return { control, focusField, close, save };
};
