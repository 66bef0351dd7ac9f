import axios, { isAxiosError } from 'axios';
import { resolveServerUrl } from '../config/serverUrl';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { discardAccessToken, getAuthHeaders } from './accessToken';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set on the single repeat of a request whose token was rejected. */
    isAuthRetry?: boolean;
  }
}

/** Sends the bearer token with each request, and repeats a request once if its token has expired. */
export const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS, withCredentials: true });

httpClient.interceptors.request.use(async (config) => {
  config.baseURL = resolveServerUrl('/api');
  config.headers.delete('Authorization');
  config.headers.set(await getAuthHeaders());
  return config;
});

httpClient.interceptors.response.use(undefined, (error: unknown) => {
  if (!isAxiosError(error) || error.response?.status !== 401 || !error.config) throw error;
  const authorization = error.config.headers.get('Authorization');
  if (typeof authorization !== 'string' || error.config.isAuthRetry) throw error;
  discardAccessToken(authorization.replace('Bearer ', ''));
  return httpClient.request({ ...error.config, isAuthRetry: true });
});
