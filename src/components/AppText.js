import { useContext } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TYPOGRAPHY, useColors } from '../theme';
import { MaxFontScaleContext } from './Bar';

/** Text in a `variant` of the type scale and a `color` named in the palette. */
const AppText = ({
  variant = 'body',
  color = 'text',
  isItalic,
  isCentered,
  style,
  'aria-live': liveRegion,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
    // The native Text ignores aria-live.
    accessibilityLiveRegion={liveRegion}
    {...props}
    style={[
      styles[variant],
      { color: useColors()[color] },
      isItalic && styles.italic,
      isCentered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  italic: { fontStyle: 'italic' },
  centered: { textAlign: 'center' },
});

export default AppText;
