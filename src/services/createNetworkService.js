import NetInfo from '@react-native-community/netinfo';

export function createNetworkService({ apiUrl }) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    // Android's own check probes a Google host, which says nothing about the API.
    useNativeReachability: false,
  });

  return {
    // Both fields are null until they are known, which does not mean offline.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
