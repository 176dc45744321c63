import { addDays, datesIn } from '@conveyor-monitoring/rules/dates';

export const STRIP_DAYS = 7;

export const hasMinutes = ({ runMinutes, stopMinutes }) => runMinutes + stopMinutes > 0;

/** The seven dates up to `today`, each with the periods that began on it and their tonnes. */
export const daysOf = (periods, today) =>
  datesIn(addDays(today, 1 - STRIP_DAYS), today).map((date) => {
    const begun = periods.filter(({ shiftDate }) => shiftDate === date);
    const tonnes = begun.reduce((sum, period) => sum + Number(period.tonnes), 0);
    return { date, periods: begun, tonnes, measured: tonnes > 0 || begun.some(hasMinutes) };
  });
