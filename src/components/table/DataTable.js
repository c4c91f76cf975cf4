import { useEffect, useMemo, useRef, useState } from 'react';
import { Animated, SectionList, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getNextSort } from '../../domain/sorting';
import { sortRows } from '../../domain/tables';
import { GUTTER, createStylesHook } from '../../theme';
import AppText from '../AppText';
import Bar from '../Bar';
import ColumnHeaders from './ColumnHeaders';
import { getTableLayout } from './layout';
import MoreColumnsHint from './MoreColumnsHint';
import SectionTitle from './SectionTitle';
import TableRow from './TableRow';

const MIN_ROW_HEIGHT = 52;
// In screens. Few mounted rows keep a sort fast; a fling needs more of them ready.
const WINDOW_SIZES = { initial: 3, scrolled: 9 };

// Keying by index lets a sort update the mounted rows instead of replacing them.
const getIndexKey = (_, index) => String(index);

/** Returns the scroll offset, its handler, and a style that holds a view still as it scrolls. */
const usePinning = () =>
  useState(() => {
    const scrollX = new Animated.Value(0);
    return {
      scrollX,
      pinnedStyle: { transform: [{ translateX: scrollX }] },
      onScroll: Animated.event(
        [{ nativeEvent: { contentOffset: { x: scrollX } } }],
        { useNativeDriver: true },
      ),
    };
  })[0];

/**
 * A virtualized table with a frozen first column and sticky, sortable headers.
 *
 * A column is `{ id, title, width, term, renderCell, describeCell }`, and
 * `sortKeys[id]` gives its sort key. A section is `{ key, title, icon, rows,
 * emptyMessage }`. Keep these and `onRowPress` stable between renders, and
 * change `contentKey` to return to the top while keeping the sort.
 */
const DataTable = ({
  columns,
  sections,
  sortKeys,
  contentKey,
  header,
  footer,
  onRowPress,
  onExplain,
}) => {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { scrollX, pinnedStyle, onScroll } = usePinning();
  const [sort, setSort] = useState(null);
  const [windowSize, setWindowSize] = useState(WINDOW_SIZES.initial);
  const [collapsedByKey, setCollapsedByKey] = useState({});

  const viewportWidth = width - insets.left - insets.right;
  const { widths, totalWidth, snapOffsets } = useMemo(
    () => getTableLayout(columns, viewportWidth, fontScale),
    [columns, fontScale, viewportWidth],
  );
  // With other column widths, the old offset could cut a column.
  const scrollViewRef = useRef(null);
  const snapOffsetsKey = snapOffsets.join();
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: 0, animated: false });
  }, [snapOffsetsKey]);

  const listSections = useMemo(
    () =>
      sections.map(section => ({
        ...section,
        data: collapsedByKey[section.key]
          ? []
          : sortRows(section.rows, sortKeys, sort),
      })),
    [collapsedByKey, sections, sort, sortKeys],
  );
  const layout = { columns, widths, pinnedStyle };

  const sortByColumn = columnId => {
    setSort(getNextSort(sort, columnId));
    setWindowSize(WINDOW_SIZES.initial);
  };

  const renderPinned = content => (
    <Animated.View style={[{ width: viewportWidth }, pinnedStyle]}>
      {content}
    </Animated.View>
  );

  const renderSectionHeader = ({
    section: { key, title, icon, rows, data },
  }) => (
    <Bar style={styles.sectionHeader}>
      {title &&
        renderPinned(
          <SectionTitle
            icon={icon}
            title={title}
            rowCount={rows.length}
            isCollapsed={Boolean(collapsedByKey[key])}
            onToggle={() =>
              setCollapsedByKey({
                ...collapsedByKey,
                [key]: !collapsedByKey[key],
              })
            }
          />,
        )}
      {data.length > 0 && (
        <ColumnHeaders
          {...layout}
          sort={sort}
          onSort={sortByColumn}
          onExplain={onExplain}
        >
          {snapOffsets.length > 1 && (
            <MoreColumnsHint
              scrollX={scrollX}
              maxOffset={snapOffsets.at(-1)}
              viewportWidth={viewportWidth}
            />
          )}
        </ColumnHeaders>
      )}
    </Bar>
  );

  const renderSectionFooter = ({ section: { key, rows, emptyMessage } }) =>
    rows.length === 0 && !collapsedByKey[key]
      ? renderPinned(
          <AppText color="textSecondary" style={styles.emptyMessage}>
            {emptyMessage}
          </AppText>,
        )
      : null;

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      testID="table"
      horizontal
      snapToOffsets={snapOffsets}
      // A fling moves one page, so that it cannot skip the PHI.
      disableIntervalMomentum
      decelerationRate="fast"
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={onScroll}
      style={{ marginLeft: insets.left, marginRight: insets.right }}
    >
      <SectionList
        key={contentKey}
        sections={listSections}
        keyExtractor={getIndexKey}
        renderItem={({ item }) => (
          <TableRow {...layout} row={item} onPress={onRowPress} />
        )}
        renderSectionHeader={renderSectionHeader}
        renderSectionFooter={renderSectionFooter}
        ListHeaderComponent={header && renderPinned(header)}
        ListFooterComponent={renderPinned(footer)}
        stickySectionHeadersEnabled
        initialNumToRender={Math.ceil(height / MIN_ROW_HEIGHT) - 2}
        windowSize={windowSize}
        onScroll={() => setWindowSize(WINDOW_SIZES.scrolled)}
        showsVerticalScrollIndicator={false}
        style={{ width: totalWidth }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    </Animated.ScrollView>
  );
};

const useStyles = createStylesHook(colors => ({
  sectionHeader: { backgroundColor: colors.background },
  emptyMessage: { padding: GUTTER, backgroundColor: colors.surface },
}));

export default DataTable;
