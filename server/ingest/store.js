import { sql } from 'kysely';
import { isStillDevice } from '../devices/identify.js';
import { saveLive } from '../devices/live.js';
import { locked, selectDevices } from '../devices/queries.js';
import { problems } from '../errors.js';
import { announce } from '../events/announce.js';
import { admit } from './admit.js';
import { reviseBreaks, reviseGaps } from './findings.js';
import { lateWindows } from './history.js';
import { applyLiveSamples } from './live-samples.js';
import { addRollups, rollUp } from './roll-up.js';
import { recount } from './recount.js';

function insertSamples(samples) {
  const column = (name) => `{${samples.map((sample) => sample[name] ?? 'null').join()}}`;
  return sql`
    insert into samples (device_key, ts_ms, capacity, flow, speed, load, totalizer_t)
    select * from unnest(
      ${column('key')}::int[], ${column('tsMs')}::bigint[], ${column('capacity')}::int[],
      ${column('flow')}::int[], ${column('speed')}::int[], ${column('load')}::int[],
      ${column('totalT')}::numeric[]
    )`;
}

/** One statement, since each round trip would keep every waiting request waiting. */
function saveAll({ devices, samples, rollups }) {
  const steps = [sql`new_samples as (${insertSamples(samples)})`];
  if (rollups.length > 0) steps.push(addRollups(rollups));
  return sql`with ${sql.join(steps)} ${saveLive(devices)}`;
}

/** Works out what one locked device's requests change, or null if they change nothing. */
async function applyRequests(tx, device, requests, results, nowMs) {
  const windows = await lateWindows(tx, device, requests);
  const samples = admit(device, requests, windows, results);
  if (samples.length === 0) return null;

  const { tonnes, breaks, gaps } = await recount(tx, device, samples, windows);
  const rollups = await rollUp(tx, device, samples, tonnes);
  await reviseGaps(tx, device, gaps);
  const breakEvents = await reviseBreaks(tx, device, breaks, nowMs);
  const events = [...breakEvents, ...applyLiveSamples(device, samples, nowMs)];
  return { device, samples, rollups, events };
}

/**
 * Stores the samples of `{ device, samples, receivedMs }` requests in one transaction, with all that
 * follows from them: tonnes, rollups, live values, status, events and notifications.
 */
export const storeRequests = (db, requests, nowMs) =>
  db.transaction().execute(async (tx) => {
    const keys = [...new Set(requests.map(({ device }) => device.key))];
    const devices = await locked(selectDevices(tx).where(sql`key = any(${keys})`)).execute();

    const byKey = new Map(devices.map((device) => [device.key, { device, requests: [] }]));
    for (const request of requests) {
      const entry = byKey.get(request.device.key);
      if (isStillDevice(request.device, entry.device)) entry.requests.push(request);
    }

    const results = new Map();
    const changes = [];
    for (const entry of byKey.values()) {
      const change = await applyRequests(tx, entry.device, entry.requests, results, nowMs);
      if (change) changes.push(change);
    }

    if (changes.length > 0) {
      const all = (part) => changes.flatMap((change) => change[part]);
      const rows = { devices: all('device'), samples: all('samples'), rollups: all('rollups') };
      await saveAll(rows).execute(tx);
      await announce(tx, all('events'), nowMs);
    }
    return requests.map((request) => results.get(request) ?? problems.unknownDevice());
  });
