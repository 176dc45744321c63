// What the gateway's file and the simulator's options have in common.
import { z } from 'zod';

const SERVER_RULE = "Give the server's address, such as http://127.0.0.1:8080.";
const SECRET_RULE = 'Paste the secret that the app showed for this device, in plain "quotes".';
const INTERVAL_RULE = 'Give 1 to 30 seconds. A device that is quiet for 60 s turns amber.';

export const serverAddress = z
  .url({ protocol: /^https?$/, error: SERVER_RULE, abort: true })
  .refine((address) => !/[?#@]/.test(address), SERVER_RULE);

export const deviceSecret = z
  .string(SECRET_RULE)
  .trim()
  .regex(/^[!-~]+$/, SECRET_RULE);

/** A number that may come as text: from the command line, or quoted in a file. */
export const typedNumber = (schema) =>
  z.preprocess((value) => (typeof value === 'string' && value.trim() ? +value : value), schema);

export const intervalSeconds = typedNumber(
  z.number(INTERVAL_RULE).min(1, INTERVAL_RULE).max(30, INTERVAL_RULE),
).default(5);
