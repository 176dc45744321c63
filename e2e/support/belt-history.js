import { HOUR_MS, MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { ok } from '../../server/test/support/world.js';

const clockAt = (ms) => new Date(ms).toISOString().slice(11, 16);

/** The hours of a shift that is half over, in a plant on UTC. */
export const shiftAround = (nowMs) => ({
  start: clockAt(nowMs - 4 * HOUR_MS),
  end: clockAt(nowMs + 4 * HOUR_MS),
});

function doing(minutesAgo) {
  if (minutesAgo > 180 && minutesAgo <= 210) return null;
  if (minutesAgo > 108 && minutesAgo <= 120) return { flowTph: 0, speedMps: 0, loadKgPerM: 0 };
  if (minutesAgo > 25 && minutesAgo <= 30) return { flowTph: 0, loadKgPerM: 0 };
  return { flowTph: minutesAgo > 240 ? 300 : 600 };
}

/**
 * A sample a minute for the ten hours before `nowMs`: 300 t/h, then 600 for the last four, in which
 * lie 30 minutes of silence, a stop of 12 and 5 of running empty.
 */
export async function postHistory(device, nowMs) {
  const samples = [];
  let totalizerT = 0;
  for (let minutesAgo = 600; minutesAgo > 0; minutesAgo -= 1) {
    const values = doing(minutesAgo);
    totalizerT += (values?.flowTph ?? 0) / 60;
    if (values) samples.push({ ...values, totalizerT, ts: nowMs - minutesAgo * MINUTE_MS });
  }
  ok(await device.samples(samples));
}

export async function openDevice(phone, { name }) {
  await phone.page.getByRole('button', { name }).click();
  await phone.see('Trends');
}
