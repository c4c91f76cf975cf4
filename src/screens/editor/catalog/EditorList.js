import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import EmptyState from '../../../components/EmptyState';
import FloatingButton, {
  FLOATING_BUTTON_CLEARANCE,
} from '../../../components/FloatingButton';
import { createTextFilter } from '../../../domain/textFilter';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { GAP } from '../../../theme';
import ActionSheet from './ActionSheet';
import EditorListHeader from './EditorListHeader';
import EditorRow from './EditorRow';

const filterRows = (rows, query) => {
  const matchesQuery = createTextFilter(query);
  return query.trim()
    ? rows.filter(row => matchesQuery(row.title, row.subtitle))
    : rows;
};

/**
 * A catalog level with filter, add and, given `onMove(fromIndex, toIndex)`, reorder.
 * A row is `{ key, title, subtitle, leading, trailing, badges, control,
 * onPress, onEdit, onRemove, onDelete }`. `textKey` names the group of texts under `lists`.
 */
const EditorList = ({ rows, textKey, icon, header, footer, onAdd, onMove }) => {
  const { t } = useTranslation('editor', { keyPrefix: 'lists' });
  const contentStyle = useContentStyle();
  const [query, setQuery] = useState('');
  const [isReordering, setIsReordering] = useState(false);
  const [menuKey, setMenuKey] = useState(null);
  const visibleRows = isReordering ? rows : filterRows(rows, query);
  const menuIndex = rows.findIndex(row => row.key === menuKey);
  const hasRows = rows.length > 0;
  const addLabel = t(`${textKey}.add`);

  const moveRow = (fromIndex, toIndex) => {
    onMove(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(
      t('moved', {
        name: rows[fromIndex].title,
        position: toIndex + 1,
        total: rows.length,
      }),
    );
  };

  const getMenuActions = index => {
    const { onPress, onEdit = onPress, onRemove, onDelete } = rows[index];
    const createMoveHandler = toIndex =>
      onMove && toIndex !== index && (() => moveRow(index, toIndex));
    return [
      { label: t('edit'), icon: 'create-outline', onPress: onEdit },
      {
        label: t('moveToTop'),
        icon: 'arrow-up',
        onPress: createMoveHandler(0),
      },
      {
        label: t('moveToBottom'),
        icon: 'arrow-down',
        onPress: createMoveHandler(rows.length - 1),
      },
      {
        label: t('removeFromPest'),
        icon: 'remove-circle-outline',
        tone: 'warning',
        onPress: onRemove,
      },
      {
        label: t(`${textKey}.delete`),
        icon: 'trash-outline',
        tone: 'danger',
        onPress: onDelete,
      },
    ].filter(action => action.onPress);
  };

  const renderRow = ({ item: row, index }) => (
    <EditorRow
      row={row}
      isFirst={index === 0}
      isLast={index === visibleRows.length - 1}
      onOpenMenu={() => setMenuKey(row.key)}
      onMove={
        isReordering ? offset => moveRow(index, index + offset) : undefined
      }
    />
  );

  const listHeader = (
    <View style={styles.header}>
      {header}
      {hasRows && (
        <EditorListHeader
          title={t(`${textKey}.title`)}
          count={rows.length}
          query={query}
          onChangeQuery={setQuery}
          isReordering={isReordering}
          onToggleReordering={
            onMove &&
            (rows.length > 1 || isReordering) &&
            (() => setIsReordering(!isReordering))
          }
        />
      )}
    </View>
  );

  const emptyState = hasRows ? (
    <AppText color="textSecondary" isCentered>
      {t('noMatches')}
    </AppText>
  ) : (
    <EmptyState
      icon={icon}
      title={t(`${textKey}.empty`)}
      message={t(`${textKey}.emptyMessage`)}
      actionLabel={addLabel}
      onAction={onAdd}
    />
  );

  return (
    <View style={styles.list}>
      <FlatList
        data={visibleRows}
        renderItem={renderRow}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          contentStyle,
          styles.content,
          hasRows && {
            paddingBottom:
              contentStyle.paddingBottom + FLOATING_BUTTON_CLEARANCE,
          },
        ]}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={emptyState}
        ListFooterComponent={footer}
      />
      {hasRows && !isReordering && (
        <FloatingButton label={addLabel} onPress={onAdd} />
      )}
      {menuIndex !== -1 && (
        <ActionSheet
          title={rows[menuIndex].title}
          actions={getMenuActions(menuIndex)}
          onClose={() => setMenuKey(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { gap: 0 },
  header: { gap: GAP, marginBottom: GAP },
});

export default EditorList;
