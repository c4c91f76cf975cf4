import { TOUCH_TARGET, createStylesHook } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is "checkbox", "radio", or "button" for a chip that opens something. */
const Chip = ({
  label,
  icon,
  isSelected = false,
  role = 'checkbox',
  ...props
}) => {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'text';
  const iconName = icon ?? (isSelected ? 'checkmark' : null);
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      {...props}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} size={17} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const useStyles = createStylesHook(colors => ({
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 15,
    paddingVertical: 6,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1, fontWeight: '600' },
}));

export default Chip;
