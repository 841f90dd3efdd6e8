import { useDevSettings } from './devSettings';

const DEV_SERVER_PORT = 8000;

/** By default the development server runs on `metroHost`, the machine that serves the bundle. */
export function getServerUrl(metroHost: string): string {
  return (
    useDevSettings.getState().serverUrl ??
    (process.env.EXPO_PUBLIC_API_URL || `http://${metroHost}:${DEV_SERVER_PORT}`)
  );
}
