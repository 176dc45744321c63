import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// iOS picks the apps of the share sheet by this, and Android by the MIME type.
const APPLE_TYPES = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

/** Saves a file and opens the share sheet. It stays in the cache, as another app may read it later. */
export async function shareFile({ bytes, fileName, mimeType }) {
  const file = new File(Paths.cache, fileName);
  file.write(bytes);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType], dialogTitle: fileName });
}
