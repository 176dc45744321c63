import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@conveyor-monitoring/rules/durations';
import { buildServer } from './build.js';
import { openDatabase } from './db/open.js';
import { vacuum } from './db/vacuum.js';
import { sweeps } from './features.js';

/** Runs `job` again and again until `signal` aborts. A failure is logged once, not every turn. */
async function repeat(job, everyMs, { signal, log }) {
  let failing = false;
  while (!signal.aborted) {
    try {
      await job();
      failing = false;
    } catch (error) {
      if (!failing) log.error({ stack: error.stack }, error.message);
      failing = true;
    }
    await sleep(everyMs, null, { signal }).catch(() => {});
  }
}

/**
 * Opens the database, listens, and keeps deadlines. With neither `databaseUrl` nor `dataDir` in the
 * settings, the database is in memory. `stop()` finishes the requests under way first.
 */
export async function startServer(settings, clock = Date) {
  const db = await openDatabase(settings);
  const app = await buildServer({ db, clock, settings });
  const url = await app
    .listen({ port: settings.port, host: settings.host })
    .catch(async (error) => {
      await db.destroy();
      throw error;
    });

  const stopping = new AbortController();
  const context = { signal: stopping.signal, log: app.log };
  const jobs = sweeps.map((sweep) => repeat(() => sweep(db, clock.now()), SECOND_MS, context));
  if (!settings.databaseUrl) jobs.push(repeat(() => vacuum(db), MINUTE_MS, context));

  async function stop() {
    stopping.abort();
    await Promise.all([app.close(), ...jobs]);
    await db.destroy();
  }
  return { app, url, stop };
}
