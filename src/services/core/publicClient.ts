import axios, { isAxiosError, isCancel, type InternalAxiosRequestConfig } from 'axios';
import { convertToApiError, createOfflineError } from './apiError';
import { isNetworkAvailable, probeServer } from './connectivity';
import { getRuntime } from './runtime';

const GATEWAY_STATUSES = [502, 503, 504];

export const REQUEST_TIMEOUT_MS = 15_000;

export function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  if (!isNetworkAvailable()) {
    throw createOfflineError();
  }
  return { ...config, baseURL: getRuntime().apiBaseUrl };
}

export function throwApiError(error: unknown): never {
  if (isCancel(error) || !isAxiosError(error)) {
    throw error;
  }
  if (!error.response || GATEWAY_STATUSES.includes(error.response.status)) {
    void probeServer();
  }
  throw convertToApiError(error);
}

/** Sends requests without a bearer token, so a 401 never starts a refresh. Rejects with `ApiError`. */
export const publicClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
publicClient.interceptors.request.use(prepareRequest);
publicClient.interceptors.response.use(undefined, throwApiError);
