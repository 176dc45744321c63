import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Big from 'big.js';
import { totalsOf } from '../production/totals.js';

// The embedded database has one connection, and each statement of ingest waits behind all the reads
// already asked for. So a long report asks for little at a time. A short one is over too soon to
// matter, and asks for everything at once, which a PostgreSQL server answers in parallel.
const SHORT = { mostDevices: 12, devicesPerRead: 4, readsAtOnce: 3 };
const LONG = { devicesPerRead: 2, readsAtOnce: 1 };

/** The exact sum of figures as `totalsOf` gives them. */
export function sumOf(list) {
  const add = (name) => list.reduce((sum, figures) => sum + figures[name], 0);
  return {
    tonnes: list.reduce((sum, { tonnes }) => sum.plus(tonnes), Big(0)),
    runMinutes: add('runMinutes'),
    emptyMinutes: add('emptyMinutes'),
    stopMinutes: add('stopMinutes'),
    noDataMinutes: add('noDataMinutes'),
  };
}

function* inGroups(devices, size) {
  for (let first = 0; first < devices.length; first += size) {
    yield devices.slice(first, first + size);
  }
}

/** Yields `{ device, rows, total }` for each device, where `rows` has the figures of each period. */
export async function* sectionsOf(db, { devices, periods, nowMs }) {
  const { devicesPerRead, readsAtOnce } = devices.length <= SHORT.mostDevices ? SHORT : LONG;
  const read = async (some) => ({ some, figures: await totalsOf(db, some, periods, nowMs) });
  const reads = Readable.from(inGroups(devices, devicesPerRead)).map(read, {
    concurrency: readsAtOnce,
    highWaterMark: 0,
  });
  for await (const { some, figures } of reads) {
    for (const [index, rows] of figures.entries()) {
      yield { device: some[index], rows, total: sumOf(rows) };
      await setImmediate();
    }
  }
}
