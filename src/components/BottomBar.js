import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentStyle } from '../hooks/useContentStyle';
import { RADII, SHADOWS, createStylesHook } from '../theme';
import Bar from './Bar';

/** Holds a screen's main action below its scrolling content. */
const BottomBar = ({ style, children }) => {
  const styles = useStyles();
  const { paddingHorizontal } = useContentStyle();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 14);
  return (
    <Bar style={[styles.bar, { paddingHorizontal, paddingBottom }, style]}>
      {children}
    </Bar>
  );
};

const useStyles = createStylesHook(colors => ({
  bar: {
    gap: 10,
    paddingTop: 14,
    // The shadow does not show in the dark theme.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.bottomBar,
  },
}));

export default BottomBar;
