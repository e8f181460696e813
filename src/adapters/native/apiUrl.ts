/** Where `npm run dev` listens. An Android device reaches it through `adb reverse`. */
const DEV_API_URL = 'http://localhost:8000';

/** Only a debug build can lack `configuredUrl`: metro.config.js refuses a release without it. */
export function resolveApiUrl(configuredUrl: string | undefined): string {
  return (configuredUrl || DEV_API_URL).replace(/\/+$/, '');
}
