import { Switch } from 'react-native';
import { useColors } from '../theme';
import ListRow from './ListRow';

const SwitchRow = ({ label, hint, icon, value, onChange }) => {
  const colors = useColors();
  return (
    <ListRow
      icon={icon}
      title={label}
      subtitle={hint}
      trailing={
        <Switch
          // The native Switch ignores aria-label.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          hitSlop={8}
          thumbColor={colors.onPrimary}
          trackColor={{ false: colors.outline, true: colors.accent }}
        />
      }
    />
  );
};

export default SwitchRow;
