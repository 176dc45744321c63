// One scale's two loops. Reading never waits for the server, and sending never waits for the scale.
import { EventEmitter, once } from 'node:events';
import { SECOND_MS } from '@conveyor-monitoring/rules/durations';
import { createCommandDesk } from '../command-desk.js';
import { pause, repeat } from '../loop.js';
import { createTrouble } from '../trouble.js';
import { UplinkError } from '../uplink.js';
import { createForwarder } from './forwarder.js';
import { describeFailure } from './scale.js';
import { commandsOf } from './scale-commands.js';

// Asking a dead scale holds a shared line for a whole timeout, so it is asked only this often.
const TIMEOUTS_BETWEEN_TRIES = 15;

/** A function that gives the scale's values, or null when it has none to give. */
function readerOf(scale, log) {
  const trouble = createTrouble(log, { overMessage: 'The scale answers again.' });
  let failures = 0;
  let nextTryAt = 0;
  return async () => {
    if (performance.now() < nextTryAt) return null;
    try {
      const reading = await scale.use((session) => session.read());
      trouble.clear();
      failures = 0;
      return reading;
    } catch (error) {
      trouble.report(describeFailure(error));
      failures += 1;
      if (scale.sharesLine && failures > 1) {
        nextTryAt = performance.now() + TIMEOUTS_BETWEEN_TRIES * scale.modbus.timeoutMs;
      }
      return null;
    }
  };
}

/** Gives a promise for each loop, which ends when `signal` aborts. */
export function runStation({ scale, queue, clock, uplink, log, signal }) {
  const read = readerOf(scale, log);
  const forwarder = createForwarder({ queue, clock, uplink, log });
  const carryOut = commandsOf(scale);
  const settle = createCommandDesk({ uplink, journal: queue.journal, carryOut, log });
  const trouble = createTrouble(log, { overMessage: 'The server answers again.' });
  const news = new EventEmitter();
  let newest = null;
  let offered = null;

  async function takeReading() {
    const reading = await read();
    newest = await queue.add(reading, clock.stamp());
    news.emit('reading');
  }

  async function exchange() {
    const orders = await uplink.fetchCommands();
    await clock.hear(orders);
    if (offered !== newest) {
      offered = newest;
      await forwarder.sendLive(offered);
    }
    trouble.clear();
    await settle(orders);
    return forwarder.sendBacklog(offered);
  }

  async function forward() {
    let more = false;
    while (!signal.aborted) {
      try {
        if (!more && offered === newest) await once(news, 'reading', { signal });
        more = await exchange();
      } catch (error) {
        if (signal.aborted) return;
        if (!(error instanceof UplinkError)) throw error;
        trouble.report(`${error.message} Readings are kept on disk.`);
        await pause(error.pauseMs, signal);
        more = false;
        offered = newest;
      }
    }
  }

  return [repeat(takeReading, { everyMs: scale.everySeconds * SECOND_MS, signal }), forward()];
}
