import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import AudioPlayer from '../../src/device/AudioPlayer';

const mockSeek = jest.fn();

jest.mock('react-native-video', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return ({ ref, ...props }) => {
    useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return <View testID="video" {...props} />;
  };
});

const renderPlayer = (isPlaying = true) => {
  const props = {
    ref: createRef(),
    onLoad: jest.fn(),
    onProgress: jest.fn(),
    onInterruption: jest.fn(),
    onEnd: jest.fn(),
    onError: jest.fn(),
  };
  render(<AudioPlayer uri="file:///a.mp3" isPlaying={isPlaying} {...props} />);
  return props;
};

const emitEvent = (...event) =>
  fireEvent(screen.getByTestId('video'), ...event);

test.each([true, false])('follows isPlaying=%s', isPlaying => {
  renderPlayer(isPlaying);
  expect(screen.getByTestId('video').props).toMatchObject({
    source: { uri: 'file:///a.mp3' },
    paused: !isPlaying,
    ignoreSilentSwitch: 'ignore',
  });
});

test('reports the duration and the position in seconds', () => {
  const { onLoad, onProgress } = renderPlayer();
  emitEvent('load', { duration: 150, currentTime: 0 });
  emitEvent('progress', { currentTime: 12.5, seekableDuration: 150 });
  expect(onLoad).toHaveBeenCalledWith(150);
  expect(onProgress).toHaveBeenCalledWith(12.5);
});

test('seeks in seconds', () => {
  renderPlayer().ref.current.seekTo(42);
  expect(mockSeek).toHaveBeenCalledWith(42);
});

test.each(['onEnd', 'onError'])('forwards %s', handlerName => {
  const props = renderPlayer();
  emitEvent(handlerName);
  expect(props[handlerName]).toHaveBeenCalledTimes(1);
});

test.each([
  ['audioBecomingNoisy', undefined, 1],
  ['audioFocusChanged', { hasAudioFocus: false }, 1],
  ['audioFocusChanged', { hasAudioFocus: true }, 0],
  ['playbackStateChanged', { isPlaying: true, isSeeking: false }, 0],
  ['playbackStateChanged', { isPlaying: false, isSeeking: true }, 0],
  [
    'playbackStateChanged',
    { isPlaying: false, isSeeking: false },
    Platform.select({ ios: 1, android: 0 }),
  ],
])('%s with %j reports %i interruptions', (name, event, expectedCount) => {
  const { onInterruption } = renderPlayer();
  emitEvent(name, event);
  expect(onInterruption).toHaveBeenCalledTimes(expectedCount);
});

test('a requested pause is no interruption', () => {
  const { onInterruption } = renderPlayer(false);
  emitEvent('playbackStateChanged', { isPlaying: false, isSeeking: false });
  expect(onInterruption).not.toHaveBeenCalled();
});
