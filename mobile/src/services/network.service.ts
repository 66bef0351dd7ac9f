import NetInfo from '@react-native-community/netinfo';
import { Platform } from 'react-native';
import { resolveServerUrl } from '../config/serverUrl';

const OFFLINE_PROBE_INTERVAL_MS = 3_000;
const ONLINE_PROBE_INTERVAL_MS = 300_000;

async function isHealthyResponse(response: Response): Promise<boolean> {
  // A browser keeps the request open until its body is read.
  await response.text();
  return response.status < 500;
}

/** Probes the server now instead of at the next interval. */
export function probeServer(): void {
  void NetInfo.refresh();
}

/** Reports whether the server is reachable, which a connected network alone does not guarantee. */
export function monitorReachability(onChange: (online: boolean) => void): void {
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: resolveServerUrl('/api/health'),
    reachabilityMethod: 'GET',
    reachabilityTest: isHealthyResponse,
    reachabilityShortTimeout: OFFLINE_PROBE_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
  });
  NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== null) onChange(isInternetReachable);
  });
  if (Platform.OS === 'web') {
    // NetInfo ignores these events in browsers that have the Network Information API.
    window.addEventListener('online', probeServer);
    window.addEventListener('offline', probeServer);
  }
}
