import Big from 'big.js';
import { sql } from 'kysely';
import { addMeasures, emptyMinute, judgeMinute, minuteAt } from '../production/rollup.js';
import { addToRunningTotals } from '../production/running-totals.js';

const NOTHING_STORED = emptyMinute(0);

async function storedMinutes(tx, key, minutes) {
  const { rows } = await sql`
    select * from rollups_1 where device_key = ${key} and minute = any(${minutes})`.execute(tx);
  return new Map(rows.map((row) => [row.minute, row]));
}

/**
 * Adds new samples, and changes in `tonnes` by minute, to a device's rollups. The newest minute
 * stays open in `live`, so most samples write no rollup. Returns the additions for the other minutes.
 */
export async function rollUp(tx, { key, live }, samples, tonnes) {
  const { open } = live;
  const additions = new Map(open && [[open.minute, { ...open, tonnes: Big(open.tonnes) }]]);
  const additionTo = (minute) =>
    additions.get(minute) ?? additions.set(minute, emptyMinute(minute)).get(minute);

  for (const sample of samples) {
    if (sample.totalT !== null) addMeasures(additionTo(minuteAt(sample.tsMs)), sample);
  }
  for (const [minute, change] of tonnes) {
    if (change.eq(0)) continue;
    const addition = additionTo(minute);
    addition.tonnes = addition.tonnes.plus(change);
    addToRunningTotals(live, minute, change);
  }

  const earlier = [...additions.keys()].filter((minute) => minute < open?.minute);
  const stored = earlier.length > 0 ? await storedMinutes(tx, key, earlier) : null;
  const inOrder = [...additions.values()].sort((a, b) => a.minute - b.minute);
  for (const each of inOrder) judgeMinute(each, stored?.get(each.minute) ?? NOTHING_STORED);

  live.open = inOrder.pop() ?? null;
  return inOrder.map((addition) => Object.assign(addition, { key }));
}
