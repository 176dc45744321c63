import { SECOND_MS } from './durations.js';

const SAMPLES_ABOVE_TO_RAISE = 3;
const CALM_TO_CLEAR_MS = 60 * SECOND_MS;
const LONGEST_SILENCE_MS = 60 * SECOND_MS;

/**
 * The speed alarm's state after one more sample; `alarm` is null before the first. `raisedMs` is
 * when the standing alarm was raised, or null, so it equals `tsMs` if this sample raised it.
 */
export function watchSpeed(alarm, { tsMs, speedMps }, limitMps) {
  const unbroken = alarm !== null && tsMs - alarm.tsMs <= LONGEST_SILENCE_MS;
  const above = speedMps > limitMps ? (unbroken ? alarm.above : 0) + 1 : 0;
  const calmSinceMs = speedMps < limitMps ? ((unbroken ? alarm.calmSinceMs : null) ?? tsMs) : null;

  let raisedMs = alarm?.raisedMs ?? null;
  if (calmSinceMs !== null && tsMs - calmSinceMs >= CALM_TO_CLEAR_MS) raisedMs = null;
  if (above >= SAMPLES_ABOVE_TO_RAISE) raisedMs ??= tsMs;
  return { tsMs, above, calmSinceMs, raisedMs };
}
