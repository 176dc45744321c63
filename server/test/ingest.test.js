import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS } from '@conveyor-monitoring/rules/durations';
import { sql } from 'kysely';
import { createWorld, ok } from './support/world.js';

const world = await createWorld();
after(world.close);
const plant = await world.createPlant();
const now = world.clock.now;
const latest = async ({ id }) => ok(await plant.admin.get(`/devices/${id}/latest`));

test('a sample turns its device online, with its values', async () => {
  const device = await plant.addDevice();
  assert.deepEqual(ok(await device.sample({ flowTph: '540,5', totalizerT: '12.345' })), {
    accepted: 1,
    duplicates: 0,
    rejected: [],
    serverTime: '2026-06-10T10:00:30.000Z',
  });
  const { status, flowTph, speedMps, loadKgPerM, beltState, totalizerT, todayT } =
    await latest(device);
  assert.deepEqual(
    [status, flowTph, speedMps, loadKgPerM, beltState, totalizerT, todayT],
    ['online', 540.5, 2.5, 60, 'producing', '12.35', '0.00'],
  );
});

test('a repeat changes nothing, and other values under the same ts are refused', async () => {
  const device = await plant.addDevice();
  ok(await device.sample({ ts: now() }));
  assert.equal(ok(await device.sample({ ts: now(), totalizerT: '100.000' })).duplicates, 1);
  const clash = await device.sample({ ts: now(), flowTph: 1 });
  assert.equal(clash.status, 400);
  assert.match(clash.body.message, /other values/);
  assert.equal((await latest(device)).flowTph, 540);
});

test('samples without a ts never collide, and count in the order that they came', async () => {
  const device = await plant.addDevice();
  for (const totalizerT of [1, 2, 4]) ok(await device.sample({ totalizerT }));
  const replies = await Promise.all([1, 2, 3].map(() => device.sample({ totalizerT: 8 })));
  assert.deepEqual(
    replies.map((reply) => ok(reply).accepted),
    [1, 1, 1],
  );
  assert.equal((await latest(device)).todayT, '7.00');
});

test('the good samples of a batch are stored, and each refused one says why', async () => {
  const device = await plant.addDevice();
  const { accepted, rejected } = ok(
    await device.samples([
      { ts: now() - 9000, flowTph: -0.4, loadKgPerM: -0.1 },
      { ts: now() + 60_001 },
      { ts: now() - 732 * DAY_MS },
      { ts: now() - 8000, speedMps: undefined },
      { ts: now() - 7000, flowTph: 'NaN' },
      { ts: now() - 6000, totalizerT: -1 },
      { ts: '2026-06-10 10:00:00' },
      { ts: '2026-02-30T10:00:00Z' },
      {},
      { ts: now() - 5000, linkOk: 'yes' },
      { ts: now() - 9000, flowTph: 7 },
      { ts: now() + 60_000, totalizerT: 101 },
    ]),
  );
  assert.equal(accepted, 2);
  const reasons = [/ahead/, /two years/, /speedMps/, /flowTph/, /totalizerT/, /zone/, /ISO 8601/];
  reasons.push(/needs a ts/, /linkOk/, /other values/);
  assert.deepEqual(
    rejected.map(({ index }) => index),
    reasons.map((_, index) => index + 1),
  );
  rejected.forEach(({ message }, index) => assert.match(message, reasons[index]));
  assert.equal((await latest(device)).todayT, '1.00');
});

test('a batch past the limit is refused whole', async () => {
  const device = await plant.addDevice();
  const reply = await device.samples(Array.from({ length: 5001 }, (_, n) => ({ ts: now() - n })));
  assert.deepEqual([reply.status, (await latest(device)).lastSeenAt], [413, null]);
});

test('a link-down sample counts for status only', async () => {
  const device = await plant.addDevice();
  ok(await device.sample({ totalizerT: 100 }));
  ok(await device.post('/ingest/samples', { linkOk: false }));
  ok(await device.sample({ linkOk: false, flowTph: 0, totalizerT: 0 }));
  const down = await latest(device);
  assert.deepEqual([down.status, down.flowTph, down.totalizerT], ['disconnected', 540, '100.00']);
  ok(await device.sample({ totalizerT: 103 }));
  assert.equal((await latest(device)).todayT, '3.00');
});

test('a late sample repairs tonnes, but not live values or status', async () => {
  const device = await plant.addDevice();
  ok(await device.sample({ totalizerT: 110 }));
  ok(await device.sample({ ts: now() - 20_000, flowTph: 1, totalizerT: 100 }));
  ok(await device.sample({ ts: now() - 10_000, linkOk: false }));
  const { status, flowTph, todayT } = await latest(device);
  assert.deepEqual([status, flowTph, todayT], ['online', 540, '10.00']);
});

test('a wrong secret is refused', async () => {
  const reply = await world.caller(() => 'no-such-secret').post('/ingest/samples', {});
  assert.deepEqual([reply.status, reply.body.code], [401, 'unknown_device']);
});

test('a request that breaks its transaction does not fail its neighbours', async (t) => {
  t.mock.method(world.app.log, 'child', () => ({ error() {}, info() {} }));
  await sql`alter table samples add constraint poison check (flow <> 666000)`.execute(world.db);
  const devices = [await plant.addDevice(), await plant.addDevice(), await plant.addDevice()];
  for (const device of devices) ok(await device.sample({ flowTph: 0 }));
  const flows = [1, 666, 3];
  const replies = await Promise.all(devices.map((each, n) => each.sample({ flowTph: flows[n] })));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 500, 200],
  );
  assert.deepEqual(
    (await Promise.all(devices.map(latest))).map((row) => row.flowTph),
    [1, 0, 3],
  );
});
