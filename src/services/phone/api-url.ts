const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/i;

/** Returns `apiUrl` without a trailing slash. Throws unless it is an https address. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  const trimmedUrl = apiUrl?.trim() ?? '';
  if (!HTTPS_URL_PATTERN.test(trimmedUrl)) {
    throw new Error(`EXPO_PUBLIC_API_URL=${trimmedUrl} must be an https address`);
  }
  return trimmedUrl.replace(/\/+$/, '');
}
