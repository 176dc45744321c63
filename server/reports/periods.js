// A report's type decides which time belongs to a date, and its grouping which of that time shares
// a row. So the three groupings of one type always come to the same total.
import { addDays, datesIn } from '@conveyor-monitoring/rules/dates';
import {
  clipSpans,
  periodsDated,
  spanOfDates,
  UNSCHEDULED,
} from '@conveyor-monitoring/rules/periods';

const wholeShifts = (calendar, from, to) =>
  periodsDated(calendar, from, to).flatMap(({ shift, shiftDate, spans }) =>
    spans.map((span) => ({ shift, date: shiftDate, span })),
  );

function cutAtMidnight(calendar, from, to) {
  const days = datesIn(from, to).map((date) => ({
    date,
    day: spanOfDates(calendar.timeZone, date, date),
  }));
  const whole = wholeShifts(calendar, addDays(from, -1), to).sort((a, b) => a.span[0] - b.span[0]);
  return days.flatMap(({ date, day }) =>
    whole
      .filter(({ span }) => span[0] < day[1] && span[1] > day[0])
      .flatMap(({ shift, span }) =>
        clipSpans([span], ...day).map((part) => ({ shift, date, span: part })),
      ),
  );
}

const PIECES = { production: cutAtMidnight, shift: wholeShifts };

const LABELS = {
  day: ({ date }) => ({ period: date }),
  month: ({ date }) => ({ period: date.slice(0, 7) }),
  shift: ({ date, shift }) => ({
    period: date,
    shiftId: shift?.id ?? null,
    shiftName: shift?.name ?? UNSCHEDULED,
  }),
};

/** The rows that each device gets, as `{ label, spans }` in order. Those still to come are left out. */
export function reportPeriods(calendar, { type, grouping, from, to }, nowMs) {
  const periods = new Map();
  for (const piece of PIECES[type](calendar, from, to)) {
    const label = LABELS[grouping](piece);
    const key = Object.values(label).join();
    if (!periods.has(key)) periods.set(key, { label, spans: [] });
    const { spans } = periods.get(key);
    // Spans that touch are joined, since every edge costs a read of finer rollups.
    if (spans.at(-1)?.[1] === piece.span[0]) spans.at(-1)[1] = piece.span[1];
    else spans.push([...piece.span]);
  }
  return [...periods.values()].filter(({ spans }) => spans[0][0] <= nowMs);
}
