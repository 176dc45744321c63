// Stores what a recount found besides tonnes: drops and leaps as events, and steps across gaps.
import { OFFLINE_AFTER_MS } from '@conveyor-monitoring/rules/status';
import { plainNumber } from '@conveyor-monitoring/rules/units';
import Big from 'big.js';
import { sql } from 'kysely';
import { iso } from '../http/instants.js';

const timesOf = (items) => items.map(({ tsMs }) => tsMs);

function breakEvent(device, { tsMs, found, recoveredMs }, quiet) {
  const readings = {
    fromT: plainNumber(found.fromT, 'mass'),
    toT: plainNumber(found.toT, 'mass'),
    recoveredAt: iso(recoveredMs),
  };
  const event = { device, tsMs, quiet, totalizerBreak: found };
  if (found.type === 'drop') return { ...event, kind: 'totalizer_reset', detail: readings };
  const jumpT = plainNumber(Big(found.toT).minus(found.fromT), 'mass');
  return { ...event, kind: 'alarm', detail: { type: 'totalizer_leap', jumpT, ...readings } };
}

/** Whether what happened at `tsMs` is too long ago to alert anyone. */
export const isHistory = (tsMs, nowMs) => nowMs - tsMs > OFFLINE_AFTER_MS;

/** Deletes the events of breaks that are no more, and returns those to record. */
export async function reviseBreaks(tx, device, { added, altered, gone }, nowMs) {
  if (gone.length > 0) {
    await sql`
      delete from events where device_key = ${device.key} and totalizer_break is not null
        and ts_ms = any(${timesOf(gone)})`.execute(tx);
  }
  return [
    ...added.map((item) => breakEvent(device, item, isHistory(item.tsMs, nowMs))),
    ...altered.map((item) => breakEvent(device, item, true)),
  ];
}

export async function reviseGaps(tx, { key }, { added, altered, gone }) {
  if (altered.length + gone.length > 0) {
    await sql`
      delete from gaps where device_key = ${key} and ts_ms = any(${timesOf([...altered, ...gone])})
    `.execute(tx);
  }
  if (added.length + altered.length > 0) {
    await sql`
      insert into gaps (device_key, ts_ms, from_ms, tonnes)
      select ${key}, * from json_to_recordset(${JSON.stringify([...added, ...altered])})
        as given ("tsMs" bigint, "fromMs" bigint, tonnes numeric)`.execute(tx);
  }
}
