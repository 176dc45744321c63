import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/**
 * What a card is about: a `lead` such as an `IconDisc`, a title, and muted `lines`. `tag` stands
 * under them. `leadsOn` adds a chevron.
 */
export function Summary({ lead, title, lines = [], tag, leadsOn, muted }) {
  const shown = lines.filter(Boolean);
  const line = (words, index) => (
    <Text key={index} tone="muted">
      {words}
    </Text>
  );
  return (
    <Row style={styles.summary}>
      {lead}
      <View style={styles.words}>
        <Text variant="titleMedium" tone={muted ? 'muted' : undefined}>
          {title}
        </Text>
        {shown.map(line)}
        {tag && <Row style={styles.tag}>{tag}</Row>}
      </View>
      {leadsOn && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACE.sm + SPACE.xs },
  words: { flex: 1 },
  tag: { marginTop: SPACE.sm, flexWrap: 'wrap' },
  chevron: { alignSelf: 'center', marginHorizontal: -SPACE.xs },
});
