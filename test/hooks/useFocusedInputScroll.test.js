import { renderHook } from '@testing-library/react-native';
import { Keyboard, TextInput } from 'react-native';
import { useFocusedInputScroll } from '../../src/hooks/useFocusedInputScroll';

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'below the keyboard scrolls into view',
    { top: 600, height: 50 },
    [[{ y: 398 }]],
  ],
  [
    'taller than the view shows its top',
    { top: 600, height: 400 },
    [[{ y: 600 }]],
  ],
  ['that is in view stays', { top: 100, height: 50 }, []],
])('a focused input %s', (_, { top, height }, expectedCalls) => {
  const scrollView = { getInnerViewRef: () => ({}), scrollTo: jest.fn() };
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, top, 300, height),
  });
  const { result } = renderHook(() =>
    useFocusedInputScroll({ current: scrollView }),
  );

  result.current.onLayout({ nativeEvent: { layout: { height: 300 } } });
  expect(scrollView.scrollTo.mock.calls).toEqual(expectedCalls);
});
