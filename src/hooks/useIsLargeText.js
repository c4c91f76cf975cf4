import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** Tells whether side-by-side layouts should stack to make room for the text. */
export const useIsLargeText = () =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
