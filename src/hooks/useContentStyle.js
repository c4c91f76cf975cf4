import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, GUTTER, MAX_CONTENT_WIDTH } from '../theme';

/**
 * Returns the `contentContainerStyle` of a screen's list or scroll view: clear
 * of the notch and the home bar, and centered at `maxWidth` on a wide window.
 */
export const useContentStyle = (maxWidth = MAX_CONTENT_WIDTH) => {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return {
    flexGrow: 1,
    gap: GAP,
    paddingTop: 16,
    paddingBottom: GUTTER + insets.bottom,
    paddingHorizontal: Math.max(
      GUTTER + Math.max(insets.left, insets.right),
      (width - maxWidth) / 2,
    ),
  };
};
