import { StyleSheet, View } from 'react-native';
import { GUTTER, TOUCH_TARGET } from '../../theme';
import AppText from '../AppText';
import Badge from '../Badge';
import Icon from '../Icon';
import Touchable from '../Touchable';

/** A section's name and row count. A tap collapses it, to reach the next one. */
const SectionTitle = ({ icon, title, rowCount, isCollapsed, onToggle }) => (
  <Touchable
    aria-label={`${title}, ${rowCount}`}
    aria-expanded={!isCollapsed}
    onPress={onToggle}
    style={styles.row}
  >
    <Icon name={icon} />
    <AppText variant="heading" color="action" style={styles.title}>
      {title}
    </AppText>
    <Badge label={rowCount} />
    <View style={styles.chevron}>
      <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={18} />
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  title: { flexShrink: 1 },
  chevron: { marginLeft: 'auto' },
});

export default SectionTitle;
