import Big from 'big.js';
import { minuteAt } from './rollup.js';
import { summarise } from './summarise.js';

const FIGURES = ['tonnes', 'runMinutes', 'emptyMinutes', 'stopMinutes'];
const NONE = Big(0);

/**
 * Production of devices over periods, each anything with `spans` on whole minutes; they may overlap.
 * Returns, for each device, a list with each period's `{ tonnes, runMinutes, emptyMinutes,
 * stopMinutes, noDataMinutes }`. `tonnes` is an exact Big. Only minutes that have ended are counted.
 */
export async function totalsOf(db, devices, periods, nowMs) {
  const now = minuteAt(nowMs);
  const bounds = periods.flatMap(({ spans }) => spans.flat().map(minuteAt));
  const edges = [...new Set(bounds)].sort((a, b) => a - b);
  const nowIndex = edges.findIndex((edge) => edge >= now);
  if (nowIndex > 0 && edges[nowIndex] !== now) edges.splice(nowIndex, 0, now);

  const slotFrom = new Map(edges.map((edge, slot) => [edge, slot]));
  const periodsInSlot = edges.map(() => []);
  const minutesPassed = periods.map(({ spans }, index) => {
    let passed = 0;
    for (const [from, to] of spans.map((span) => span.map(minuteAt))) {
      for (let slot = slotFrom.get(from); edges[slot] < to; slot += 1) {
        periodsInSlot[slot].push(index);
      }
      passed += Math.max(0, Math.min(to, now) - from);
    }
    return passed;
  });

  const blank = (noDataMinutes) => ({
    tonnes: NONE,
    runMinutes: 0,
    emptyMinutes: 0,
    stopMinutes: 0,
    noDataMinutes,
  });
  const totals = new Map(devices.map(({ key }) => [key, minutesPassed.map(blank)]));
  for (const row of await summarise(db, [...totals.keys()], edges, FIGURES)) {
    for (const index of periodsInSlot[row.slot]) {
      const total = totals.get(row.key)[index];
      total.tonnes = total.tonnes.plus(row.tonnes);
      if (edges[row.slot] >= now) continue;
      total.runMinutes += row.runMinutes;
      total.emptyMinutes += row.emptyMinutes;
      total.stopMinutes += row.stopMinutes;
      total.noDataMinutes -= row.runMinutes + row.stopMinutes;
    }
  }
  return [...totals.values()];
}
