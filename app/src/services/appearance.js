import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';
import { FONT } from '../constants/theme';

export const loadFonts = () =>
  loadAsync({
    [FONT.regular]: Inter_400Regular,
    [FONT.strong]: Inter_600SemiBold,
    [FONT.bold]: Inter_700Bold,
    ...MaterialCommunityIcons.font,
  });

/** Has what the system draws (pickers, keyboard, scroll bars, the window) follow the app's theme. */
export function applySystemTheme(choice, theme) {
  setBackgroundColorAsync(theme.colors.background);
  if (Platform.OS === 'web') {
    document.documentElement.style.colorScheme = theme.dark ? 'dark' : 'light';
  } else {
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
  }
}
