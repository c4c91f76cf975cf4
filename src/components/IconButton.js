import { RADII, TOUCH_TARGET, createStylesHook } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

const ICON_COLORS = { plain: 'accent', tinted: 'action', header: 'onPrimary' };

/** `variant` is "plain", "tinted" or "header". `label` is for screen readers. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  tinted: { backgroundColor: colors.tint },
  header: { backgroundColor: colors.primaryRaised },
}));

export default IconButton;
