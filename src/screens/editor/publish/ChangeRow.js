import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import CardSegment from '../../../components/CardSegment';
import ChangeDescription, {
  getChangeTitle,
} from '../../../components/changes/ChangeDescription';
import IconButton from '../../../components/IconButton';
import { createStylesHook } from '../../../theme';

/** A change group as a row of a card, with an undo button if given `onUndo`. */
const ChangeRow = ({ change, isFirst, isLast, onUndo, isDisabled }) => {
  const { t } = useTranslation('editor');
  const styles = useStyles();
  return (
    <CardSegment
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.row, change.needsLabelCheck && styles.flagged]}
    >
      <ChangeDescription change={change} />
      {onUndo && (
        <IconButton
          icon="arrow-undo-outline"
          label={t('publish.undoChange', { title: getChangeTitle(t, change) })}
          disabled={isDisabled}
          onPress={() => onUndo(change)}
          style={styles.undo}
        />
      )}
    </CardSegment>
  );
};

const useStyles = createStylesHook(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  flagged: { backgroundColor: colors.warningTint },
  undo: { marginRight: -10 },
}));

export default memo(ChangeRow);
