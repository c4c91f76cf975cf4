import { fireEvent, render, screen } from '@testing-library/react-native';
import Image from '../../src/device/Image';

const renderImage = props => {
  render(<Image testID="image" uri="file:///cache/a.jpg" {...props} />);
  return screen.getByTestId('image');
};

test('names a labeled image for screen readers', () => {
  renderImage({ label: 'Brown rot on a peach' });
  expect(
    screen.getByRole('image', { name: 'Brown rot on a peach' }),
  ).toHaveProp('source', { uri: 'file:///cache/a.jpg' });
});

test('hides an unlabeled image from screen readers', () => {
  expect(renderImage({ label: null })).toHaveProp('accessible', false);
});

test.each([
  ['cover', true],
  ['contain', false],
])('resizeMode=%s has downsample=%s', (resizeMode, isDownsampled) => {
  expect(renderImage({ resizeMode })).toHaveProp('downsample', isDownsampled);
});

test('reports a file that cannot be loaded', () => {
  const onError = jest.fn();
  fireEvent(renderImage({ onError }), 'fastImageError', { nativeEvent: {} });
  expect(onError).toHaveBeenCalledTimes(1);
});
