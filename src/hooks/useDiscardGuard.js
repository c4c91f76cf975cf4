import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDialog } from './useDialog';

/**
 * Asks before a form with unsaved input is left, and calls `onDiscard` if the
 * input is given up. Returns `allowRemoval`, to be called after a save or delete
 * and before navigating away.
 */
export const useDiscardGuard = (isDirty, onDiscard) => {
  const { t } = useTranslation();
  const { confirm } = useDialog();
  const navigation = useNavigation();
  const isRemovalAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldRemove =
      isRemovalAllowed.current ||
      (await confirm({
        tone: 'warning',
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.cancel'),
        isDestructive: true,
      }));
    if (shouldRemove) {
      if (!isRemovalAllowed.current) {
        onDiscard?.();
      }
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isRemovalAllowed.current = true;
  };
};
