import { DAY_MS } from '@conveyor-monitoring/rules/durations';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { SPACE } from '../../../constants/theme';
import { usePlantTime } from '../../../hooks/usePlantTime';
import { formatDate } from '../../../i18n/time';
import { CHART_TEXT, SHIFT_RIBBON_HEIGHT, TIME_AXIS_HEIGHT } from './layout';

const LABEL_WIDTH = 56;
const NAMED_FROM_WIDTH = 36;

/** Plant time under the lanes, and beneath it the shifts by name. */
export function TimeAxis({ plot, ticks, bands }) {
  const { time, date } = usePlantTime();
  const datePattern = plot.spanMs > 8 * DAY_MS ? 'd MMM' : 'EEE d';
  return (
    <View aria-hidden>
      <View style={styles.times}>
        {ticks.map(({ atMs, midnight }) => (
          <Text
            {...CHART_TEXT}
            key={atMs}
            variant={midnight ? 'labelSmall' : 'bodySmall'}
            tone="muted"
            style={[styles.time, { left: Math.max(-SPACE.md, plot.xOf(atMs) - LABEL_WIDTH / 2) }]}
          >
            {midnight ? formatDate(date(atMs), datePattern) : time(atMs)}
          </Text>
        ))}
      </View>
      <View style={bands.length > 0 && styles.ribbon}>
        {bands.map(({ key, name, left, width, fill }) => (
          <View key={key} style={[styles.band, { left, width: width - 1, borderColor: fill }]}>
            {width >= NAMED_FROM_WIDTH && (
              <Text {...CHART_TEXT} variant="labelSmall" tone="muted">
                {name}
              </Text>
            )}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  times: { height: TIME_AXIS_HEIGHT },
  time: {
    position: 'absolute',
    top: 1,
    width: LABEL_WIDTH,
    textAlign: 'center',
    fontSize: 11,
    lineHeight: 16,
  },
  ribbon: { height: SHIFT_RIBBON_HEIGHT },
  band: { position: 'absolute', alignItems: 'center', borderTopWidth: 3, paddingTop: 2 },
});
