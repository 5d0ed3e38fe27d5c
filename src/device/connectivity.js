import NetInfo from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default, NetInfo polls a Google URL. The sync detects an unreachable server by itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener` with the current state and each change. An unknown state counts as true. */
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      ),
  };
}
