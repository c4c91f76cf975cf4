import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastContext } from '../hooks/useToast';
import {
  GUTTER,
  RADII,
  SHADOWS,
  TOUCH_TARGET,
  createStylesHook,
} from '../theme';
import AppText from './AppText';
import Touchable from './Touchable';

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 10_000;
const BOTTOM_BAR_CLEARANCE = 92;

/** Shows the latest `useToast` message, `rightClearance` short of the right gutter. */
const ToastHost = ({ rightClearance = 0, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const duration = toast.onAction
        ? ACTION_DURATION_MS
        : MESSAGE_DURATION_MS;
      const timer = setTimeout(() => setToast(null), duration);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  const runAction = () => {
    setToast(null);
    toast.onAction();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          style={[
            styles.area,
            {
              right: GUTTER + rightClearance,
              bottom: insets.bottom + BOTTOM_BAR_CLEARANCE,
            },
          ]}
        >
          <View
            role="status"
            style={[styles.toast, !toast.onAction && styles.passive]}
          >
            <AppText variant="value" color="background" style={styles.message}>
              {toast.message}
            </AppText>
            {toast.onAction && (
              <Touchable onPress={runAction} style={styles.action}>
                <AppText variant="item" color="background">
                  {toast.actionLabel}
                </AppText>
              </Touchable>
            )}
          </View>
        </View>
      )}
    </ToastContext>
  );
};

const useStyles = createStylesHook(colors => ({
  area: {
    position: 'absolute',
    left: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: RADII.field,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));

export default ToastHost;
