import { plainNumber } from '@conveyor-monitoring/rules/units';
import Big from 'big.js';
import { sql } from 'kysely';
import { presentPeriod } from '../shifts/present.js';
import { totalsOf } from './totals.js';

/** For each period, the tonnes booked to it from a long silence that began before it. */
async function gapTonnesOf(db, { key }, periods) {
  const spans = periods.flatMap((period, index) => period.spans.map((span) => [...span, index]));
  const column = (place) => spans.map((span) => span[place]);
  const { rows } = await sql`
    select period, gap.tonnes
    from unnest(${column(0)}::bigint[], ${column(1)}::bigint[], ${column(2)}::int[])
      as span (first, last, period), lateral (
      select from_ms, tonnes from gaps where device_key = ${key} and ts_ms > first and ts_ms <= last
      order by ts_ms limit 1
    ) as gap
    where gap.from_ms < first`.execute(db);
  const tonnes = periods.map(() => Big(0));
  for (const row of rows) tonnes[row.period] = tonnes[row.period].plus(row.tonnes);
  return tonnes;
}

/** What one device did in each of the periods, as the API gives it. */
export async function shiftProduction(db, device, periods, nowMs) {
  const [[totals], gapTonnes] = await Promise.all([
    totalsOf(db, [device], periods, nowMs),
    gapTonnesOf(db, device, periods),
  ]);
  return periods.map((period, index) => ({
    ...presentPeriod(period),
    ...totals[index],
    tonnes: plainNumber(totals[index].tonnes, 'mass'),
    gapTonnes: plainNumber(gapTonnes[index], 'mass'),
    inProgress: period.spans.some(([fromMs, toMs]) => fromMs <= nowMs && nowMs < toMs),
  }));
}
