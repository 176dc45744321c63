import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import Big from 'big.js';
import { totalsOf } from '../production/totals.js';

// The embedded database has one connection, and ingest waits behind whatever has been asked of it.
// So reads are small, and only enough are asked ahead to keep it busy while rows are written out.
const DEVICES_PER_READ = 4;
const READS_AT_ONCE = 3;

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

function* inGroups(devices) {
  for (let first = 0; first < devices.length; first += DEVICES_PER_READ) {
    yield devices.slice(first, first + DEVICES_PER_READ);
  }
}

/** Yields `{ device, rows, total }` for each device, where `rows` has the figures of each period. */
export async function* sectionsOf(db, { devices, periods, nowMs }) {
  const read = async (some) => ({ some, figures: await totalsOf(db, some, periods, nowMs) });
  const reads = Readable.from(inGroups(devices)).map(read, {
    concurrency: READS_AT_ONCE,
    highWaterMark: 0,
  });
  for await (const { some, figures } of reads) {
    for (const [index, rows] of figures.entries()) {
      yield { device: some[index], rows, total: sumOf(rows) };
      await setImmediate();
    }
  }
}
