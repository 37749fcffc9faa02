import Config from 'react-native-config';

/** Reads the values that the native build copied from the .env file. */
export function readBuildConfig() {
  const { API_BASE_URL, MAPBOX_ACCESS_TOKEN } = Config;
  if (!API_BASE_URL) {
    throw new Error(
      'API_BASE_URL is not set. Copy .env.example to .env and rebuild the app.',
    );
  }
  return {
    apiBaseUrl: API_BASE_URL,
    mapboxAccessToken: MAPBOX_ACCESS_TOKEN || undefined,
  };
}
