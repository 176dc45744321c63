import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deviceInput } from '../src/inputs/devices.js';
import { can } from '../src/permissions.js';
import { plainNumber, toMetric, withUnit } from '../src/units.js';

const device = (fields) =>
  deviceInput.safeParse({ name: 'Belt', serial: 'CV-0001', capacityTph: 100, ...fields });

test('a number may be typed with a decimal comma, but is never guessed', () => {
  for (const typed of ['1250,5', ' 1250.5 ', '+1250,50']) {
    assert.equal(device({ capacityTph: typed }).data.capacityTph, 1250.5);
  }
  assert.equal(device({ capacityTph: '0,125' }).data.capacityTph, 0.125);
  assert.match(device({ capacityTph: '1,200' }).error.issues[0].message, /Type 1200 or 1.200/);
  for (const typed of ['', '1.200,5', '12 t', '0x10', 0, 20000.1, null]) {
    assert.equal(device({ capacityTph: typed }).success, false, `${typed}`);
  }
});

test('a serial has 4 to 32 letters, digits and inner hyphens', () => {
  for (const serial of ['CV-0001', ' ab12 ', 'A'.repeat(32)]) assert.ok(device({ serial }).success);
  for (const serial of ['CV1', '-CV01', 'CV01-', 'CV 01', 'A'.repeat(33)]) {
    assert.equal(device({ serial }).success, false, serial);
  }
});

test('pasted text is tidied, and what cannot be stored is refused', () => {
  assert.equal(device({ name: ' Fo\u0308rderband\u00a0 2\n' }).data.name, 'Förderband 2');
  assert.equal(device({ name: 'Belt 🚧' }).data.name, 'Belt 🚧');
  for (const name of ['  ', 'a\0b', 'a\ud800', 'x'.repeat(61)])
    assert.ok(!device({ name }).success);
});

test('values are converted first, and rounded half up once', () => {
  assert.deepEqual(
    ['0.205', '1.005', '-0.001'].map((t) => plainNumber(t, 'mass')),
    ['0.21', '1.01', '0.00'],
  );
  assert.equal(withUnit('907184.74', 'mass', 'imperial'), '1,000,000.00 st');
  assert.equal(withUnit(2.54, 'speed', 'imperial'), '500 ft/min');
  assert.equal(withUnit(148.82, 'load', 'imperial'), '100.0 lb/ft');
  assert.equal(toMetric(500, 'speed', 'imperial'), 2.54);
});

test('a role may do what the roles below it may, and nobody an unknown action', () => {
  assert.deepEqual(
    ['operator', 'maintenance', 'supervisor', 'admin'].map((role) => can(role, 'commands.decide')),
    [false, false, true, true],
  );
  assert.equal(can('admin', 'plant.delete'), false);
});
