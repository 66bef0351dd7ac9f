let serverUrl = '';

export function setServerUrl(url: string): void {
  serverUrl = url.replace(/\/+$/, '');
}

/** Resolves a path from the server's root. Any other URL, such as a picked photo's, is returned unchanged. */
export function resolveServerUrl(path: string): string {
  return path.startsWith('/') ? serverUrl + path : path;
}
