import { memo } from 'react';
import { Animated, View } from 'react-native';
import Touchable from '../Touchable';
import { useTableStyles } from './styles';

/** One row. The frozen cell is part of it, so the two halves cannot misalign. */
const TableRow = ({ row, columns, widths, pinnedStyle, onPress }) => {
  const styles = useTableStyles();
  const [frozenColumn, ...scrollingColumns] = columns;
  const label = columns
    .map(column => `${column.title}: ${column.describeCell(row)}`)
    .join(', ');
  return (
    <Touchable
      testID="table-row"
      aria-label={label}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      <Animated.View style={[styles.frozen, { width: widths[0] }, pinnedStyle]}>
        {frozenColumn.renderBackground?.(row)}
        <View style={[styles.cell, styles.firstCell]}>
          {frozenColumn.renderCell(row)}
        </View>
      </Animated.View>
      {scrollingColumns.map((column, index) => (
        <View
          key={column.id}
          style={[styles.cell, { width: widths[index + 1] }]}
        >
          {column.renderCell(row)}
        </View>
      ))}
    </Touchable>
  );
};

export default memo(TableRow);
