import { useReducedMotion } from '../hooks/useReducedMotion';

/** Returns the `screenOptions` that every stack shares. */
export const useStackOptions = () => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
  // A horizontal drag in a table or the pager must not go back.
  fullScreenGestureEnabled: false,
});
