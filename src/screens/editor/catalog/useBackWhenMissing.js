import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once the `row` that it shows is no longer in the draft. */
export const useBackWhenMissing = row => {
  const navigation = useNavigation();
  const shouldGoBack = useIsFocused() && !row;
  useEffect(() => {
    if (shouldGoBack) {
      navigation.goBack();
    }
  }, [navigation, shouldGoBack]);
};
