import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import { RADII, createStylesHook } from '../../../theme';

/** One side of a conflict, with the button that chooses it. */
const ConflictSide = ({
  heading,
  actionLabel,
  isDisabled,
  onChoose,
  children,
}) => {
  const styles = useStyles();
  return (
    <View style={styles.side}>
      <AppText variant="label">{heading}</AppText>
      {children}
      <Button
        variant="secondary"
        isCompact
        label={actionLabel}
        disabled={isDisabled}
        onPress={onChoose}
        style={styles.button}
      />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  side: {
    gap: 3,
    padding: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  button: { marginTop: 8 },
}));

export default ConflictSide;
