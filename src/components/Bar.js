import { createContext } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE, MAX_FONT_SCALE } from '../theme';

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/**
 * A view that does not scroll with the content. Its text stops growing before
 * the content's does, so that the content keeps its room at large text sizes.
 */
const Bar = props => (
  <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
    <View testID="bar" {...props} />
  </MaxFontScaleContext>
);

export default Bar;
