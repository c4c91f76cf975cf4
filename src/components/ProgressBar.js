import { View } from 'react-native';
import { RADII, createStylesHook } from '../theme';

/** `fraction` runs from 0 to 1. `label` is for screen readers. */
const ProgressBar = ({ fraction, label }) => {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.divider,
  },
  fill: { height: 8, borderRadius: RADII.pill, backgroundColor: colors.accent },
}));

export default ProgressBar;
