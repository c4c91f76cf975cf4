import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Room below an input for its error or hint.
const BOTTOM_MARGIN = 48;

/**
 * Returns the props of a ScrollView that keeps its focused input in view when
 * the keyboard makes it shorter.
 */
export const useFocusedInputScroll = scrollRef => {
  const viewport = useRef({ offset: 0, height: 0 });

  const revealFocusedInput = useCallback(() => {
    if (!scrollRef.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (_left, top, _width, inputHeight) => {
        const { offset, height } = viewport.current;
        const y = Math.min(top, top + inputHeight + BOTTOM_MARGIN - height);
        if (y > offset) {
          scrollRef.current?.scrollTo({ y });
        }
      },
      // The input is outside this view: in a sheet, or on another screen.
      () => {},
    );
  }, [scrollRef]);

  // The view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, [revealFocusedInput]);

  return {
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => {
      viewport.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewport.current.height = nativeEvent.layout.height;
      if (Keyboard.isVisible()) {
        revealFocusedInput();
      }
    },
  };
};
