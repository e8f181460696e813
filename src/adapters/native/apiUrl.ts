/** Where `npm run dev` listens. An Android device reaches it through `adb reverse`. */
const DEV_API_URL = 'http://localhost:8000';

export function resolveApiUrl(configuredUrl: string | undefined, isDevBuild: boolean): string {
  if (!isDevBuild && !configuredUrl?.startsWith('https://')) {
    throw new Error(
      `API_URL must start with https:// in a release build, but is "${configuredUrl}"`,
    );
  }
  return (configuredUrl || DEV_API_URL).replace(/\/+$/, '');
}
