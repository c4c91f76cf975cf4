import { View } from 'react-native';
import { GAP, RADII, SHADOWS, createStylesHook } from '../theme';
import Touchable from './Touchable';

/** A surface for related content, which is a button when given `onPress`. */
const Card = ({ style, ...props }) => {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;
  return <Container {...props} style={[styles.card, style]} />;
};

const useStyles = createStylesHook(colors => ({
  card: {
    padding: 16,
    gap: GAP,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
}));

export default Card;
