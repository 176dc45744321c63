import { DAY_MS, MINUTE_MS } from '@conveyor-monitoring/rules/durations';

const TICK_MINUTES = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720];
const TICK_DAYS = [1, 2, 3, 7, 14, 28];
const TICK_STEPS_MS = [
  ...TICK_MINUTES.map((minutes) => minutes * MINUTE_MS),
  ...TICK_DAYS.map((days) => days * DAY_MS),
];
const LABEL_ROOM = 48;
// Steps are counted from a Monday, so that weekly ticks fall on Mondays.
const A_MONDAY_MS = Date.UTC(2024, 0, 1);

/** `{ atMs, midnight }` for round plant times, as many as have room for a label. */
export function timeTicks({ fromMs, toMs, width }, offsetAt) {
  const hasRoom = (stepMs) => (width * stepMs) / (toMs - fromMs) >= LABEL_ROOM;
  const stepMs = TICK_STEPS_MS.find(hasRoom) ?? TICK_STEPS_MS.at(-1);
  const stepsTo = (ms) => (ms + offsetAt(ms) - A_MONDAY_MS) / stepMs;
  const ticks = [];
  for (let step = Math.ceil(stepsTo(fromMs)); step <= stepsTo(toMs); step += 1) {
    const wallMs = A_MONDAY_MS + step * stepMs;
    const atMs = wallMs - offsetAt(wallMs - offsetAt(wallMs));
    // A clock change skips some wall times.
    if (atMs + offsetAt(atMs) === wallMs) ticks.push({ atMs, midnight: wallMs % DAY_MS === 0 });
  }
  return ticks;
}

const ROUND = [1, 1.2, 1.4, 1.6, 2, 2.4, 3, 3.6, 4, 5, 6, 7, 8, 10];
const HEADROOM = 1.1;

/** From zero, or a lower value, to a round number clear of `highest` that takes in `ceiling`. */
export function valueScale(lowest, highest, ceiling) {
  const reach = Math.max(highest * HEADROOM, ceiling, 0) || 1;
  const power = 10 ** Math.floor(Math.log10(reach));
  const top = Number((ROUND.find((round) => round * power >= reach) * power).toPrecision(2));
  return { bottom: Math.min(0, lowest), top, ticks: [0, top / 2, top] };
}
