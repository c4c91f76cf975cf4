import { fireEvent, render, screen } from '@testing-library/react-native';
import Pager from '../../src/device/Pager';

const mockSetPage = jest.fn();

jest.mock('react-native-pager-view', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ setPageWithoutAnimation: mockSetPage }));
    return <View testID="pager" {...props} />;
  };
});

const onPageChange = jest.fn();

const createPager = pageIndex => (
  <Pager pageIndex={pageIndex} onPageChange={onPageChange} />
);

afterEach(() => jest.clearAllMocks());

test('opens on pageIndex without a command', () => {
  render(createPager(1));
  expect(screen.getByTestId('pager')).toHaveProp('initialPage', 1);
  expect(mockSetPage).not.toHaveBeenCalled();
});

test('moves to a changed pageIndex', () => {
  render(createPager(0));
  screen.rerender(createPager(2));
  expect(mockSetPage.mock.calls).toEqual([[2]]);
});

test('reports a swipe and sends no command back', () => {
  render(createPager(0));
  fireEvent(screen.getByTestId('pager'), 'pageSelected', {
    nativeEvent: { position: 1 },
  });
  screen.rerender(createPager(1));
  expect(onPageChange).toHaveBeenCalledWith(1);
  expect(mockSetPage).not.toHaveBeenCalled();
});
