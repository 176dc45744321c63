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

// An IP address, a name with no domain or a `.local` one, or any name with a port but HTTPS's.
const ON_OWN_NETWORK = /^([\d.]+|[^./]+|[^/]+\.local)(\/|$)|^[^/]+:\d+(\/|$)/i;

/** A typed address as a URL with no closing slash, or null if it is none. */
export function readAddress(typed) {
  const text = typed.trim();
  const plain = ON_OWN_NETWORK.test(text) && !/:443(\/|$)/.test(text);
  try {
    const url = new URL(text.includes('://') ? text : `${plain ? 'http' : 'https'}://${text}`);
    if (!/^https?:$/.test(url.protocol) || url.username || /\s/.test(text)) return null;
    return url.origin + url.pathname.replace(/\/+$/, '');
  } catch {
    return null;
  }
}
