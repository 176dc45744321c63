import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Path } from 'react-native-svg';
import { BELT_LOOK } from '../../../constants/states';

/** In the order of drawing, so that a short stop is never hidden by its neighbours. */
const LAYERS = ['noData', 'producing', 'empty', 'stopped'];
const UNITS = 1000;
const THINNEST = 5;

export const STATE_LOOK = { ...BELT_LOOK, noData: { icon: 'help-circle-outline', tone: 'muted' } };

/** A period from end to end, coloured by what the belt did. `only` picks one state out. */
export function StateBar({ period, timeline = [], height, only }) {
  const { tones, colors } = useTheme();
  const startMs = Date.parse(period.startsAt);
  const place = (instant) =>
    (UNITS * (Date.parse(instant) - startMs)) / (Date.parse(period.endsAt) - startMs);
  const block = ({ startsAt, endsAt }) => {
    const left = Math.min(place(startsAt), UNITS - THINNEST);
    return `M${left} 0H${Math.max(place(endsAt), left + THINNEST)}V1H${left}Z`;
  };
  return (
    <View aria-hidden style={[styles.bar, { height, backgroundColor: colors.outlineVariant }]}>
      <Svg width="100%" height={height} viewBox={`0 0 ${UNITS} 1`} preserveAspectRatio="none">
        {(only ? [only] : LAYERS).map((layer) => (
          <Path
            key={layer}
            fill={tones[STATE_LOOK[layer].tone].main}
            d={timeline
              .filter(({ state }) => state === layer)
              .map(block)
              .join('')}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: 4, overflow: 'hidden' } });
