import { StyleSheet, View } from 'react-native';

/** Lays out chips, badges or buttons side by side, wrapping as needed. */
const WrapRow = ({ gap = 8, style, ...props }) => (
  <View {...props} style={[styles.row, { gap }, style]} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
});

export default WrapRow;
