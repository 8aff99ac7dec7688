import NetInfo from '@react-native-community/netinfo';
import { API_URL } from './apiAddress';

// Left alone, netinfo probes a Google host.
NetInfo.configure({
  reachabilityUrl: `${API_URL}/health`,
  reachabilityMethod: 'GET',
  reachabilityTest: async (response) => response.ok,
  useNativeReachability: false,
});

/**
 * Reports the connection now and on every change. Not knowing yet counts as online.
 * @param {(online: boolean) => void} report
 * @returns {() => void} stops watching
 */
export const watchConnection = (report) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    report(isConnected !== false && isInternetReachable !== false),
  );
