import { MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { ok } from './world.js';

/** Posts a sample a minute, both ends included, of a belt that carries a tonne a minute. */
export async function steady(device, from, to, values) {
  const samples = [];
  for (let ts = new Date(from).getTime(); ts <= new Date(to).getTime(); ts += MINUTE_MS) {
    samples.push({ ts, flowTph: 60, totalizerT: ts / MINUTE_MS, ...values });
  }
  while (samples.length > 0) ok(await device.samples(samples.splice(0, 5000)));
}
