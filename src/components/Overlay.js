import { useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { MAX_FONT_SCALE, createStylesHook } from '../theme';
import { MaxFontScaleContext } from './Bar';

const ENTRANCE_DURATION_MS = 160;
const ENTRANCE_OFFSET = 32;

export const MODAL_ORIENTATIONS = ['portrait', 'landscape'];

/**
 * A modal panel over a scrim. It closes without an animation, because iOS
 * cannot present the next modal while one is still closing.
 */
const Overlay = ({ label, onClose, containerStyle, panelStyle, children }) => {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [isMotionReduced ? 0 : ENTRANCE_OFFSET, 0],
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={MODAL_ORIENTATIONS}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Animated.View
          style={[styles.fill, containerStyle, { opacity: progress }]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            style={styles.scrim}
          />
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[styles.panel, panelStyle, { transform: [{ translateY }] }]}
          >
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              {children}
            </MaxFontScaleContext>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = createStylesHook(colors => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    width: '100%',
    flexShrink: 1,
    alignSelf: 'center',
    backgroundColor: colors.surface,
  },
}));

export default Overlay;
