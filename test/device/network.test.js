import { DeviceEventEmitter } from 'react-native';
import '../fakes/nativeModules';
import { network } from '../../src/device/network';

const listener = jest.fn();
let unsubscribe;

const emitState = state =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

beforeEach(async () => {
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));
  unsubscribe = network.subscribe(listener);
  await new Promise(setImmediate);
});

afterEach(() => unsubscribe());

test('reports the current state on subscription', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
});

test.each([
  [{ type: 'none', isConnected: false }, false],
  [{ type: 'unknown', isConnected: false }, true],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
])('reports %j as isOnline=%s', (state, isOnline) => {
  emitState(state);
  expect(listener).toHaveBeenLastCalledWith(isOnline);
});

test('sends no reachability request', () => {
  emitState({ type: 'cellular', isConnected: true });
  expect(fetch).not.toHaveBeenCalled();
});

test('stops reporting after unsubscribing', () => {
  unsubscribe();
  listener.mockClear();
  emitState({ type: 'none', isConnected: false });
  expect(listener).not.toHaveBeenCalled();
});
