import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';

/** The frozen column's name, with a chevron if the row leads to another screen. */
const NameCell = ({ name, hasChevron }) => (
  <View style={styles.cell}>
    <AppText variant="label" style={styles.name}>
      {name}
    </AppText>
    {hasChevron && (
      <Icon name="chevron-forward" size={15} style={styles.chevron} />
    )}
  </View>
);

const styles = StyleSheet.create({
  cell: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  chevron: { marginRight: -4 },
});

export default NameCell;
