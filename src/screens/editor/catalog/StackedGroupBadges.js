import { StyleSheet, View } from 'react-native';
import GroupBadges from '../../../components/GroupBadges';

/** A premix's badges in a column, which leaves its long name the row's width. */
const StackedGroupBadges = ({ groups }) =>
  groups.length > 1 ? (
    <View style={styles.column}>
      {groups.map(group => (
        <GroupBadges key={group.key} groups={[group]} />
      ))}
    </View>
  ) : (
    <GroupBadges groups={groups} />
  );

const styles = StyleSheet.create({
  column: { alignItems: 'flex-end', gap: 3, marginVertical: 4 },
});

export default StackedGroupBadges;
