import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import SearchField from '../../../components/SearchField';
import WrapRow from '../../../components/WrapRow';

const MIN_COUNT_FOR_FILTER = 9;

const EditorListHeader = ({
  title,
  count,
  query,
  onChangeQuery,
  isReordering,
  onToggleReordering,
}) => {
  const { t } = useTranslation('editor');
  return (
    <View style={styles.header}>
      <WrapRow>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        <Badge label={count} />
        {onToggleReordering && (
          <Button
            isCompact
            variant={isReordering ? 'primary' : 'tinted'}
            icon={isReordering ? 'checkmark' : 'swap-vertical'}
            label={t(isReordering ? 'common:actions.done' : 'lists.reorder')}
            onPress={onToggleReordering}
            style={styles.reorderButton}
          />
        )}
      </WrapRow>
      {!isReordering && (count >= MIN_COUNT_FOR_FILTER || query !== '') && (
        <SearchField
          placeholder={t('common:filter')}
          value={query}
          onChangeText={onChangeQuery}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { gap: 10 },
  title: { flexShrink: 1 },
  reorderButton: { marginLeft: 'auto' },
});

export default EditorListHeader;
