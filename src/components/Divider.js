import { View } from 'react-native';
import { createStylesHook } from '../theme';

const Divider = () => <View style={useStyles().divider} />;

const useStyles = createStylesHook(colors => ({
  divider: { height: 1, backgroundColor: colors.divider },
}));

export default Divider;
