import { statusHoldsUntil } from '@conveyor-monitoring/rules/status';
import { sql } from 'kysely';

/** All that the next sample and the Dashboard need to know of a device, so neither reads history. */
export const initialLive = (nowMs) => ({
  status: 'offline',
  statusSinceMs: nowMs,
  // The newest sample: its `ts`, the earlier of that and its receipt, and its link.
  newestMs: null,
  lastSeenMs: null,
  linkOk: false,
  // The newest measures.
  reading: null,
  // Where the totalizer count and the speed alarm stand.
  counter: null,
  alarm: null,
  // The newest minute's rollup, which joins the stored rollups when a later minute begins.
  open: null,
  // Tonnes for the periods that the Dashboard last asked about.
  totals: {},
});

/** The statement that stores the `live` state of locked devices. */
export const saveLive = (devices) => sql`
  insert into device_latest (device_key, status_due_ms, live)
  select key, due, live::json from rows from (
    unnest(${devices.map(({ key }) => key)}::int[]),
    unnest(${devices.map(({ live }) => statusHoldsUntil(live.status, live.lastSeenMs))}::bigint[]),
    string_to_table(${devices.map(({ live }) => JSON.stringify(live)).join('\n')}, chr(10))
  ) as given (key, due, live)
  on conflict (device_key) do update
  set status_due_ms = excluded.status_due_ms, live = excluded.live`;
