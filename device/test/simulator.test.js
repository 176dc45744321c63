import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ok } from '../../server/test/support/world.js';
import { createBelt } from '../simulator/belt.js';
import { runSimulator } from '../simulator/simulator.js';
import { useServer, watchedDevice } from './support/plant.js';
import { eventually, inBackground, scratchFolder, startProgram } from './support/setup.js';

const server = useServer();

async function simulated(t, onCommand) {
  const device = await watchedDevice(server);
  const beltFor = (facts) => createBelt({ ...facts, seed: 1, totalizerT: 500 });
  const options = { server: server.url, secret: device.secret, everyMs: 40, beltFor, onCommand };
  inBackground(t, (io) => runSimulator({ ...options, ...io }));
  await device.shows(({ status }) => status === 'online');
  return device;
}

test('it carries out commands', async (t) => {
  const device = await simulated(t);
  const outcome = async (...request) =>
    (await device.outcomeOf(await device.request(...request))).state;
  assert.equal(await outcome('set_speed_alarm', { value: 3.2 }), 'acknowledged');
  assert.equal(await outcome('zero_calibration'), 'failed');
  assert.equal(await outcome('reset_totalizer'), 'acknowledged');
  const { speedAlarmLimit } = await device.shows(({ totalizerT }) => totalizerT < 500);
  assert.equal(speedAlarmLimit, 3.2);
  assert.equal((await device.events('totalizer_reset')).length, 1);
});

test('it can be told to fail them', async (t) => {
  const device = await simulated(t, 'fail');
  const { state } = await device.outcomeOf(await device.request('restart_gateway'));
  assert.equal(state, 'failed');
});

test('it can be told to stay silent about them', async (t) => {
  const device = await simulated(t, 'ignore');
  const { id } = await device.request('restart_gateway');
  const { length } = await device.samples();
  await eventually(async () => (await device.samples()).length > length + 3);
  assert.equal(ok(await device.plant.admin.get(`/commands/${id}`)).state, 'sent');
});

test('its totalizer carries on after a restart', async (t) => {
  const device = await watchedDevice(server);
  const args = ['--server', server.url, '--secret', device.secret, '--every', '1'];
  const folder = scratchFolder();
  for (const count of [2, 4]) {
    const program = startProgram(t, 'simulate', ...args, '--state', folder);
    await eventually(async () => (await device.samples()).length >= count);
    assert.equal((await program.kill('SIGTERM')).code, 0);
  }
  assert.ok((await device.latest()).todayT > 0);
  assert.deepEqual(await device.events('totalizer_reset'), []);
});

test('a wrong secret or option ends it with the reason', async (t) => {
  const args = [
    'simulate',
    '--server',
    server.url,
    '--state',
    scratchFolder(),
    '--secret',
    'wrong',
  ];
  const [refused, tooSlow] = await Promise.all([
    startProgram(t, ...args).ended,
    startProgram(t, ...args, '--every', '90').ended,
  ]);
  assert.deepEqual([refused.code, tooSlow.code], [1, 1]);
  assert.match(refused.output, /does not accept this secret/);
  assert.match(tooSlow.output, /--every: Give 1 to 30 seconds/);
});
