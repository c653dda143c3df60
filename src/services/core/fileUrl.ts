import { getRuntime } from './runtime';

/** Resolves a path that the API returned against the API's address. An absolute URL is returned unchanged. */
export function resolveFileUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? `${getRuntime().apiBaseUrl}${pathOrUrl}` : pathOrUrl;
}
