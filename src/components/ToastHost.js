import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { ToastClearanceContext, ToastContext } from '../hooks/useToast';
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
const TOP_MARGIN = 4;
const BOTTOM_BAR_CLEARANCE = 92;

/** Shows the latest `useToast` message: over the header in a short window, else low. */
const ToastHost = ({ children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [rightClearance, setRightClearance] = useState(0);
  const position = useIsShortWindow()
    ? { right: GUTTER, top: insets.top + TOP_MARGIN }
    : {
        right: GUTTER + rightClearance,
        bottom: insets.bottom + BOTTOM_BAR_CLEARANCE,
      };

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
      <ToastClearanceContext value={setRightClearance}>
        {children}
      </ToastClearanceContext>
      {toast && (
        <View style={[styles.area, position]}>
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
    borderWidth: 1.5,
    borderColor: colors.background,
    backgroundColor: colors.text,
    boxShadow: SHADOWS.raised,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));

export default ToastHost;
