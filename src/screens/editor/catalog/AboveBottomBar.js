import { useMemo } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

/** Removes the bottom inset for content above a bar that already clears it. */
const AboveBottomBar = ({ hasBar = true, children }) => {
  const insets = useSafeAreaInsets();
  const innerInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <SafeAreaInsetsContext.Provider value={hasBar ? innerInsets : insets}>
      {children}
    </SafeAreaInsetsContext.Provider>
  );
};

export default AboveBottomBar;
