import Config from 'react-native-config';

import { resolveApiUrl } from './resolveApiUrl';

/** Returns the server's base URL, which the native build read from `.env`. */
export function getApiUrl(): string {
  return resolveApiUrl(Config.API_URL, __DEV__ ? 'debug' : 'release');
}
