import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastClearance } from '../hooks/useToast';
import { GUTTER, SHADOWS, createStylesHook } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const DIAMETER = 60;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = DIAMETER + GUTTER;

const FloatingButton = ({ icon = 'add', label, onPress }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useToastClearance(FLOATING_BUTTON_CLEARANCE);
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.button,
        { right: GUTTER + insets.right, bottom: GUTTER + insets.bottom },
      ]}
    >
      <Icon name={icon} size={30} color="onAction" />
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    position: 'absolute',
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    // The ring separates the button from a selected rating of the same color.
    borderWidth: 3,
    borderColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.action,
    boxShadow: SHADOWS.raised,
  },
}));

export default FloatingButton;
