import fc from 'fast-check';

const NUMBERS = [
  0,
  -1,
  0.5,
  1e-9,
  5e-324,
  2 ** 15,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53,
  2 ** 63,
  1e308,
];

const TEXT = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\r\n', '\u202e', '\ufeff', '🪨'.repeat(60)],
  ...["'; drop table users; --", '%', '\\', '"', '{a,b}', '${x}', '<script>', '=1+1', '../..'],
  ...['__proto__', 'constructor', 'toString', 'NULL', 'NaN', 'Infinity', '1e999', '0x10', '1,000'],
  ...['9'.repeat(15), '9'.repeat(400), `0.${'0'.repeat(400)}1`, 'x'.repeat(5000), 'İ'.repeat(60)],
  ...['a@\0.com', 'a\ud800@example.com', '999999999999999_999999999999999', '-1_-1'],
];

const IDS = ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'];

const DAYS = ['0000-00-00', '0001-01-01', '1969-12-31', '2000-01-01', '2026-02-30', '2026-13-01'];
const FAR_DAYS = ['2199-12-31', '9999-12-31', '+275760-09-13', '-000001-01-01', '2026-06-10'];
const TIMES = ['', 'T00:00:00Z', 'T23:59:60Z', 'T24:00:00Z', 'T10:00:00+99:99', 'T10:00:00-23:59'];
const CLOCKS = ['24:00', '25:61', '6:0', '00:00', 'Mars/Olympus', '+05:30'];

const dates = fc
  .tuple(fc.constantFrom(...DAYS, ...FAR_DAYS), fc.constantFrom(...TIMES))
  .map((parts) => parts.join(''));

const numbers = fc.constantFrom(...NUMBERS, ...NUMBERS.map(String));

const single = fc.oneof(
  fc.constantFrom(null, undefined, true, false, [], {}, { toString: 1, length: 1e9 }, ...CLOCKS),
  numbers,
  { arbitrary: fc.constantFrom(...TEXT), weight: 3 },
  dates,
  fc.string({ unit: 'binary' }),
);

const anything = fc.oneof(
  { arbitrary: single, weight: 8 },
  fc.array(single, { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }),
);

function ofItsKind(right) {
  if (typeof right === 'number') return numbers;
  if (/^\d{4}-\d\d-/.test(right)) return fc.oneof(dates, fc.constantFrom(...DAYS, ...FAR_DAYS));
  return fc.constantFrom(...(/^\w{8}-\w{4}-/.test(right) ? IDS : TEXT));
}

/** Wrong types, huge numbers, odd text and impossible dates. Half look like the `right` value. */
export const oddValueFor = (right) => fc.oneof(anything, ofItsKind(right));
