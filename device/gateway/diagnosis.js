// Flow, load and speed come from three registers but obey one equation, which a wrong address, type
// or word order nearly always breaks. The likely slips are tried until one makes it hold.
import { flowOf } from '@conveyor-monitoring/rules/belt';
import { MAX_CAPACITY_TPH } from '@conveyor-monitoring/rules/inputs/devices';
import { MEASURES, TYPES } from './registers.js';
import { faultIn } from './scale.js';

const FASTEST_MPS = 15;
const HEAVIEST_KG_PER_M = 5000;
const LARGEST_TOTAL_T = 1e10;
// Scales damp each value in their own way, so the equation holds only roughly.
const TOLERANCE = 0.15;
const NOISE_TPH = 1;
const IN_EQUATION = MEASURES.filter((measure) => measure !== 'totalizerT');

/** Whether the belt moves enough material for the equation to prove anything. */
export const isTelling = (reading) => flowOf(reading) > 2 * NOISE_TPH;

/** What is wrong with these values, or null. */
export function doubtAbout(reading) {
  const fault = faultIn(reading);
  if (fault) return fault;
  const bounds = {
    flowTph: 2 * MAX_CAPACITY_TPH,
    loadKgPerM: HEAVIEST_KG_PER_M,
    speedMps: FASTEST_MPS,
    totalizerT: LARGEST_TOTAL_T,
  };
  const wild = MEASURES.find((measure) => Math.abs(reading[measure]) > bounds[measure]);
  if (wild) return `No belt has a ${wild} of ${reading[wild]}.`;
  const expectedTph = flowOf(reading);
  const allowedTph = Math.max(NOISE_TPH, TOLERANCE * Math.abs(expectedTph));
  if (Math.abs(reading.flowTph - expectedTph) <= allowedTph) return null;
  return `Flow is ${reading.flowTph} t/h, but load × speed × 3.6 is ${expectedTph.toFixed(1)} t/h.`;
}

const changed = (registers, measures, change) => ({
  ...registers,
  ...Object.fromEntries(measures.map((name) => [name, change(registers[name])])),
});

const otherOrder = ({ wordOrder }) => (wordOrder === 'low-first' ? 'high-first' : 'low-first');

/** `{layout, advice}` for each usual slip: made throughout, which is likelier, or in one register. */
export function likelySlips(registers) {
  const groups = [MEASURES, ...IN_EQUATION.map((measure) => [measure])];
  return groups.flatMap((group) => {
    const wide = group.filter((name) => TYPES[registers[name].type].words > 1);
    const swap = {
      layout: changed(registers, wide, (old) => ({ ...old, wordOrder: otherOrder(old) })),
      advice: wide.map((name) => `wordOrder: ${otherOrder(registers[name])} for ${name}`),
    };
    const moves = [-1, 1].map((by) => ({
      layout: changed(registers, group, (old) => ({ ...old, address: old.address + by })),
      advice: group.map((name) => `address: ${registers[name].address + by} for ${name}`),
    }));
    return wide.length > 0 ? [swap, ...moves] : moves;
  });
}
