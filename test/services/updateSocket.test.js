import { subscribeToUpdates } from '../../src/services/updateSocket';
import { FakeWebSocket } from '../fakes/webSocket';

const getSocket = () => FakeWebSocket.instances.at(-1);

let onUpdate, unsubscribe;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  onUpdate = jest.fn();
  unsubscribe = subscribeToUpdates('https://api.test', onUpdate);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

/** Closes the socket, and returns the seconds until the next one is created. */
const measureReconnection = () => {
  const closedAt = Date.now();
  getSocket().onclose();
  jest.advanceTimersToNextTimer();
  return (Date.now() - closedAt) / 1000;
};

test('an HTTPS server gets a secure socket', () => {
  expect(getSocket().url).toBe('wss://api.test/updates');
});

test('reports a publish, and not the first connection', () => {
  getSocket().onopen();
  getSocket().onmessage();
  expect(onUpdate).toHaveBeenCalledTimes(1);
});

test('reports a reconnection, which may have missed a publish', () => {
  measureReconnection();
  getSocket().onopen();
  expect(onUpdate).toHaveBeenCalledTimes(1);
});

test('doubles the delay up to a minute', () => {
  expect(Array.from({ length: 8 }, measureReconnection)).toEqual([
    1, 2, 4, 8, 16, 32, 60, 60,
  ]);
});

test('only a connection that lasts resets the delay', () => {
  measureReconnection();
  getSocket().onopen();
  expect(measureReconnection()).toBe(2);
  getSocket().onopen();
  jest.advanceTimersByTime(60_000);
  expect(measureReconnection()).toBe(1);
});

test('unsubscribing cancels a pending reconnection', () => {
  getSocket().onclose();
  unsubscribe();
  jest.runAllTimers();
  expect(FakeWebSocket.instances).toHaveLength(1);
});
