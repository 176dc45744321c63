import { z } from 'zod';
import { COMMAND_TYPES, SPEED_LIMIT_MPS } from '../commands.js';
import { decimal, id, text } from './fields.js';

const { min, max } = SPEED_LIMIT_MPS;
const LIMIT_RULE = `The speed limit must be from ${min} to ${max} m/s.`;
const speedLimit = decimal(
  'The speed limit',
  z.number(LIMIT_RULE).min(min, LIMIT_RULE).max(max, LIMIT_RULE),
);

const request = z.object({
  type: z.enum(COMMAND_TYPES, 'Choose a command.'),
  value: speedLimit.nullish(),
  reason: text('Reason', { min: 5, max: 200 }),
});

// A form may still hold a value that was typed before another command was chosen.
function withValueIfTaken(given) {
  if (given?.type === undefined) return given;
  return { ...given, value: given.type === 'set_speed_alarm' ? (given.value ?? '') : null };
}

export const commandFormInput = z.preprocess(withValueIfTaken, request);

export const commandInput = z.preprocess(withValueIfTaken, request.extend({ deviceId: id }));

export const rejectionInput = z.object({ reason: text('Reason', { max: 200 }) });
