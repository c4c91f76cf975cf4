import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useColors } from '../theme';

/** A decorative Ionicon in a `color` named in the palette. */
const Icon = ({ name, size = 20, color = 'accent', style }) => (
  <Ionicons
    aria-hidden
    name={name}
    size={size}
    color={useColors()[color]}
    style={style}
  />
);

export default Icon;
