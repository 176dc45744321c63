import { plainNumber } from '@conveyor-monitoring/rules/units';
import { iso } from '../http/instants.js';
import { sumOf } from './figures.js';
import { basisOf } from './wording.js';

// A reader who converts to other units starts from `exactTonnes`, so as to round only once.
const present = (figures) => ({
  ...figures,
  tonnes: plainNumber(figures.tonnes, 'mass'),
  exactTonnes: figures.tonnes.toFixed(),
});

const inner = (value) => JSON.stringify(value).slice(1, -1);

/** One JSON object, yielded a device at a time. */
export async function* jsonOf(report, sections) {
  const { type, grouping, from, to, plant, periods, nowMs } = report;
  const about = { basis: basisOf(report), timeZone: plant.timeZone, units: 'metric' };
  yield `{${inner({ type, grouping, from, to, ...about, generatedAt: iso(nowMs) })},"rows":[`;

  const totals = [];
  const devices = [];
  for await (const { device, rows, total } of sections) {
    const names = { deviceId: device.id, deviceName: device.name };
    const text = inner(
      rows.map((figures, index) => ({ ...names, ...periods[index].label, ...present(figures) })),
    );
    if (text) yield devices.length > 0 ? `,${text}` : text;
    totals.push(total);
    devices.push({ ...names, serial: device.serial, retired: device.retired, ...present(total) });
  }
  yield `],${inner({ devices, totals: present(sumOf(totals)) })}}`;
}
