const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

// Jitter keeps every reader from returning at once after a server restart.
const getReconnectDelay = failureCount =>
  Math.min(FIRST_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) *
  (1 - Math.random() / 2);

/**
 * Listens on `WS /updates` until the returned function is called. `onUpdate`
 * runs after each publish, and after each reconnection, which may have missed one.
 */
export const subscribeToUpdates = (apiUrl, onUpdate) => {
  let socket;
  let reconnectTimer;
  let failureCount = 0;

  const connect = isReconnection => {
    let openedAt = null;
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/updates`);
    socket.onmessage = () => onUpdate();
    socket.onopen = () => {
      openedAt = Date.now();
      if (isReconnection) {
        onUpdate();
      }
    };
    socket.onclose = () => {
      // A socket that opens and drops at once is still a failure.
      if (openedAt !== null && Date.now() - openedAt >= MAX_DELAY_MS) {
        failureCount = 0;
      }
      const delay = getReconnectDelay(failureCount);
      failureCount += 1;
      reconnectTimer = setTimeout(() => connect(true), delay);
    };
  };

  connect(false);

  return () => {
    clearTimeout(reconnectTimer);
    socket.onmessage = null;
    socket.onopen = null;
    socket.onclose = null;
    socket.close();
  };
};
