import { addDays, datesIn } from '@conveyor-monitoring/rules/dates';
import { t } from '../../../i18n';

export const STRIP_DAYS = 7;

/** The seven dates up to `today`, each with the periods that began on it and their tonnes. */
export const daysOf = (periods, today) =>
  datesIn(addDays(today, 1 - STRIP_DAYS), today).map((date) => {
    const begun = periods.filter(({ shiftDate }) => shiftDate === date);
    const tonnes = begun.reduce((sum, period) => sum + Number(period.tonnes), 0);
    return { date, periods: begun, tonnes };
  });

/** At most five characters, to stand over a bar: `842`, `12.4k`, `310k`, `1.2M`. */
export function shortAmount(amount) {
  const short = (value) => (value < 99.95 ? value.toFixed(1) : value.toFixed(0));
  if (amount >= 999_500) return t.insights.millions(short(amount / 1e6));
  return amount >= 999.5 ? t.insights.thousands(short(amount / 1e3)) : amount.toFixed(0);
}
