import { View } from 'react-native';
import { RADII, createStylesHook } from '../theme';

/** One row of a card whose rows are the items of a virtualized list with no gap. */
const CardSegment = ({ isFirst, isLast, style, ...props }) => {
  const styles = useStyles();
  return (
    <View
      {...props}
      style={[
        styles.segment,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    />
  );
};

const useStyles = createStylesHook(colors => ({
  segment: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  last: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
}));

export default CardSegment;
