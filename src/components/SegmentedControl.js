import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { RADII, TOUCH_TARGET, createStylesHook } from '../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  form: {
    listRole: 'radiogroup',
    role: 'radio',
    stateProp: 'aria-checked',
    color: 'textSecondary',
    selectedColor: 'onAction',
  },
  header: {
    listRole: 'tablist',
    role: 'tab',
    stateProp: 'aria-selected',
    color: 'onPrimary',
    selectedColor: 'primary',
  },
};

/** One choice among `options` of `{ value, label, icon }`. */
const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  variant = 'form',
}) => {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { listRole, role, stateProp, ...colors } = VARIANTS[variant];
  return (
    <View
      role={listRole}
      aria-label={label}
      style={[styles.track, styles[`${variant}Track`]]}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? colors.selectedColor : colors.color;
        return (
          <Touchable
            key={String(option.value)}
            role={role}
            {...{ [stateProp]: isSelected }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles[`${variant}Selected`]]}
          >
            {option.icon && !isLargeText && (
              <Icon name={option.icon} size={17} color={color} />
            )}
            <AppText variant="label" color={color} isCentered>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADII.image,
  },
  formTrack: { backgroundColor: colors.tint },
  headerTrack: { backgroundColor: colors.primaryRaised },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: 8,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: 13,
  },
  formSelected: { backgroundColor: colors.action },
  headerSelected: { backgroundColor: colors.onPrimary },
}));

export default SegmentedControl;
