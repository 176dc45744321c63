import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { t } from '../../../i18n';
import { formatMinutes } from '../../../i18n/time';
import { STATE_LOOK, StateBar } from './StateBar';

// Each label's box is centred on its quarter, but for the two at the ends, which stay inside the bar.
const INNER = { flex: 2, textAlign: 'center' };
const QUARTERS = [{ flex: 1 }, INNER, INNER, INNER, { flex: 1, textAlign: 'right' }];

/** The whole period on one bar, then a lane for each state, so that colour is not the only clue. */
export function TimelineCard({ insight }) {
  const { time } = usePlantTime();
  const { timeline, producingMinutes, emptyMinutes, stopMinutes, noDataMinutes } = insight;
  const lanes = Object.entries({
    producing: producingMinutes,
    empty: emptyMinutes,
    stopped: stopMinutes,
    noData: noDataMinutes,
  });
  const passedMinutes = lanes.reduce((sum, [, minutes]) => sum + minutes, 0);
  const [startMs, endMs] = [insight.startsAt, insight.endsAt].map(Date.parse);

  return (
    <Card title={t.insights.timeline}>
      <View aria-hidden style={styles.lane}>
        <StateBar period={insight} timeline={timeline} height={32} />
        <View style={styles.axis}>
          {QUARTERS.map((place, quarter) => (
            <Text
              key={quarter}
              variant="bodySmall"
              tone="muted"
              maxFontSizeMultiplier={1.1}
              style={[styles.time, place]}
            >
              {time(startMs + (quarter * (endMs - startMs)) / 4)}
            </Text>
          ))}
        </View>
      </View>
      {lanes.map(([state, minutes]) => (
        <View key={state} style={styles.lane}>
          <Row spread wrap>
            <Tag
              bare
              icon={STATE_LOOK[state].icon}
              tone={minutes > 0 ? STATE_LOOK[state].tone : 'muted'}
              label={t.common.belt[state] ?? t.insights.noData}
            />
            <Row>
              <Text variant="titleSmall" numeric>
                {formatMinutes(minutes)}
              </Text>
              <Text tone="muted" numeric style={styles.share}>
                {t.insights.percent(Math.round((100 * minutes) / (passedMinutes || 1)))}
              </Text>
            </Row>
          </Row>
          <StateBar period={insight} timeline={timeline} only={state} height={8} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  lane: { gap: SPACE.xs },
  axis: { flexDirection: 'row' },
  time: { minWidth: 40 },
  share: { minWidth: 42, textAlign: 'right' },
});
