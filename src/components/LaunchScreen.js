import { View } from 'react-native';
import { createStylesHook } from '../theme';

/** Continues the native launch screen's color while stored state is read. */
const LaunchScreen = () => <View style={useStyles().screen} />;

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.primary },
}));

export default LaunchScreen;
