import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useStore } from 'react-redux';
import { diffBundles, toEdit } from '../../../domain/diff/rowChanges';
import { useDialog } from '../../../hooks/useDialog';
import { useToast } from '../../../hooks/useToast';
import {
  applyDraftEdits,
  discardDraft,
  selectChangeGroups,
  selectDraftBundle,
  undoDraftChanges,
  undoLastImport,
} from '../../../store/draft';

/** Returns the three ways to take work out of the draft, none of them by one slip. */
export const useDraftUndo = () => {
  const { t } = useTranslation('editor');
  const dispatch = useDispatch();
  const { getState } = useStore();
  const { confirm } = useDialog();
  const showToast = useToast();

  // A toast's action ends with the screen: leaving it deletes the files of dropped edits.
  useEffect(() => () => showToast(null), [showToast]);

  const undoChange = useCallback(
    change => {
      const bundle = selectDraftBundle(getState());
      const changeCount = selectChangeGroups(getState()).length;
      dispatch(undoDraftChanges(change.rowChanges));
      const baseBundle = selectDraftBundle(getState());
      const redoEdits = diffBundles(baseBundle, bundle).map(toEdit);
      const undoneCount = changeCount - selectChangeGroups(getState()).length;
      showToast({
        message: t('publish.undone', { count: Math.max(undoneCount, 1) }),
        actionLabel: t('publish.redo'),
        onAction: () => dispatch(applyDraftEdits(redoEdits, { baseBundle })),
      });
    },
    [dispatch, getState, showToast, t],
  );

  const confirmAction = async (name, action, values) => {
    const isConfirmed = await confirm({
      title: t(`publish.${name}.title`, values),
      message: t(`publish.${name}.message`),
      confirmLabel: t(`publish.${name}.action`),
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(action);
    }
  };

  return {
    undoChange,
    undoImport: name => confirmAction('undoImport', undoLastImport(), { name }),
    discard: () => confirmAction('discard', discardDraft()),
  };
};
