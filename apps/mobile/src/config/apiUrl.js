/* global __DEV__ */

/** Returns the API's base URL, which Expo inlines from EXPO_PUBLIC_API_URL at build time. */
export function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  if (!__DEV__ && !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must use HTTPS in a release build, but is ${apiUrl}`);
  }
  return apiUrl.replace(/\/$/, '');
}
