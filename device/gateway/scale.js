import { measuredSampleInput } from '@conveyor-monitoring/rules/inputs/samples';
import { busesFor } from './bus.js';
import { decode, MEASURES, TYPES } from './registers.js';

const READS = { holding: 'readHoldingRegisters', input: 'readInputRegisters' };

/** The scale did not answer, refused a request, or gave values that no belt can have. */
class ScaleError extends Error {}

async function readWords(request, measure, register) {
  const { table, address, type } = register;
  try {
    return (await request(READS[table], address, TYPES[type].words)).data;
  } catch (error) {
    if (!error.modbusCode) throw error;
    const message = `The scale refused to read ${measure} at ${table} address ${address}: ${error.message}.`;
    throw Object.assign(new ScaleError(message), { register });
  }
}

/** Why these values cannot be posted, or null. Scales signal a fault with NaN. */
export function faultIn(reading) {
  const [measure] = measuredSampleInput.safeParse(reading).error?.issues[0].path ?? [];
  if (!measure) return null;
  const value = Number.isFinite(reading[measure]) ? 'an impossible value' : reading[measure];
  return `The scale gives ${value} for ${measure}.`;
}

function sessionOn(request, registers) {
  /** The values as they decode, sensible or not. `layout` stands in for the file's registers. */
  async function readRaw(layout = registers) {
    const reading = {};
    for (const measure of MEASURES) {
      reading[measure] = decode(
        await readWords(request, measure, layout[measure]),
        layout[measure],
      );
    }
    return reading;
  }

  return {
    readRaw,
    async read() {
      const reading = await readRaw();
      const fault = faultIn(reading);
      if (fault) throw new ScaleError(fault);
      return reading;
    },
    write: ({ address, write }) =>
      request(Array.isArray(write) ? 'writeRegisters' : 'writeRegister', address, write),
  };
}

/** The scales of the file, each with `use(job)`, which runs `job` on a live connection. */
export function openScales(settings) {
  const buses = busesFor(settings.map(({ modbus }) => modbus));
  return settings.map((scale, index) => {
    const { host, port, serial, unit } = scale.modbus;
    const { bus, shared } = buses[index];
    const place = `${serial ?? `${host}:${port}`} unit ${unit}`;
    return {
      ...scale,
      place,
      label: `Scale ${index + 1} (${place})`,
      sharesLine: shared,
      disconnect: bus.close,
      use: (job) => bus.use(scale.modbus, (request) => job(sessionOn(request, scale.registers))),
    };
  });
}

/** Any failure of `scale.use` as a sentence. */
export const describeFailure = (error) =>
  error instanceof ScaleError
    ? error.message
    : `The scale does not answer (${error.code ?? error.message}).`;
