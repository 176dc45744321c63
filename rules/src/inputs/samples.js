import Big from 'big.js';
import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '../durations.js';
import { decimal, instant } from './fields.js';

export const MAX_BATCH_SAMPLES = 5000;
export const MAX_BATCH_BYTES = 2 * 1024 * 1024;
const MAX_AHEAD_MS = 60 * SECOND_MS;
const MAX_AGE_MS = 731 * DAY_MS;
const MAX_MEASURE = 1e6;
const MAX_TOTALIZER_T = 1e15;
const GRAM_DECIMALS = 6;

function measure(name) {
  const range = `${name} must be within ±${MAX_MEASURE}.`;
  return decimal(name, z.number(range).min(-MAX_MEASURE, range).max(MAX_MEASURE, range));
}

// Text is read digit for digit, since a number cannot hold every long decimal.
const TOTALIZER_RULE = `totalizerT must be a number from 0 to ${MAX_TOTALIZER_T}.`;
const totalizer = z
  .union(
    [
      z.number(),
      z
        .string()
        .trim()
        .regex(/^\d{1,16}(\.\d{1,30})?$/, TOTALIZER_RULE),
    ],
    {
      error: TOTALIZER_RULE,
    },
  )
  .refine((value) => value >= 0 && value <= MAX_TOTALIZER_T, TOTALIZER_RULE)
  .transform((value) => Big(value).round(GRAM_DECIMALS));

const ts = instant('ts').nullish();

export const measuredSampleInput = z.object(
  {
    ts,
    flowTph: measure('flowTph'),
    speedMps: measure('speedMps'),
    loadKgPerM: measure('loadKgPerM'),
    totalizerT: totalizer,
    linkOk: z.literal(true, 'linkOk must be true or false.').default(true),
  },
  'A sample must be a JSON object.',
);

/** A scale that does not answer has no measures, so any that come with it are left out. */
export const linkDownSampleInput = z.object({ ts, linkOk: z.literal(false) });

/** Why a sample stamped `tsMs` cannot be taken at `nowMs`, or null. */
export function timeFault(tsMs, nowMs) {
  if (tsMs - nowMs > MAX_AHEAD_MS) {
    return "ts is more than 60 s ahead of the server. Check the device's clock.";
  }
  return nowMs - tsMs > MAX_AGE_MS ? "ts is over two years old. Check the device's clock." : null;
}
