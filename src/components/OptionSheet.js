import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { createTextFilter } from '../domain/textFilter';
import { GUTTER, RADII, createStylesHook } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import ListRow from './ListRow';
import SearchField from './SearchField';
import Sheet from './Sheet';

const MIN_OPTION_COUNT_FOR_FILTER = 13;

/**
 * A sheet of `options`, each `{ value, label, detail, icon, leading }`. With
 * `value` it is a single choice and closes on a tap; with `values` it stays
 * open and `onSelect` toggles one.
 */
const OptionSheet = ({
  options,
  value,
  values,
  onSelect,
  onClose,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [query, setQuery] = useState('');
  const matchesQuery = createTextFilter(query);
  const visibleOptions = options.filter(({ label, detail }) =>
    matchesQuery(label, detail),
  );

  const selectOption = option => {
    if (!values) {
      onClose();
    }
    onSelect(option.value);
  };

  const renderOption = ({ item: option }) => {
    const isSelected = (values ?? [value]).includes(option.value);
    const uncheckedIcon = values && <Icon name="ellipse-outline" size={24} />;
    return (
      <ListRow
        role={values ? 'checkbox' : 'radio'}
        aria-checked={isSelected}
        title={option.label}
        subtitle={option.detail}
        icon={option.icon}
        leading={option.leading}
        trailing={
          isSelected ? (
            <Icon name="checkmark-circle" size={24} />
          ) : (
            uncheckedIcon ?? null
          )
        }
        onPress={() => selectOption(option)}
        style={[styles.option, isSelected && styles.selected]}
      />
    );
  };

  return (
    <Sheet {...sheetProps} onClose={onClose} hasOwnList>
      {options.length >= MIN_OPTION_COUNT_FOR_FILTER && (
        <View style={styles.filter}>
          <SearchField
            placeholder={t('filter')}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        data={visibleOptions}
        extraData={values ?? value}
        keyExtractor={option => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.option}>
            {t('noMatches')}
          </AppText>
        }
      />
    </Sheet>
  );
};

const useStyles = createStylesHook(colors => ({
  filter: { paddingHorizontal: GUTTER },
  list: { gap: 2, paddingHorizontal: GUTTER / 2 },
  option: {
    minHeight: 52,
    paddingHorizontal: GUTTER / 2,
    paddingVertical: 4,
    borderRadius: RADII.field,
  },
  selected: { backgroundColor: colors.tint },
}));

export default OptionSheet;
