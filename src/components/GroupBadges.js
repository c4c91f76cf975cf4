import { StyleSheet, View } from 'react-native';
import { formatGroups } from '../i18n/format';
import { UNKNOWN_GROUP_COLOR, getReadableTextColor } from '../theme';
import AppText from './AppText';
import WrapRow from './WrapRow';

const UNKNOWN_GROUPS = [{ code: '?' }];

/** The code of each of `groups` on its color, or a gray "?" if there are none. */
const GroupBadges = ({ groups }) => (
  <WrapRow accessible role="img" aria-label={formatGroups(groups)} gap={4}>
    {(groups.length > 0 ? groups : UNKNOWN_GROUPS).map((group, index) => {
      const backgroundColor = group.colorHex ?? UNKNOWN_GROUP_COLOR;
      return (
        <View key={index} style={[styles.badge, { backgroundColor }]}>
          <AppText
            variant="badge"
            isCentered
            style={{ color: getReadableTextColor(backgroundColor) }}
          >
            {group.code}
          </AppText>
        </View>
      );
    })}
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
