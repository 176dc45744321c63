import { t } from '../../i18n';

/** At most five characters, for a bar or an axis: `842`, `12.4k`, `310k`, `1.2M`. */
export function shortAmount(amount) {
  const short = (value) => (value < 99.95 ? value.toFixed(1) : value.toFixed(0));
  if (amount >= 999_500) return t.insights.millions(short(amount / 1e6));
  return amount >= 999.5 ? t.insights.thousands(short(amount / 1e3)) : amount.toFixed(0);
}
