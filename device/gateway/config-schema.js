import { z } from 'zod';
import { deviceSecret, intervalSeconds, serverAddress, typedNumber } from '../settings.js';
import { MEASURES, TYPES } from './registers.js';

const LAST_ADDRESS = 65535;
const ADDRESS_RULE =
  'Give a zero-based address from 0 to 65535. Register 40001 or 400001 of a manual is address 0.';
const SCALE_RULE = 'Give a factor other than 0, with a decimal point: 0.001, not 0,001.';
const SERIAL_SETTINGS = { baud: 9600, parity: 'none', stopBits: 1 };

function section(shape) {
  const known = Object.keys(shape).join(', ');
  return z.strictObject(shape, {
    error: ({ code }) =>
      code === 'unrecognized_keys'
        ? `Not a setting here. The settings are ${known}.`
        : `Expected the settings ${known}.`,
  });
}

const whole = (min, max, rule = `Give a whole number from ${min} to ${max}.`) =>
  typedNumber(z.int(rule).min(min, rule).max(max, rule));

function oneOf(values) {
  const rule = `Give one of ${values.join(', ')}.`;
  return z.string(rule).trim().toLowerCase().pipe(z.enum(values, rule));
}

const name = (rule, pattern = /./) => z.string(rule).trim().regex(pattern, rule);
const address = whole(0, LAST_ADDRESS, ADDRESS_RULE);

const register = section({
  address,
  type: oneOf(Object.keys(TYPES)),
  table: oneOf(['holding', 'input']).default('holding'),
  wordOrder: oneOf(['high-first', 'low-first']).default('high-first'),
  scale: typedNumber(z.number(SCALE_RULE).refine(Boolean, SCALE_RULE)).default(1),
}).refine(({ address, type }) => !(address + TYPES[type]?.words - 1 > LAST_ADDRESS), {
  path: ['address'],
  error: 'This type would reach past address 65535.',
});

const word = whole(0, 65535);
const command = section({
  address,
  write: z.union([word, z.array(word).min(1, 'Give at least one value.').max(123)], {
    error: 'Give a whole number from 0 to 65535, or a list of them such as [0, 256].',
  }),
});

const modbus = section({
  host: name(
    'Give a host name or IP address alone; the port goes in port.',
    /^([\w.-]+|[\da-f]*:[\da-f]*:[\da-f:.]*)$/i,
  ).optional(),
  port: whole(1, 65535).optional(),
  serial: name('Give the serial port, such as /dev/ttyUSB0 or COM3.').optional(),
  baud: whole(300, 921600).optional(),
  parity: oneOf(['none', 'even', 'odd']).optional(),
  stopBits: whole(1, 2).optional(),
  unit: whole(0, 255).default(1),
  timeoutMs: whole(50, 10000).default(1000),
}).transform((link, context) => {
  const refuse = (path, message) => context.addIssue({ code: 'custom', path, message });
  if (!link.host === !link.serial) {
    refuse([], 'Give either host (Modbus TCP) or serial (Modbus RTU).');
    return z.NEVER;
  }
  for (const key of link.host ? Object.keys(SERIAL_SETTINGS) : ['port']) {
    if (key in link) refuse([key], `This goes with ${link.host ? 'serial' : 'host'} only.`);
  }
  // Unit 0 is the broadcast address: a reset would reach every scale on the line.
  if (link.serial && (link.unit < 1 || link.unit > 247)) {
    refuse(['unit'], 'A unit on a serial line is 1 to 247.');
  }
  return { ...(link.host ? { port: 502 } : SERIAL_SETTINGS), ...link };
});

const scale = section({
  secret: deviceSecret,
  modbus,
  everySeconds: intervalSeconds,
  registers: section(Object.fromEntries(MEASURES.map((measure) => [measure, register]))),
  commands: section({
    zero_calibration: command.optional(),
    reset_totalizer: command.optional(),
  }).nullish(),
});

function refuseClashes({ scales }, context) {
  scales.forEach(({ secret, modbus }, index) => {
    const refuse = (path, message) =>
      context.addIssue({ code: 'custom', path: ['scales', index, ...path], message });
    const earlier = scales.slice(0, index);
    if (earlier.some((other) => other.secret === secret)) {
      refuse(['secret'], 'An earlier scale has this secret. Each scale is a device of its own.');
    }
    const sameLine =
      modbus.serial && earlier.find((other) => other.modbus.serial === modbus.serial);
    for (const key of sameLine ? Object.keys(SERIAL_SETTINGS) : []) {
      if (modbus[key] === sameLine.modbus[key]) continue;
      refuse(['modbus', key], `An earlier scale on this line has ${sameLine.modbus[key]}.`);
    }
  });
}

export const configSchema = section({
  server: serverAddress,
  spool: name('Give a folder, such as ./spool.').default('./spool'),
  scales: z
    .array(scale, 'Give a list of scales, each starting with "- ".')
    .min(1, 'Give at least one scale.'),
}).superRefine(refuseClashes, { when: ({ issues }) => issues.length === 0 });
