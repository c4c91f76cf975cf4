import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Bar from '../../../components/Bar';
import Icon from '../../../components/Icon';

/** The frozen column's name, with a chevron if the row leads to another screen. */
const NameCell = ({ name, hasChevron }) => (
  <Bar style={styles.cell}>
    <AppText variant="label" style={styles.name}>
      {name}
    </AppText>
    {hasChevron && (
      <Icon name="chevron-forward" size={15} style={styles.chevron} />
    )}
  </Bar>
);

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  chevron: { marginRight: -8 },
});

export default NameCell;
