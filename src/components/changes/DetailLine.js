import { StyleSheet } from 'react-native';
import AppText from '../AppText';

const Part = props => (
  <AppText variant="value" color="textSecondary" {...props} />
);

/** One result of `formatDetail`. */
const DetailLine = ({ line: { label, before, after, remark }, isFlagged }) => (
  <Part>
    {label}
    {before !== undefined && (
      <>
        {' '}
        <Part style={styles.oldValue}>{before}</Part> →
      </>
    )}
    {after !== undefined && <AppText variant="label"> {after}</AppText>}
    {remark ? (
      <Part color={isFlagged ? 'warning' : 'textSecondary'}> · {remark}</Part>
    ) : null}
  </Part>
);

const styles = StyleSheet.create({
  oldValue: { textDecorationLine: 'line-through' },
});

export default DetailLine;
