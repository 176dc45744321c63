import { addDays } from '@conveyor-monitoring/rules/dates';
import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { clipSpans, lengthMs, periodAt, periodsDated } from '@conveyor-monitoring/rules/periods';
import { plainNumber } from '@conveyor-monitoring/rules/units';
import Big from 'big.js';
import { gapsInto, shiftProduction } from './shift-production.js';
import { totalsOf } from './totals.js';

export const COMPARED_DAYS = 7;
const PROJECT_AFTER_MINUTES = 5;

/** How the same shift went in the days before, over its whole length and after `elapsedMs`. */
async function usualOf(db, device, calendar, { current, elapsedMs, nowMs }) {
  const { shift, shiftDate } = current;
  const earlier = periodsDated(
    calendar,
    addDays(shiftDate, -COMPARED_DAYS),
    addDays(shiftDate, -1),
  );
  const wholes = earlier.filter((period) => period.shift?.id === shift.id);
  const wholeMinutesMs = Math.round(elapsedMs / MINUTE_MS) * MINUTE_MS;
  const parts = wholes.map(({ spans }) => ({
    spans: clipSpans(spans, -Infinity, spans[0][0] + wholeMinutesMs),
  }));
  const [totals] = await totalsOf(db, [device], [...wholes, ...parts], nowMs);

  // A shift in which the device sent nothing says nothing about what is normal.
  const measured = wholes
    .map((_, index) => ({ whole: totals[index], part: totals[wholes.length + index] }))
    .filter(({ whole }) => whole.runMinutes + whole.stopMinutes > 0);
  if (measured.length === 0) return null;
  const mean = (valueOf) =>
    measured.reduce((sum, each) => sum.plus(valueOf(each)), Big(0)).div(measured.length);
  return {
    shifts: measured.length,
    tonnes: plainNumber(
      mean(({ whole }) => whole.tonnes),
      'mass',
    ),
    tonnesByNow: plainNumber(
      mean(({ part }) => part.tonnes),
      'mass',
    ),
    stopMinutes: mean(({ whole }) => whole.stopMinutes)
      .round()
      .toNumber(),
  };
}

/** Tonnes that a gap carried in from before the shift count, but set no pace. */
function projection({ tonnes }, gap, elapsedMs, remainingMs) {
  const toCome = Big(tonnes).minus(gap.earlier).times(remainingMs).div(elapsedMs);
  return plainNumber(toCome.plus(tonnes), 'mass');
}

/** The current period so far, where it is heading at this pace, and what is usual for it. */
export async function shiftPace(db, device, calendar, nowMs) {
  const current = periodAt(calendar, nowMs);
  const elapsedMs = lengthMs(clipSpans(current.spans, -Infinity, nowMs));
  const remainingMs = lengthMs(current.spans) - elapsedMs;
  const [[production], [gap], usual] = await Promise.all([
    shiftProduction(db, device, [current], nowMs),
    gapsInto(db, device, [current]),
    current.shift && usualOf(db, device, calendar, { current, elapsedMs, nowMs }),
  ]);
  const elapsedMinutes = Math.floor(elapsedMs / MINUTE_MS);
  const hasPace = current.shift && elapsedMinutes >= PROJECT_AFTER_MINUTES;
  return {
    ...production,
    elapsedMinutes,
    remainingMinutes: Math.ceil(remainingMs / MINUTE_MS),
    projectedT: hasPace ? projection(production, gap, elapsedMs, remainingMs) : null,
    usual,
  };
}
