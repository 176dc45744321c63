// A calendar is `{ timeZone, schedules }`, where each schedule is `{ fromMs, shifts }`, oldest first,
// and is in force until the next. It cuts time into periods `{ shift, shiftDate, spans }`: one for each
// shift on its start date, and one with a null shift for the unscheduled time of each date. A span is
// `[fromMs, toMs]`. Unscheduled time, or a shift edited while it ran, can have several.
import { addDays, datesIn, weekdayOf } from './dates.js';
import { endsNextDay } from './shifts.js';
import { instantOf, wallClock } from './zones.js';

export const UNSCHEDULED = 'Unscheduled';

/** The span from the start of one plant date to the end of another. */
export const spanOfDates = (timeZone, from, to) => [
  instantOf(timeZone, from),
  instantOf(timeZone, addDays(to, 1)),
];

/** What is left of `spans` between two instants. */
export const clipSpans = (spans, fromMs, toMs) =>
  spans
    .map(([start, end]) => [Math.max(start, fromMs), Math.min(end, toMs)])
    .filter(([start, end]) => start < end);

export const lengthMs = (spans) => spans.reduce((sum, [start, end]) => sum + end - start, 0);

const byStart = (a, b) => a.spans[0][0] - b.spans[0][0];

function shiftsStartingOn({ timeZone, schedules }, shiftDate) {
  const weekday = weekdayOf(shiftDate);
  const nextDate = addDays(shiftDate, 1);
  const reach = spanOfDates(timeZone, shiftDate, nextDate);
  const periods = new Map();
  schedules.forEach(({ fromMs, shifts }, index) => {
    const untilMs = schedules[index + 1]?.fromMs ?? Infinity;
    if (untilMs <= reach[0] || fromMs >= reach[1]) return;
    for (const shift of shifts) {
      if (!shift.active || !shift.weekdays.includes(weekday)) continue;
      const startMs = instantOf(timeZone, shiftDate, shift.start);
      const endMs = instantOf(timeZone, endsNextDay(shift) ? nextDate : shiftDate, shift.end);
      const [span] = clipSpans([[startMs, endMs]], fromMs, untilMs);
      if (!span) continue;
      const spans = periods.get(shift.id)?.spans ?? [];
      if (spans.at(-1)?.[1] === span[0]) spans.at(-1)[1] = span[1];
      else spans.push(span);
      periods.set(shift.id, { shift, shiftDate, spans });
    }
  });
  return [...periods.values()];
}

function unscheduledOn(timeZone, shiftDate, shifts) {
  const [dayStartMs, dayEndMs] = spanOfDates(timeZone, shiftDate, shiftDate);
  const taken = shifts.flatMap(({ spans }) => spans).sort((a, b) => a[0] - b[0]);
  const between = [...taken, [Infinity]].map(([startMs], index) => [
    taken[index - 1]?.[1] ?? -Infinity,
    startMs,
  ]);
  const spans = clipSpans(between, dayStartMs, dayEndMs);
  return spans.length > 0 ? [{ shift: null, shiftDate, spans }] : [];
}

/** The periods dated `from` to `to`, in order of their start. */
export function periodsDated(calendar, from, to) {
  let eve = shiftsStartingOn(calendar, addDays(from, -1));
  return datesIn(from, to).flatMap((date) => {
    const shifts = shiftsStartingOn(calendar, date);
    const unscheduled = unscheduledOn(calendar.timeZone, date, [...eve, ...shifts]);
    eve = shifts;
    return [...shifts, ...unscheduled].sort(byStart);
  });
}

/** The periods that have some of the time from `fromMs` up to, but without, `toMs`. */
export function periodsDuring(calendar, fromMs, toMs) {
  const dateAt = (instantMs) => wallClock(calendar.timeZone, instantMs).date;
  return periodsDated(calendar, addDays(dateAt(fromMs), -1), dateAt(toMs)).filter(
    ({ spans }) => clipSpans(spans, fromMs, toMs).length > 0,
  );
}

export const periodAt = (calendar, nowMs) => periodsDuring(calendar, nowMs, nowMs + 1)[0];
