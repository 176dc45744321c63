// New samples change the steps around them, and through a pending break they can change a step much
// later. So history is counted twice side by side, without and with the new samples, and the
// difference is what gets stored. Wherever the two counts agree again, they skip to the next new
// sample. In the usual case, a sample newer than all others, this reads nothing.
import { measuredAfter } from './history.js';
import { Tally } from './tally.js';

const isMeasured = ({ totalT }) => totalT !== null;

/** Updates `live.counter`, and returns the changes (see `Tally`) that the sorted `samples` make. */
export async function recount(tx, { key, live }, samples, lateWindows) {
  const before = new Tally();
  const after = new Tally();
  const reachedMs = () => after.counter?.tsMs ?? -Infinity;
  let ahead = [];

  function count(sample) {
    after.count(sample);
    if (!sample.reading) before.count(sample);
  }

  /** Counts stored samples until the two counts agree, or the one at `untilMs` has been counted. */
  async function catchUp(untilMs) {
    while (!after.agreesWith(before) && reachedMs() < untilMs) {
      if (ahead.length === 0) ahead = await measuredAfter(tx, key, reachedMs());
      count(ahead.shift());
    }
  }

  const newest = { toMs: Infinity, counter: live.counter, stored: [], following: [] };
  const fresh = samples.filter(isMeasured);
  let taken = 0;
  for (const window of [...lateWindows, newest]) {
    const first = taken;
    while (fresh[taken]?.tsMs <= window.toMs) taken += 1;
    if (taken === first && window !== newest) continue;

    if (window.counter) {
      await catchUp(window.counter.tsMs);
      if (reachedMs() < window.counter.tsMs) {
        before.resumeFrom(window.counter);
        after.resumeFrom(window.counter);
      }
    }
    const merged = [...window.stored.filter(isMeasured), ...fresh.slice(first, taken)];
    merged.sort((a, b) => a.tsMs - b.tsMs).forEach(count);
    ahead = window.following;
  }

  live.counter = after.counter;
  return after.changesFrom(before);
}
