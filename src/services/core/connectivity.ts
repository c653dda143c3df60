import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { getRuntime } from './runtime';

const HEALTH_TIMEOUT_MS = 5_000;
const HEALTH_RETRY_DELAY_MS = 3_000;

let isMonitoring = false;
let hasNetwork = true;
let isProbing = false;
let probeTimer: ReturnType<typeof setTimeout> | undefined;

export function isNetworkAvailable(): boolean {
  return hasNetwork;
}

async function isServerHealthy(): Promise<boolean> {
  try {
    await axios.get(`${getRuntime().apiBaseUrl}/health`, { timeout: HEALTH_TIMEOUT_MS });
    return true;
  } catch {
    return false;
  }
}

/** Lets `/health` decide whether the app is offline, because one lost request does not. Repeats until it succeeds. */
export async function probeServer(): Promise<void> {
  if (!isMonitoring || isProbing || !hasNetwork) {
    return;
  }
  clearTimeout(probeTimer);
  isProbing = true;
  const isHealthy = await isServerHealthy();
  isProbing = false;
  if (!isMonitoring) {
    return;
  }
  onlineManager.setOnline(isHealthy && hasNetwork);
  if (!isHealthy) {
    probeTimer = setTimeout(probeServer, HEALTH_RETRY_DELAY_MS);
  }
}

function handleNetworkChange(isConnected: boolean): void {
  hasNetwork = isConnected;
  if (!isConnected) {
    onlineManager.setOnline(false);
  } else if (!onlineManager.isOnline()) {
    void probeServer();
  }
}

/** Keeps TanStack Query's `onlineManager` true while there is a network and the server answers. Returns the stop function. */
export function startConnectivityMonitor(): () => void {
  isMonitoring = true;
  hasNetwork = true;
  // The default listener reports "online" on a browser event without checking the server.
  onlineManager.setEventListener(() => undefined);
  onlineManager.setOnline(true);
  const unsubscribe = getRuntime().device.network.subscribe(handleNetworkChange);
  return () => {
    isMonitoring = false;
    clearTimeout(probeTimer);
    unsubscribe();
  };
}
