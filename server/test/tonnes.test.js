import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@conveyor-monitoring/rules/durations';
import fc from 'fast-check';
import { assertMatchesRecount } from './support/recount.js';
import { TOTALIZER_CASES } from './support/totalizer-cases.js';
import { createWorld, ok } from './support/world.js';

const world = await createWorld({ now: '2026-07-31T12:00:00Z' });
after(world.close);
const plant = await world.createPlant();
const START_MS = Date.parse('2026-07-01T06:00:00Z');

async function outcome({ id }) {
  const { monthT } = ok(await plant.admin.get(`/devices/${id}/latest`));
  const { items } = ok(await plant.admin.get(`/devices/${id}/events?limit=200`));
  const count = (kind) => items.filter((event) => event.kind === kind).length;
  return { tonnes: monthT, resets: count('totalizer_reset'), leaps: count('alarm') };
}

const timed = (readings, atS) =>
  readings.map((totalizerT, n) => ({ totalizerT, ts: START_MS + (atS?.[n] ?? n * 10) * 1000 }));

for (const { name, readings, atS, ...expected } of TOTALIZER_CASES) {
  test(`${name}: ${readings.join(', ')} gives ${expected.tonnes} t`, async () => {
    const [forwards, backwards] = [await plant.addDevice(), await plant.addDevice()];
    await outcome(backwards);
    ok(await forwards.samples(timed(readings, atS)));
    for (const sample of timed(readings, atS).reverse()) ok(await backwards.sample(sample));
    assert.deepEqual(await outcome(forwards), expected);
    assert.deepEqual(await outcome(backwards), expected);
  });
}

test('100, 105, 2, 4 arriving as 2, 100, 4, 105, then all again, gives 7.00 t', async () => {
  const device = await plant.addDevice();
  const samples = timed([100, 105, 2, 4]);
  for (const index of [2, 0, 3, 1]) ok(await device.sample(samples[index]));
  assert.equal(ok(await device.samples(samples)).duplicates, 4);
  assert.deepEqual(await outcome(device), { tonnes: '7.00', resets: 1, leaps: 0 });
});

test('100, 105, 2, 4 gives 7.00 t at any spacing and capacity', async () => {
  for (const capacityTph of [0.001, 20000]) {
    for (const spacingS of [0.001, 86_400]) {
      const device = await plant.addDevice({ capacityTph });
      ok(
        await device.samples(
          timed(
            [100, 105, 2, 4],
            [0, 1, 2, 3].map((n) => n * spacingS),
          ),
        ),
      );
      assert.deepEqual(await outcome(device), { tonnes: '7.00', resets: 1, leaps: 0 });
    }
  }
});

test('a break that comes back is shown as recovered, and a leap gives its size', async () => {
  const device = await plant.addDevice();
  ok(await device.samples(timed([20, 3100000])));
  const events = async () => ok(await plant.admin.get(`/devices/${device.id}/events`)).items;
  const [leap] = await events();
  const detail = { type: 'totalizer_leap', fromT: '20.00', toT: '3100000.00', jumpT: '3099980.00' };
  assert.deepEqual(leap.detail, { ...detail, recoveredAt: null });

  ok(await device.sample({ ts: START_MS + 20_000, totalizerT: 21.5 }));
  const recoveredAt = '2026-07-01T06:00:20.000Z';
  assert.deepEqual(await events(), [{ ...leap, detail: { ...detail, recoveredAt } }]);
});

test('a late sample reaches a comeback beyond a long standstill', async () => {
  const device = await plant.addDevice();
  const [first, ...rest] = timed([50_000, ...Array(1200).fill(0), 50_002]);
  ok(await device.samples(rest));
  assert.deepEqual(await outcome(device), { tonnes: '0.00', resets: 0, leaps: 1 });
  ok(await device.sample(first));
  assert.deepEqual(await outcome(device), { tonnes: '2.00', resets: 1, leaps: 0 });
});

test('a totalizer sent as text keeps digits that a number would lose', async () => {
  const device = await plant.addDevice();
  ok(await device.samples(timed(['900000000000000.01', '900000000000000.03'])));
  assert.equal((await outcome(device)).tonnes, '0.02');
});

test('an edited capacity applies only to samples stored from then on', async () => {
  const device = await plant.addDevice({ capacityTph: 20000 });
  ok(await device.samples(timed([0, 5000], [0, 3600])));
  ok(await plant.admin.patch(`/admin/devices/${device.id}`, { capacityTph: 10 }));
  ok(await device.samples(timed([1, 10_000], [10, 7200])));
  assert.deepEqual(await outcome(device), { tonnes: '5000.00', resets: 0, leaps: 1 });
});

const MOVES = {
  still: (track) => [track, track],
  rise: (track) => [track + 1.25, track + 1.25],
  reset: () => [0, 0],
  zeroed: (track) => [track, 0],
  garbage: (track) => [track, 9_000_000],
  newScale: (track) => [track + 40_000, track + 40_000],
};

const history = fc
  .array(
    fc.record({
      move: fc.constantFrom(...Object.keys(MOVES), 'rise', 'rise', 'zeroed'),
      afterMs: fc.constantFrom(5000, 5000, 20_000, 60_000, 61_000, 400_000, HOUR_MS, DAY_MS / 2),
      linkOk: fc.constantFrom(true, true, true, true, false),
      speedMps: fc.constantFrom(0, 0.1, 0.15, 2.5),
      flowTph: fc.constantFrom(-1.5, 0, 50, 700),
      arrives: fc.array(fc.nat(7), { minLength: 1, maxLength: 2 }),
    }),
    { minLength: 2, maxLength: 30, size: 'max' },
  )
  .map((steps) => {
    let [ts, track, totalizerT] = [START_MS, 5000];
    return steps.map(({ move, afterMs, arrives, ...values }) => {
      ts += afterMs;
      [track, totalizerT] = MOVES[move](track);
      return { arrives, sample: { ...values, ts, totalizerT } };
    });
  });

test('arrival order, batching and repeats never change tonnes, events or rollups', async () => {
  const property = fc.asyncProperty(history, fc.boolean(), async (steps, atOnce) => {
    const [tidy, jumbled] = [await plant.addDevice(), await plant.addDevice()];
    await outcome(jumbled);
    ok(await tidy.samples(steps.map(({ sample }) => sample)));
    const posts = [];
    for (let turn = 0; turn <= 7; turn += 1) {
      const batch = steps.filter(({ arrives }) => arrives.includes(turn));
      posts.push(jumbled.samples(batch.map(({ sample }) => sample).reverse()));
      if (!atOnce) await posts.at(-1);
    }
    for (const reply of await Promise.all(posts)) assert.deepEqual(ok(reply).rejected, []);
    assert.deepEqual(await outcome(jumbled), await outcome(tidy));
    await assertMatchesRecount(world.db, jumbled.id);
  });
  await fc.assert(property, { seed: 2027, numRuns: 60 });
});
