import { KeyboardAvoidingView } from 'react-native';
import { createStylesHook } from '../theme';

/** The root of every screen. It shrinks above the keyboard. */
const Screen = ({ children }) => (
  // Edge-to-edge Android does not resize the window, so it needs the padding too.
  <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
    {children}
  </KeyboardAvoidingView>
);

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

export default Screen;
