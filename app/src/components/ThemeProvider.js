import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { THEMES } from '../constants/theme';
import { applySystemTheme } from '../services/appearance';
import { useSettings } from '../stores/settings';
import { Icon } from './Icon';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => <Icon name={name} size={size} color={color} />,
};

export function ThemeProvider({ children }) {
  const choice = useSettings((settings) => settings.theme);
  const system = useColorScheme();
  const theme = THEMES[choice] ?? THEMES[system] ?? THEMES.light;
  useEffect(() => applySystemTheme(choice, theme), [choice, theme]);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      {children}
    </PaperProvider>
  );
}
