import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { GAP, useColors } from '../theme';
import AppText from './AppText';
import Button from './Button';
import IconTile from './IconTile';

/** An empty, loading or failed state: icon, title, one sentence, one action. */
const EmptyState = ({
  icon,
  tone,
  title,
  message,
  actionLabel,
  onAction,
  isBusy,
}) => {
  const colors = useColors();
  const isShort = useIsShortWindow();
  return (
    <View style={[styles.container, isShort && styles.short]}>
      <IconTile icon={icon} tone={tone} size={isShort ? 44 : 96} isRound />
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" isCentered style={styles.message}>
          {message}
        </AppText>
      )}
      {isBusy && (
        <ActivityIndicator
          aria-label={title}
          size="large"
          color={colors.accent}
        />
      )}
      {onAction && !isBusy && (
        <Button label={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 12,
    paddingVertical: 32,
  },
  short: { gap: 6, paddingVertical: 0 },
  message: { maxWidth: 420 },
  action: { minWidth: 160, marginTop: 8 },
});

export default EmptyState;
