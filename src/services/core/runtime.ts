import type { Device } from '../device/device';

export interface Runtime {
  /** Address of the API, without a trailing slash. */
  apiBaseUrl: string;
  device: Device;
}

let currentRuntime: Runtime | undefined;

/** Gives code outside React the values that the entry point passed to `<App>`. */
export function setRuntime({ apiBaseUrl, device }: Runtime): void {
  currentRuntime = { apiBaseUrl: apiBaseUrl.replace(/\/+$/, ''), device };
}

export function getRuntime(): Runtime {
  if (!currentRuntime) {
    throw new Error('getRuntime() was called before setRuntime()');
  }
  return currentRuntime;
}
