import { ActivityIndicator } from 'react-native';
import { RADII, TOUCH_TARGET, createStylesHook, useColors } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'onAction',
  secondary: 'action',
  tinted: 'action',
  text: 'action',
  danger: 'danger',
};

/** `variant` is "primary", "secondary", "tinted", "text" or "danger". */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...props}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <AppText
        variant={isCompact ? 'label' : 'item'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  button: {
    minHeight: 52,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: RADII.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, gap: 6 },
  primary: { backgroundColor: colors.action },
  secondary: { borderWidth: 1.5, borderColor: colors.action },
  tinted: { backgroundColor: colors.tint },
  danger: { backgroundColor: colors.dangerTint },
  label: { flexShrink: 1 },
}));

export default Button;
