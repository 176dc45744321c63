import { DAY_MINUTES, minuteOfDay, WEEKDAY_NAMES } from '@conveyor-monitoring/rules/shifts';
import { t } from '../../i18n';

export const shortWeekday = (weekday) => WEEKDAY_NAMES[weekday - 1].slice(0, 3);

/** `Every day`, `Mon–Fri, Sun`, `Sat, Sun` */
export function weekdaysInWords(weekdays) {
  if (weekdays.length === WEEKDAY_NAMES.length) return t.shifts.everyDay;
  const runs = [];
  for (const weekday of weekdays) {
    if (runs.at(-1)?.at(-1) === weekday - 1) runs.at(-1).push(weekday);
    else runs.push([weekday]);
  }
  return runs
    .map((run) => run.map(shortWeekday))
    .map((names) => (names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join(', ')))
    .join(', ');
}

/** By the wall clock. A shift that ends when it starts lasts the whole day. */
export const minutesLong = ({ start, end }) =>
  (minuteOfDay(end) - minuteOfDay(start) + DAY_MINUTES) % DAY_MINUTES || DAY_MINUTES;
