import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useToast } from '../../../hooks/useToast';
import {
  blockDeleted,
  mergeIntoLog,
  recordDeleted,
} from '../../../store/sprayLog';

/** Returns `deleteRecord` and `deleteBlock`, which each offer to undo. */
export const useLogDeletion = () => {
  const { t } = useTranslation('reader');
  const dispatch = useDispatch();
  const showToast = useToast();

  const offerUndo = (message, block, records) =>
    showToast({
      message,
      actionLabel: t('common:actions.undo'),
      onAction: () => dispatch(mergeIntoLog({ blocks: [block], records })),
    });

  return {
    deleteRecord: (record, block) => {
      dispatch(recordDeleted(record.id));
      offerUndo(t('sprayLog.form.deleted'), block, [record]);
    },
    deleteBlock: (block, records) => {
      dispatch(blockDeleted(block.id));
      offerUndo(
        t('sprayLog.block.deleted', { name: block.name }),
        block,
        records,
      );
    },
  };
};
