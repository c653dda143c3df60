import axios, { isAxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { useSessionStore } from '../../store/session.store';
import { prepareRequest, publicClient, REQUEST_TIMEOUT_MS, throwApiError } from './publicClient';
import { renewAccessToken } from './tokenRefresh';

declare module 'axios' {
  interface InternalAxiosRequestConfig {
    sender?: { memberId: string; accessToken: string };
  }
}

function attachAccessToken(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  const { session } = useSessionStore.getState();
  if (!session) {
    return config;
  }
  config.headers.setAuthorization(`Bearer ${session.accessToken}`);
  return { ...config, sender: { memberId: session.member.id, accessToken: session.accessToken } };
}

async function retryAfterRefresh(error: unknown): Promise<AxiosResponse> {
  if (isAxiosError(error) && error.response?.status === 401 && error.config?.sender) {
    const { config } = error;
    const accessToken = await renewAccessToken(error.config.sender);
    if (accessToken) {
      config.headers.setAuthorization(`Bearer ${accessToken}`);
      // The public client never refreshes, which limits a request to one retry.
      return publicClient.request(config);
    }
  }
  throwApiError(error);
}

/** Sends requests as the signed-in member, and refreshes an expired access token once. Rejects with `ApiError`. */
export const apiClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
apiClient.interceptors.request.use(config => attachAccessToken(prepareRequest(config)));
apiClient.interceptors.response.use(undefined, retryAfterRefresh);
