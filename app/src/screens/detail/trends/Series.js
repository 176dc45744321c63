import { G } from 'react-native-svg';
// By path, since the package's index would bundle and run every kind of chart.
import { VictoryArea } from 'victory-native/lib/components/victory-area';
import { VictoryLine } from 'victory-native/lib/components/victory-line';
import { LANE_INSET } from './lanes';

const PADDING = { top: LANE_INSET, bottom: LANE_INSET, left: 0, right: 0 };
const UNCLIPPED = <G />;

/** One list with a null between runs, which is how Victory is told of a gap. */
const withGaps = (runs) =>
  runs.flatMap((run) => [...run, { x: run.at(-1).x, y: null }]).slice(0, -1);

/** A measure's average as a line, over the band from its lowest to its peak. */
export function Series({ plot, lane, colour }) {
  const { quantity, scale, height, shown } = lane;
  const frame = {
    standalone: false,
    width: plot.width,
    height,
    padding: PADDING,
    domain: { x: [0, plot.width], y: [scale.bottom, scale.top] },
    groupComponent: UNCLIPPED,
  };

  // A column alone between gaps is drawn across its width, since one point makes no line.
  const half = plot.xOf(plot.fromMs + plot.columnMs) / 2;
  const placed = plot.runs.map((run) =>
    run.flatMap(({ middleMs, values }) =>
      (run.length > 1 ? [0] : [-half, half]).map((aside) => ({
        x: plot.xOf(middleMs) + aside,
        ...values[quantity],
      })),
    ),
  );
  const line = (run) => run.map(({ x, average }) => ({ x, y: shown(average) }));
  const band = (run) => run.map(({ x, low, peak }) => ({ x, y: shown(peak), y0: shown(low) }));
  const lone = placed.filter((_, index) => plot.runs[index].length === 1);
  const stroke = (strokeWidth) => ({
    data: { stroke: colour, strokeWidth, strokeLinecap: 'round', strokeLinejoin: 'bevel' },
  });
  // The edge keeps a peak in sight that is one column wide.
  const tint = {
    fill: colour,
    fillOpacity: 0.25,
    stroke: colour,
    strokeOpacity: 0.3,
    strokeWidth: 1,
    strokeLinejoin: 'bevel',
  };

  return (
    <>
      <VictoryArea {...frame} data={withGaps(placed.map(band))} style={{ data: tint }} />
      <VictoryLine {...frame} data={withGaps(placed.map(line))} style={stroke(1.5)} />
      {lone.length > 0 && (
        <VictoryLine {...frame} data={withGaps(lone.map(line))} style={stroke(4)} />
      )}
    </>
  );
}
