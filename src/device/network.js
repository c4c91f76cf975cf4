import NetInfo from '@react-native-community/netinfo';

// The library's reachability check polls a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  /** Calls `listener(isOnline)` now and on each change. An unknown state is online. */
  subscribe: listener =>
    NetInfo.addEventListener(({ type, isConnected }) =>
      // iOS reports an unknown type as not connected.
      listener(type === 'unknown' || isConnected !== false),
    ),
};
