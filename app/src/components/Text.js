import { StyleSheet, Text as NativeText } from 'react-native';
import { useTheme } from 'react-native-paper';

/** `variant` names a font of the theme, and `tone` one of its tones. `numeric` digits keep still. */
export function Text({ variant = 'bodyMedium', tone, numeric, style, ...props }) {
  const { fonts, tones, colors } = useTheme();
  const color = tone ? tones[tone].text : colors.onSurface;
  return (
    <NativeText {...props} style={[fonts[variant], { color }, numeric && styles.numeric, style]} />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
