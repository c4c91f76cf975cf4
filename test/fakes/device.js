import { Children, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createFileSystem } from '../../dev/preview/device/fileSystem';
import { createFakeStorage } from './storage';

const AudioPlayer = ({ ref, ...props }) => {
  useImperativeHandle(ref, () => ({ seekTo: props.onProgress }));
  return <View testID="audio-player" {...props} />;
};

const DateTimePicker = props => <View testID="date-time-picker" {...props} />;

const Image = ({ label, ...props }) => (
  <View testID="image" aria-label={label} {...props} />
);

const Pager = ({ children, ...props }) => (
  <View testID="pager" {...props}>
    {Children.toArray(children)[props.pageIndex]}
  </View>
);

const createFakeNetwork = isInitiallyOnline => {
  const listeners = new Set();
  const network = {
    isOnline: isInitiallyOnline,
    subscribe: listener => {
      listeners.add(listener);
      listener(network.isOnline);
      return () => listeners.delete(listener);
    },
    setOnline: isOnline => {
      network.isOnline = isOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
  return network;
};

/** Returns in-memory adapters. Passing one device to a second app is a restart. */
export const createFakeDevice = ({
  isOnline = true,
  blobs = new Map(),
  ...overrides
} = {}) => {
  return {
    AudioPlayer,
    DateTimePicker,
    Image,
    Pager,
    blobs,
    fileSystem: createFileSystem({ blobs }),
    getLanguageCodes: () => ['en'],
    network: createFakeNetwork(isOnline),
    pickDocument: jest.fn(async () => null),
    pickImages: jest.fn(async () => []),
    shareFile: jest.fn(async () => {}),
    storage: createFakeStorage(),
    ...overrides,
  };
};
