// What the gateway must not forget, in one LevelDB: unsent readings, the journal of commands, and
// the clock's runs. LevelDB locks its folder, and after a kill drops only a half-written record.
import { Mutex } from 'async-mutex';
import { ClassicLevel } from 'classic-level';
import { fingerprintOf } from '../fingerprint.js';
import { createTrouble } from '../trouble.js';
import { openQueue, sortable } from './queue.js';

/** Readings kept for each scale: 34 days at one a second. */
const SPOOL_LIMIT = 3_000_000;

async function openDatabase(folder) {
  const db = new ClassicLevel(folder);
  await db.open().catch(({ cause, message }) => {
    throw new Error(
      cause?.code === 'LEVEL_LOCKED'
        ? `Another gateway is using the spool ${folder}. Stop it, or give this one its own folder.`
        : `Cannot open the spool ${folder}: ${cause?.message ?? message}`,
    );
  });
  return db;
}

/**
 * The number of each scale's queue. A scale is known by its secret, so it may move to another
 * address; failing that by its address, so that its readings outlive a replaced secret.
 */
function claimQueues(owners, scales) {
  const free = new Map(owners);
  const claim = (matches) => {
    const [id] = [...free].findLast(([, owner]) => matches(owner)) ?? [];
    free.delete(id);
    return id;
  };
  let count = owners.length;
  const ids = scales
    .map(({ secret }) => claim(({ fingerprint }) => fingerprint === fingerprintOf(secret)))
    .map((id, index) => id ?? claim(({ place }) => place === scales[index].place))
    .map((id) => id ?? sortable((count += 1)));
  return { ids, unclaimed: [...free] };
}

export async function openSpool({ folder, scales, log, limit = SPOOL_LIMIT }) {
  const db = await openDatabase(folder);
  const table = (...name) => db.sublevel(name, { valueEncoding: 'json' });
  const [owners, runs, starts] = [table('owners'), table('runs'), table('starts')];
  const turns = new Mutex();
  const trouble = createTrouble(log, { overMessage: 'The spool can be written again.' });

  /** All or nothing, in order, and synced. False on a full disk, which must not stop live readings. */
  const write = (operations) =>
    turns.runExclusive(async () => {
      try {
        await db.batch(operations, { sync: true });
        trouble.clear();
        return true;
      } catch (error) {
        if (error.code !== 'LEVEL_IO_ERROR') throw error;
        trouble.report(
          `Cannot write to the spool (${error.message}). Only live readings are sent. Make room and restart the gateway.`,
        );
        return false;
      }
    });
  const put = (sublevel, key, value) => ({ type: 'put', sublevel, key, value });

  const { ids, unclaimed } = claimQueues(await owners.iterator().all(), scales);
  await write(
    scales.map(({ secret, place }, index) =>
      put(owners, ids[index], { fingerprint: fingerprintOf(secret), place }),
    ),
  );
  for (const [id, { place }] of unclaimed) {
    const waiting = await table('readings', id).keys({ limit: 1 }).all();
    if (waiting.length)
      log(`The spool keeps unsent readings of ${place}, which is not in the file.`);
  }

  const queues = await Promise.all(
    ids.map((id, index) =>
      openQueue({
        readings: table('readings', id),
        commands: table('commands', id),
        write,
        limit,
        progressEntry: (progress) => put(runs, sortable(progress.id), progress),
        log: (message) => log(`${scales[index].label}: ${message}`),
      }),
    ),
  );

  return {
    queues,
    past: { runs: await runs.values().all(), starts: await starts.values().all() },
    saveStarts: (placed) => write(placed.map((start) => put(starts, sortable(start[0]), start))),
    close: () => turns.runExclusive(() => db.close()),
  };
}
