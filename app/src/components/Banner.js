import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { error: 'alert-circle', warning: 'alert', good: 'check-circle' };

/** A notice that stays while it is true. `action` is `{ label, onPress }`. */
export function Banner({ tone = 'warning', icon, title, message, action, style }) {
  const { tones } = useTheme();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].container }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information'} tone={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="titleSmall" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? <Text tone={tone}>{message}</Text> : null}
        {action && <Button {...action} mode="text" style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm + SPACE.xs,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.card,
  },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', marginLeft: -SPACE.md, marginBottom: -SPACE.sm },
});
