import { setImmediate } from 'node:timers/promises';
import Big from 'big.js';
import { totalsOf } from '../production/totals.js';

// The embedded database has one connection, and ingest gets it only between two reads.
const DEVICES_PER_READ = 10;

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

/** Yields `{ device, rows, total }` for each device, where `rows` has the figures of each period. */
export async function* sectionsOf(db, { devices, periods, nowMs }) {
  for (let first = 0; first < devices.length; first += DEVICES_PER_READ) {
    const some = devices.slice(first, first + DEVICES_PER_READ);
    for (const [index, rows] of (await totalsOf(db, some, periods, nowMs)).entries()) {
      yield { device: some[index], rows, total: sumOf(rows) };
      await setImmediate();
    }
  }
}
