/** Reaches `npm run dev` from the iOS simulator, and through `adb reverse`. */
const DEVELOPMENT_API_URL = 'http://localhost:8080';

/** Validates `configuredUrl` and returns it without a trailing slash. */
export function resolveApiUrl(
  configuredUrl: string | undefined,
  buildType: 'debug' | 'release',
): string {
  const apiUrl = configuredUrl?.trim() ?? '';
  if (buildType === 'release' && !/^https:\/\/[^\s/]/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an https:// URL in a release build; received "${apiUrl}".`,
    );
  }
  if (apiUrl === '') {
    return DEVELOPMENT_API_URL;
  }
  if (!/^https?:\/\/[^\s/]/.test(apiUrl)) {
    throw new Error(
      `API_URL must be an http:// or https:// URL; received "${apiUrl}".`,
    );
  }
  return apiUrl.replace(/\/+$/, '');
}
