import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports whether `healthUrl` is reachable, until the returned function is called. */
  subscribe: (healthUrl: string, onChange: (isOnline: boolean) => void) => () => void;
  refresh: () => Promise<void>;
}

export const connectivity: Connectivity = {
  subscribe(healthUrl, onChange) {
    // NetInfo's default probe and Android's native check use hosts that are blocked in China.
    NetInfo.configure({
      reachabilityUrl: healthUrl,
      reachabilityMethod: 'HEAD',
      reachabilityTest: async (response) => response.status === 204,
      useNativeReachability: false,
    });
    // isInternetReachable is null until the first probe finishes.
    return NetInfo.addEventListener((state) =>
      onChange(state.isConnected !== false && state.isInternetReachable !== false),
    );
  },
  async refresh() {
    await NetInfo.refresh();
  },
};
