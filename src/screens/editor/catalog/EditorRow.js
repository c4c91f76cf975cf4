import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardSegment from '../../../components/CardSegment';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';

/** A row of `EditorList`. With `onMove(offset)` it has arrows in place of its menu. */
const EditorRow = ({ row, isFirst, isLast, onOpenMenu, onMove }) => {
  const { t } = useTranslation('editor');
  const {
    title: name,
    subtitle,
    leading,
    trailing = null,
    details,
    onPress,
  } = row;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <View style={styles.row}>
        <ListRow
          title={name}
          subtitle={subtitle}
          leading={onMove ? null : leading}
          trailing={onMove ? null : trailing}
          onPress={onMove ? undefined : onPress}
          style={styles.content}
        />
        {onMove ? (
          <>
            <IconButton
              variant="tinted"
              icon="arrow-up"
              label={t('lists.moveUp', { name })}
              disabled={isFirst}
              onPress={() => onMove(-1)}
            />
            <IconButton
              variant="tinted"
              icon="arrow-down"
              label={t('lists.moveDown', { name })}
              disabled={isLast}
              onPress={() => onMove(1)}
            />
          </>
        ) : (
          <IconButton
            icon="ellipsis-vertical"
            label={t('lists.moreActions', { name })}
            onPress={onOpenMenu}
            style={styles.menuButton}
          />
        )}
      </View>
      {!onMove && details}
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  segment: { gap: 4, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1 },
  menuButton: { marginRight: -10 },
});

export default EditorRow;
