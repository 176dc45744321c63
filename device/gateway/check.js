// `gateway FILE --check`. It only reads: nothing is posted, spooled or written to a scale.
import { doubtAbout, isTelling, likelySlips } from './diagnosis.js';
import { MEASURES } from './registers.js';
import { describeFailure, openScales } from './scale.js';

const UNITS = { flowTph: 't/h', loadKgPerM: 'kg/m', speedMps: 'm/s', totalizerT: 't' };
const GENERAL_ADVICE = "Compare each address, type, wordOrder and scale with the scale's manual.";

async function adviceFor(scale) {
  const fixes = [];
  for (const { layout, advice } of likelySlips(scale.registers)) {
    const reading = await scale.use((session) => session.readRaw(layout)).catch(() => null);
    if (reading && isTelling(reading) && !doubtAbout(reading)) fixes.push(advice.join(', '));
  }
  if (fixes.length === 0) return [GENERAL_ADVICE];
  return fixes.map((fix, index) => `${index ? 'Or with' : 'The values agree with'} ${fix}.`);
}

/** Manuals number registers from 30001 (input) and 40001 (holding); the wire counts from 0. */
function numberingAdvice({ address }) {
  const table = { 3: 'input', 4: 'holding' }[Math.floor((address - 1) / 10000)];
  if (!table) return GENERAL_ADVICE;
  return `If ${address} is the manual's register number, give address: ${(address - 1) % 10000}, table: ${table}.`;
}

async function examine(scale) {
  let reading;
  try {
    reading = await scale.use((session) => session.readRaw());
  } catch (error) {
    const advice = error.register
      ? numberingAdvice(error.register)
      : 'Check the cable and the modbus settings, and that no other program holds the connection.';
    return { ok: false, lines: [describeFailure(error), advice] };
  }
  const values = MEASURES.map((name) => `${name.padEnd(11)} ${reading[name]} ${UNITS[name]}`);
  const doubt = doubtAbout(reading);
  if (doubt) return { ok: false, lines: [...values, doubt, ...(await adviceFor(scale))] };
  const verdict = isTelling(reading)
    ? "Flow agrees with load × speed × 3.6. Compare the total with the scale's display."
    : 'The belt is stopped or empty, so the values prove little. Check again while it is loaded.';
  return { ok: true, lines: [...values, verdict] };
}

/** Prints each scale's values and what looks wrong, and says whether all is well. */
export async function checkScales(config, print) {
  const scales = openScales(config.scales);
  const findings = await Promise.all(scales.map(examine));
  await Promise.all(scales.map((scale) => scale.disconnect()));
  findings.forEach(({ ok, lines }, index) => {
    print(`${scales[index].label}: ${ok ? 'OK' : 'PROBLEM'}`);
    for (const line of lines) print(`  ${line}`);
  });
  return findings.every(({ ok }) => ok);
}
