import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = listener => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

const getIsForeground = () => AppState.currentState !== 'background';

export const useIsForeground = () =>
  useSyncExternalStore(subscribe, getIsForeground);
