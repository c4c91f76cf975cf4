import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../components/AppText';
import CardSegment from '../../../components/CardSegment';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import { useContentStyle } from '../../../hooks/useContentStyle';
import { formatGroups } from '../../../i18n/format';
import { selectLastCropId } from '../../../store/preferences';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import SearchExamples from './SearchExamples';
import SearchResult from './SearchResult';
import { useSearch } from './useSearch';

const MAX_QUERY_LENGTH = 100;
const MIN_QUERY_LENGTH = 2;

const flattenSections = sections =>
  sections.flatMap(({ id, results }, sectionIndex) => [
    { key: id, sectionId: id, isFirst: sectionIndex === 0 },
    ...results.map((result, index) => ({
      key: result.entry.id,
      result,
      isFirst: index === 0,
      isLast: index === results.length - 1,
    })),
  ]);

const getRoute = ({ type, name, pest, ingredient }, cropId) => {
  switch (type) {
    case 'pest':
      return ['PestDetail', { pestId: pest.id }];
    case 'ingredient':
      return [
        'IngredientListings',
        { ingredientId: ingredient.id, firstCropId: cropId },
      ];
    default:
      return ['ProductListings', { productName: name, firstCropId: cropId }];
  }
};

const SearchScreen = ({ navigation, route }) => {
  const { t } = useTranslation('reader');
  const contentStyle = useContentStyle();
  const listRef = useRef(null);
  const lastCropId = useSelector(selectLastCropId);
  const [query, setQuery] = useState('');
  const { sections, cropId, isComplete } = useSearch(
    query,
    route.params?.cropId ?? lastCropId,
  );
  const items = useMemo(() => flattenSections(sections), [sections]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  const openEntry = useCallback(
    entry => {
      Keyboard.dismiss();
      if (entry.type === 'group') {
        setQuery(formatGroups([entry.group]));
      } else {
        navigation.navigate(...getRoute(entry, cropId));
      }
    },
    [cropId, navigation],
  );

  const renderItem = ({ item: { sectionId, result, isFirst, isLast } }) => {
    if (sectionId) {
      return (
        <AppText
          role="heading"
          variant="item"
          style={[styles.heading, !isFirst && styles.laterHeading]}
        >
          {t(`search.sections.${sectionId}`)}
        </AppText>
      );
    }
    const isOnlyGroup =
      sections[0].id === 'groups' && result.entry.group && isFirst && isLast;
    return (
      <CardSegment isFirst={isFirst} isLast={isLast} style={styles.segment}>
        <SearchResult
          entry={result.entry}
          terms={result.terms}
          cropId={cropId}
          onOpen={isOnlyGroup ? undefined : openEntry}
        />
      </CardSegment>
    );
  };

  const renderEmptyState = () => {
    if (query.trim().length < MIN_QUERY_LENGTH) {
      return <SearchExamples cropId={cropId} onSelect={setQuery} />;
    }
    return isComplete ? (
      <EmptyState
        icon="search-outline"
        title={t('search.noResults.title', { query: query.trim() })}
        message={t('search.noResults.message')}
      />
    ) : (
      <EmptyState icon="search-outline" title={t('search.searching')} isBusy />
    );
  };

  return (
    <Screen>
      <Header
        actions={
          <SearchField
            variant="header"
            autoFocus
            placeholder={t('search.placeholder')}
            maxLength={MAX_QUERY_LENGTH}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            value={query}
            onChangeText={setQuery}
            style={styles.field}
          />
        }
      />
      <FlatList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        initialNumToRender={9}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={renderEmptyState()}
        onScrollBeginDrag={Keyboard.dismiss}
        contentContainerStyle={[contentStyle, styles.list]}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { flex: 1 },
  list: { gap: 0 },
  heading: { paddingBottom: 8, paddingHorizontal: 4 },
  laterHeading: { paddingTop: 20 },
  segment: { paddingHorizontal: 0, paddingVertical: 0 },
});

export default SearchScreen;
