import { useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Removes the bottom inset for content above a bar that already clears it. */
const AboveBottomBar = ({ children }) => {
  const insets = useSafeAreaInsets();
  const innerInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext.Provider value={innerInsets}>
      {children}
    </SafeAreaInsetsContext.Provider>
  );
};

export default AboveBottomBar;
