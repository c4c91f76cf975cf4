import { configure } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { FakeWebSocket } from './fakes/webSocket';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({ asyncUtilTimeout: 15_000 });

// React Native's Jest preset reports a tablet at 200% text.
const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: PHONE, screen: PHONE });

globalThis.WebSocket = FakeWebSocket;

afterEach(() => {
  FakeWebSocket.instances = [];
  if (jest.isMockFunction(fetch)) {
    fetch.mockRestore();
  }
});

// Screen tests run the whole app, whose sync and downloads finish outside act().
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
