import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { useSettings } from '../stores/settings';

const DEFAULT_PORT = 8080;

function builtInUrl() {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl;
  if (Platform.OS === 'web') return window.location.origin;
  // Under `expo start`, the server most likely runs on the computer that serves the bundle.
  return hostUri ? `http://${hostUri.split(':')[0]}:${DEFAULT_PORT}` : '';
}

/** The address chosen on this phone, else the one built in. Empty when there is neither. */
export const serverUrl = (settings = useSettings.getState()) => settings.serverUrl ?? builtInUrl();
