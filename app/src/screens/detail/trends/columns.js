// The server's buckets are joined into columns, at most one for each pixel. A column keeps its peak
// and its lowest bucket beside its average, so that neither a spike nor a stop is smoothed away.
import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';

export const MEASURES = [
  { quantity: 'flow', average: 'flowTph', peak: 'maxFlowTph' },
  { quantity: 'speed', average: 'speedMps', peak: 'maxSpeedMps' },
  { quantity: 'load', average: 'loadKgPerM', peak: 'maxLoadKgPerM' },
];

const BUCKET_MINUTES = { '1m': 1, '15m': 15, '1h': 60 };
const COLUMN_MINUTES = [1, 2, 3, 5, 10, 15, 30, 60, 120, 360, 720, 1440];

function columnMsFor(spanMs, bucket, width) {
  const fits = (minutes) =>
    minutes % BUCKET_MINUTES[bucket] === 0 && spanMs / (minutes * MINUTE_MS) + 1 <= width;
  return (COLUMN_MINUTES.find(fits) ?? COLUMN_MINUTES.at(-1)) * MINUTE_MS;
}

function joined(points, { average, peak }) {
  const averages = points.map((point) => point[average]);
  return {
    average: averages.reduce((sum, value) => sum + value) / points.length,
    low: Math.min(...averages),
    peak: Math.max(...points.map((point) => point[peak])),
  };
}

/**
 * A telemetry reply as `columns` of `columnMs` each, with or without data, and as the unbroken
 * `runs` of those with data. Columns start on the plant's clock, so a live chart does not shimmer.
 */
export function columnsOf({ from, to, bucket, points, alarms }, { width, offsetAt }) {
  const [fromMs, toMs] = [from, to].map(Date.parse);
  const spanMs = toMs - fromMs;
  const columnMs = columnMsFor(spanMs, bucket, width);
  const originMs = fromMs - ((fromMs + offsetAt(fromMs)) % columnMs);
  const count = Math.ceil((toMs - originMs) / columnMs);
  const indexAt = (ms) => Math.max(0, Math.min(count - 1, Math.floor((ms - originMs) / columnMs)));

  const columns = Array.from({ length: count }, (_, index) => {
    const startMs = originMs + index * columnMs;
    const middleMs = (Math.max(startMs, fromMs) + Math.min(startMs + columnMs, toMs)) / 2;
    return { startMs, middleMs, points: [], alarms: [], values: null };
  });
  for (const point of points) columns[indexAt(Date.parse(point.ts))].points.push(point);
  for (const { ts, type } of alarms) columns[indexAt(Date.parse(ts))].alarms.push(type);

  const runs = [];
  let coveredUntilMs = -Infinity;
  for (const column of columns.filter((each) => each.points.length > 0)) {
    column.values = Object.fromEntries(
      MEASURES.map((measure) => [measure.quantity, joined(column.points, measure)]),
    );
    if (Date.parse(column.points[0].ts) - coveredUntilMs >= columnMs) runs.push([]);
    runs.at(-1).push(column);
    coveredUntilMs = Date.parse(column.points.at(-1).ts) + BUCKET_MINUTES[bucket] * MINUTE_MS;
  }

  const xOf = (ms) => (width * (ms - fromMs)) / spanMs;
  const indexAtX = (x) => indexAt(fromMs + (x / width) * spanMs);
  return { fromMs, toMs, spanMs, width, columnMs, columns, runs, indexAt, indexAtX, xOf };
}

const ALARM_PULL = 5;

/** The column under a finger, or an alarm's beside it, which is too thin to hit exactly. */
export function columnNear({ columns, indexAtX }, x) {
  const under = columns[indexAtX(x)];
  if (under.alarms.length > 0) return under;
  const beside = columns.slice(indexAtX(x - ALARM_PULL), indexAtX(x + ALARM_PULL) + 1);
  return beside.find(({ alarms }) => alarms.length > 0) ?? under;
}
