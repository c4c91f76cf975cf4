import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { RADII, TOUCH_TARGET, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import IconButton from './IconButton';
import { TONES } from './tones';
import Touchable from './Touchable';

/** An inline banner, with an optional action and an optional dismiss button. */
const Notice = ({
  tone = 'info',
  icon = TONES[tone].icon,
  title,
  message,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) => {
  const { t } = useTranslation();
  const { color, tint } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(['warning', 'danger'].includes(tone) && (title ?? message));
  const action = onAction && (
    <Touchable onPress={onAction} style={styles.action}>
      <AppText variant="label" color={color} style={styles.actionLabel}>
        {actionLabel}
      </AppText>
    </Touchable>
  );
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: useColors()[tint] }, style]}
    >
      <Icon name={icon} color={color} />
      <View style={styles.text}>
        {title && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="value" color={color}>
            {message}
          </AppText>
        )}
        {isLargeText && action}
      </View>
      {!isLargeText && action}
      {onDismiss && (
        <IconButton
          icon="close"
          label={t('actions.dismiss')}
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -10 },
});

export default Notice;
