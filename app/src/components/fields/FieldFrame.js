import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE, TOUCH_SIZE } from '../../constants/theme';
import { Text } from '../Text';

/** A label above a control, and beneath it the error or else a hint. */
export function FieldFrame({ label, hint, error, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {label ? <Text variant="titleSmall">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" accessibilityLiveRegion="polite" tone="error">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="bodySmall" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

/** The outlined `box` that every kind of input stands in, and the style of the `text` inside it. */
export function useFieldLook({ error, focused }) {
  const { colors, tones, fonts } = useTheme();
  const accent = (error && tones.error.main) || (focused && colors.primary);
  const { lineHeight, ...font } = fonts.bodyLarge;
  return {
    box: [
      styles.box,
      { backgroundColor: colors.surface, borderColor: accent || colors.outline },
      focused && { boxShadow: `0 0 0 1px ${accent}` },
    ],
    text: [styles.text, font, { color: colors.onSurface }],
  };
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_SIZE + SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  text: {
    flex: 1,
    minWidth: 0,
    padding: SPACE.sm + SPACE.xs,
    borderWidth: 0,
    borderRadius: RADIUS.field,
    backgroundColor: 'transparent',
  },
});
