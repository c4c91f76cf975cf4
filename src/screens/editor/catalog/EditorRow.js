import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CardSegment from '../../../components/CardSegment';
import IconButton from '../../../components/IconButton';
import ListRow from '../../../components/ListRow';
import Touchable from '../../../components/Touchable';
import WrapRow from '../../../components/WrapRow';

/** A row of `EditorList`. With `onMove(offset)` it has arrows in place of its menu. */
const EditorRow = ({ row, isFirst, isLast, onOpenMenu, onMove }) => {
  const { t } = useTranslation('editor');
  const { title: name, subtitle, leading, trailing, badges, control } = row;
  return (
    <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
      <View style={styles.row}>
        {onMove ? (
          <>
            <ListRow title={name} subtitle={subtitle} style={styles.content} />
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
          <>
            <Touchable onPress={row.onPress} style={styles.content}>
              <ListRow
                title={name}
                subtitle={subtitle}
                leading={leading}
                trailing={trailing}
              />
              {badges && (
                <WrapRow gap={6} style={styles.badges}>
                  {badges}
                </WrapRow>
              )}
            </Touchable>
            <IconButton
              icon="ellipsis-vertical"
              label={t('lists.moreActions', { name })}
              onPress={onOpenMenu}
              style={styles.menuButton}
            />
          </>
        )}
      </View>
      {!onMove && control}
    </CardSegment>
  );
};

const styles = StyleSheet.create({
  segment: { gap: 4, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  content: { flex: 1 },
  badges: { marginVertical: 4 },
  menuButton: { marginRight: -10 },
});

export default EditorRow;
