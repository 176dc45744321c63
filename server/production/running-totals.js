// The Dashboard reads no history. Each device carries running totals, labelled with the spans that
// they cover, and ingest adds to them without knowing the calendar. When a day or a shift turns, or
// the schedule is edited, the labels stop matching and the first reader counts them afresh.
import { firstOfMonth, firstOfNextMonth } from '@conveyor-monitoring/rules/dates';
import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { spanOfDates } from '@conveyor-monitoring/rules/periods';
import { instantOf, wallClock } from '@conveyor-monitoring/rules/zones';
import { saveLive } from '../devices/live.js';
import { locked } from '../devices/queries.js';
import { totalsOf } from './totals.js';

/** Books a change in one minute's tonnes to the running totals that cover it. */
export function addToRunningTotals({ totals }, minute, tonnes) {
  const startMs = minute * MINUTE_MS;
  for (const total of Object.values(totals)) {
    if (total.spans.some(([fromMs, toMs]) => fromMs <= startMs && startMs < toMs)) {
      total.t = tonnes.plus(total.t);
    }
  }
}

function currentSpans(timeZone, shift, nowMs) {
  const { date } = wallClock(timeZone, nowMs);
  const month = [firstOfMonth(date), firstOfNextMonth(date)].map((day) => instantOf(timeZone, day));
  return { today: [spanOfDates(timeZone, date, date)], month: [month], shift: shift.spans };
}

const sameSpans = (ours, theirs) =>
  ours.length === theirs?.length &&
  ours.every(([fromMs, toMs], index) => fromMs === theirs[index][0] && toMs === theirs[index][1]);

/** The devices that `query(db)` selects, with `live.totals` right for today, month and `shift`. */
export async function withRunningTotals(db, query, { timeZone, shift, nowMs }) {
  const wanted = Object.entries(currentSpans(timeZone, shift, nowMs));
  const lacking = (devices, [name, spans]) =>
    devices.filter(({ live }) => !sameSpans(spans, live.totals[name]?.spans));

  const found = await query(db).execute();
  if (wanted.every((total) => lacking(found, total).length === 0)) return found;

  return db.transaction().execute(async (tx) => {
    const devices = await locked(query(tx)).execute();
    const changed = new Set();
    for (const [name, spans] of wanted) {
      const stale = lacking(devices, [name, spans]);
      const totals = await totalsOf(tx, stale, [{ spans }], nowMs);
      stale.forEach((device, index) => {
        device.live.totals[name] = { spans, t: totals[index][0].tonnes };
        changed.add(device);
      });
    }
    await saveLive([...changed]).execute(tx);
    return devices;
  });
}
