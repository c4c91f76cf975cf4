import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useAbortSignal } from '../../../hooks/useAbortSignal';
import { useDialog } from '../../../hooks/useDialog';
import { selectDraftChangeCount } from '../../../store/draft';
import { DraftFormatError } from '../../../store/draft/replacing';
import { formatRequestError, isCanceled } from '../session/formatRequestError';

/**
 * Returns `replaceDraft(id, load)`, which asks before `load({ signal })` replaces a draft in
 * progress and then opens Publish, and the `loadingId` of the running call.
 */
export const useDraftReplacement = () => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { confirm, showDialog } = useDialog();
  const changeCount = useSelector(selectDraftChangeCount);
  const { createSignal } = useAbortSignal();
  const [loadingId, setLoadingId] = useState(null);

  const confirmReplacement = () =>
    confirm({
      title: t('drafts.replace.title'),
      message: t('drafts.replace.message', { count: changeCount }),
      confirmLabel: t('drafts.replace.action'),
      isDestructive: true,
    });

  const replaceDraft = async (id, load) => {
    if (changeCount > 0 && !(await confirmReplacement())) {
      return;
    }
    setLoadingId(id);
    try {
      await load({ signal: createSignal() });
      navigation.navigate('Publish');
    } catch (error) {
      if (!isCanceled(error)) {
        showDialog({
          tone: 'danger',
          title: t('drafts.replace.failed'),
          message:
            error instanceof DraftFormatError
              ? t('drafts.newerFormat')
              : formatRequestError(error),
        });
      }
    } finally {
      setLoadingId(null);
    }
  };

  return { loadingId, replaceDraft };
};
