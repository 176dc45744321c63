import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { useUnits } from '../../../hooks/useUnits';
import { t } from '../../../i18n';
import { CHART_TEXT, LANE_TITLE_HEIGHT } from './layout';

// What the name, the unit and the three labels take on one line, and what a digit adds.
const WORDS_WIDTH = 170;
const DIGIT_WIDTH = 7;

/** A measure's minimum, average and maximum: beside their labels, or under them where that is tight. */
export function LaneTitle({ lane: { quantity, figures }, width }) {
  const units = useUnits();
  const scale = Math.min(useWindowDimensions().fontScale, CHART_TEXT.maxFontSizeMultiplier);
  const shown = Object.entries(t.trends.figures).map(([figure, label]) => ({
    label,
    number: units.number(figures[figure], quantity),
  }));
  const digits = shown.reduce((sum, { number }) => sum + number.replace(/\D/g, '').length, 0);
  const stacked = scale * (WORDS_WIDTH + (digits + 1) * DIGIT_WIDTH) > width;
  return (
    <Row spread accessible gap="xs" style={styles.title}>
      <Text {...CHART_TEXT} variant="titleSmall">
        {t.common.measure[quantity]}
        <Text variant="bodySmall" tone="muted">{` ${units.label(quantity)}`}</Text>
      </Text>
      <Row style={styles.figures}>
        {shown.map(({ label, number }) => (
          <View key={label} style={stacked ? styles.stacked : styles.inline}>
            <Text {...CHART_TEXT} variant="bodySmall" tone="muted" style={styles.line}>
              {label}
            </Text>
            <Text {...CHART_TEXT} variant="labelMedium" style={styles.line}>
              {number}
            </Text>
          </View>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { height: LANE_TITLE_HEIGHT, alignItems: 'flex-end', paddingBottom: SPACE.xs },
  figures: { paddingBottom: 2 },
  inline: { flexDirection: 'row', gap: 3 },
  stacked: { alignItems: 'flex-end' },
  line: { lineHeight: 14 },
});
