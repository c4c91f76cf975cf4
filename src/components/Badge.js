import { StyleSheet, View } from 'react-native';
import { useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import { TONES } from './tones';

const Badge = ({ label, icon, tone = 'info', style }) => {
  const { color, tint } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[tint] }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 9,
  },
  label: { flexShrink: 1 },
});

export default Badge;
