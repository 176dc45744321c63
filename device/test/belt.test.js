import assert from 'node:assert/strict';
import { test } from 'node:test';
import { beltState, flowOf } from '@conveyor-monitoring/rules/belt';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import fc from 'fast-check';
import { createBelt } from '../simulator/belt.js';

function samplesOf({ forMs, everyMs = MINUTE_MS, ...options }) {
  const belt = createBelt({ startMs: 0, ...options });
  return Array.from({ length: forMs / everyMs }, (_, step) => belt.sampleAt((step + 1) * everyMs));
}

test('a seed decides everything', () => {
  const [first, again, other] = [1, 1, 2].map((seed) =>
    samplesOf({ seed, capacityTph: 800, forMs: DAY_MS }),
  );
  assert.deepEqual(first, again);
  assert.notDeepEqual(first, other);
});

test('in a fortnight a belt produces, runs empty, stops and drops out', () => {
  const capacityTph = 800;
  const states = samplesOf({ seed: 1, capacityTph, forMs: 14 * DAY_MS }).map((sample) => {
    if (!sample) return 'silent';
    return sample.linkOk ? beltState({ ...sample, capacityTph }) : 'unplugged';
  });
  assert.deepEqual(
    new Set(states),
    new Set(['producing', 'empty', 'stopped', 'unplugged', 'silent']),
  );
});

test('flow is load × speed × 3.6, within capacity, and the totalizer adds it up', () => {
  const belt = fc.record({
    seed: fc.integer(),
    capacityTph: fc.integer({ min: 100, max: 20000 }),
    everyMs: fc.constantFrom(5000, MINUTE_MS),
  });
  const physical = fc.property(belt, ({ seed, capacityTph, everyMs }) => {
    const samples = samplesOf({ seed, capacityTph, everyMs, forMs: 6 * HOUR_MS });
    samples.forEach((sample, at) => {
      if (!sample?.linkOk) return;
      assert.ok(Math.abs(sample.flowTph - flowOf(sample)) < 0.01 && sample.flowTph < capacityTph);
      if (!samples[at - 1]?.linkOk) return;
      const stepT = sample.totalizerT - samples[at - 1].totalizerT;
      const stepTph = (stepT * HOUR_MS) / everyMs;
      assert.ok(stepT >= 0 && Math.abs(stepTph - sample.flowTph) < 0.02 * capacityTph);
    });
  });
  fc.assert(physical, { seed: 6, numRuns: 25 });
});
