import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACE } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `aside` stands beside the title. `tone` tints the card, and `outline` borders it in a tone. */
export function Card({ title, aside, tone, outline, onPress, style, children, ...props }) {
  const { colors, tones, cardShadow } = useTheme();
  const Frame = onPress ? Touchable : View;
  const look = {
    backgroundColor: tone ? tones[tone].container : colors.surfaceVariant,
    borderColor: outline ? tones[outline].main : (tones[tone]?.container ?? colors.outlineVariant),
    boxShadow: cardShadow,
  };
  return (
    <Frame {...props} {...(onPress && { onPress })} style={[styles.card, look, style]}>
      {title ? (
        <Row spread>
          <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {aside}
        </Row>
      ) : null}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, padding: SPACE.md, gap: SPACE.md },
  title: { flex: 1 },
});
