import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startDemo } from '../../bin/demo/start-demo.js';
import { eventually } from './support/setup.js';

let demo;
const as = {};

async function call(path, { token, body }) {
  const response = await fetch(demo.url + path, {
    method: body ? 'POST' : 'GET',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  assert.ok(response.ok, `${path} gave ${response.status}`);
  return response.json();
}

before(async () => {
  demo = await startDemo({ port: 0, days: 10, timeZone: 'Europe/Berlin' });
  for (const { email } of demo.accounts) {
    const session = await call('/auth/login', { body: { email, password: demo.password } });
    as[session.user.role] = (path, body) => call(path, { token: session.accessToken, body });
  }
});
after(() => demo.stop());

test('there is an account for each role', () => {
  assert.deepEqual(Object.keys(as).sort(), ['admin', 'maintenance', 'operator', 'supervisor']);
});

test('the Dashboard shows every status and belt state, and moves', async () => {
  const { counts, devices } = await as.operator('/dashboard');
  assert.deepEqual(counts, { online: 4, disconnected: 1, offline: 1 });
  const online = devices.filter(({ status }) => status === 'online');
  const states = new Set(online.map(({ beltState }) => beltState));
  assert.deepEqual(states, new Set(['producing', 'empty', 'stopped']));
  const { id, totalizerT } = await as.operator(`/devices/${devices[0].id}/latest`);
  await eventually(
    async () => (await as.operator(`/devices/${id}/latest`)).totalizerT !== totalizerT,
  );
});

test('the first belt has a past with every kind of event and minute, in three shifts', async () => {
  const [{ id }] = (await as.operator('/dashboard')).devices;
  const events = (await as.operator(`/devices/${id}/events`)).items;
  const kinds = new Set(events.map(({ kind }) => kind));
  assert.deepEqual(kinds, new Set(['status_change', 'alarm', 'command', 'totalizer_reset']));

  const { items } = await as.operator(`/devices/${id}/shift-production?days=10`);
  assert.ok(items[0].tonnes > 0, 'the oldest day has arrived');
  for (const name of ['Early', 'Late', 'Night']) {
    assert.ok(
      items.some(({ shiftName, tonnes }) => shiftName === name && tonnes > 0),
      name,
    );
  }
  for (const minutes of ['runMinutes', 'stopMinutes', 'emptyMinutes', 'noDataMinutes']) {
    assert.ok(
      items.some((item) => item[minutes] > 0),
      minutes,
    );
  }
});

test('a command awaits approval, and its belt then carries it out', async () => {
  const { items } = await as.supervisor('/commands?state=pending_approval');
  assert.deepEqual(
    items.map(({ type }) => type),
    ['zero_calibration'],
  );
  const path = `/commands/${items[0].id}`;
  await as.supervisor(`${path}/approve`, {});
  await eventually(async () => (await as.supervisor(path)).state === 'acknowledged');
});
