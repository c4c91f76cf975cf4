import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 500;

/** Tells whether bars should be compact, as on a phone in landscape. */
export const useIsShortWindow = () =>
  useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
