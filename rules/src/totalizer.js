// Turns a totalizer's readings into tonnes. Scales reboot and read 0, or return garbage, and a plain
// sum of rises would then book a lifetime's total as one shift's work. So a move that no belt can
// make is a break: a drop (any fall) or a leap (a huge rise). A break adds nothing, and stays
// pending until the reading next moves, because that move may be a comeback to the old track.
import Big from 'big.js';
import { HOUR_MS } from './durations.js';

const LEAP_MARGIN_T = 1000;
const NONE = Big(0);

/** Whether `tonnes` is more than twice what the belt can carry in the time. */
const beyondReach = (tonnes, capacityTph, elapsedMs) =>
  tonnes.times(HOUR_MS).gt(Big(capacityTph).times(2 * elapsedMs));

function gainOfComeback({ pending, tsMs: previousMs }, move, { tsMs, totalT, capacityTph }) {
  const undoes =
    pending.type === 'drop' ? beyondReach(move, capacityTph, tsMs - previousMs) : move.lt(NONE);
  const gain = totalT.minus(pending.fromT);
  const onOldTrack = gain.gte(NONE) && !beyondReach(gain, capacityTph, tsMs - pending.fromMs);
  return undoes && onOldTrack ? gain : null;
}

function typeOfBreak(move, capacityTph, elapsedMs) {
  if (move.lt(NONE)) return 'drop';
  const leaps =
    move.gt(LEAP_MARGIN_T) && beyondReach(move.minus(LEAP_MARGIN_T), capacityTph, elapsedMs);
  return leaps ? 'leap' : null;
}

/**
 * Counts the next `{ tsMs, totalT, capacityTph }` reading, whose `totalT` is a Big. `counter` is
 * null before the first, and survives JSON. Returns the next counter and the step's tonnes, with the
 * break that the step `broke` into or `recovered` from, if any.
 */
export function countStep(counter, reading) {
  const { tsMs, totalT, capacityTph } = reading;
  const leaving = (pending) => ({ tsMs, totalT, pending });
  if (!counter) return { counter: leaving(null), tonnes: NONE };

  const move = totalT.minus(counter.totalT);
  if (move.eq(NONE)) return { counter: leaving(counter.pending), tonnes: NONE };

  const gain = counter.pending && gainOfComeback(counter, move, reading);
  if (gain) return { counter: leaving(null), tonnes: gain, recovered: counter.pending };

  const type = typeOfBreak(move, capacityTph, tsMs - counter.tsMs);
  if (!type) return { counter: leaving(null), tonnes: move };
  const fromT = Big(counter.totalT).toFixed();
  const broke = { type, tsMs, fromMs: counter.tsMs, fromT, toT: totalT.toFixed() };
  return { counter: leaving(broke), tonnes: NONE, broke };
}
