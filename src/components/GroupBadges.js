import { StyleSheet, View } from 'react-native';
import { formatGroups } from '../i18n/format';
import { UNKNOWN_GROUP_COLOR, getReadableTextColor } from '../theme';
import AppText from './AppText';
import WrapRow from './WrapRow';

const UNKNOWN_GROUP = { code: '?' };

const GroupBadge = ({ group }) => {
  const backgroundColor = group.colorHex ?? UNKNOWN_GROUP_COLOR;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="badge"
        isCentered
        style={{ color: getReadableTextColor(backgroundColor) }}
      >
        {group.code}
      </AppText>
    </View>
  );
};

/** Each code on its color, with a gray "?" for no `groups` or if `hasUnknownGroup`. */
const GroupBadges = ({ groups, hasUnknownGroup }) => (
  <WrapRow
    accessible
    role="img"
    aria-label={formatGroups(groups, hasUnknownGroup)}
    gap={4}
  >
    {groups.map((group, index) => (
      <GroupBadge key={index} group={group} />
    ))}
    {(hasUnknownGroup || groups.length === 0) && (
      <GroupBadge group={UNKNOWN_GROUP} />
    )}
  </WrapRow>
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: 8,
  },
});

export default GroupBadges;
