import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { createStylesHook } from '../../theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Touchable from '../Touchable';
import { useTableStyles } from './styles';

const SORT_ICONS = {
  ascending: 'arrow-up',
  descending: 'arrow-down',
  none: 'swap-vertical',
};

const ColumnHeader = ({ column, sort, onSort, onExplain, style }) => {
  const { t } = useTranslation('reader');
  const styles = useStyles();
  const tableStyles = useTableStyles();
  const isSorted = sort?.columnId === column.id;
  const direction = isSorted ? sort.direction : 'none';
  const color = isSorted ? 'onAction' : 'action';
  return (
    <Touchable
      aria-label={t(`tables.sort.${direction}`, { column: column.title })}
      onPress={() => onSort(column.id)}
      onLongPress={column.term && (() => onExplain(column.term))}
      style={[
        tableStyles.cell,
        styles.header,
        isSorted && styles.sorted,
        style,
      ]}
    >
      <AppText variant="badge" color={color} style={styles.title}>
        {column.title}
      </AppText>
      <Icon name={SORT_ICONS[direction]} size={14} color={color} />
    </Touchable>
  );
};

/** A tap on a header sorts by its column, and a long press explains its term. */
const ColumnHeaders = ({
  columns,
  widths,
  pinnedStyle,
  children,
  ...headerProps
}) => {
  const styles = useTableStyles();
  const [frozenColumn, ...scrollingColumns] = columns;
  return (
    <View style={styles.row}>
      <Animated.View style={[styles.frozen, { width: widths[0] }, pinnedStyle]}>
        <ColumnHeader
          column={frozenColumn}
          style={styles.firstCell}
          {...headerProps}
        />
      </Animated.View>
      {scrollingColumns.map((column, index) => (
        <ColumnHeader
          key={column.id}
          column={column}
          style={{ width: widths[index + 1] }}
          {...headerProps}
        />
      ))}
      {children}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 3,
    paddingVertical: 6,
    backgroundColor: colors.tint,
  },
  sorted: { backgroundColor: colors.action },
  title: { flexShrink: 1 },
}));

export default ColumnHeaders;
