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
  value: z.preprocess((value) => (value === '' ? null : value), speedLimit.nullish()).optional(),
  reason: text('Reason', { min: 5, max: 200 }),
});

const withValueRule = (schema) =>
  schema
    .refine(({ type, value }) => type !== 'set_speed_alarm' || value != null, {
      path: ['value'],
      error: 'The speed limit is required.',
    })
    .transform((given) => ({
      ...given,
      value: given.type === 'set_speed_alarm' ? given.value : null,
    }));

export const commandFormInput = withValueRule(request);

export const commandInput = withValueRule(request.extend({ deviceId: id }));

export const rejectionInput = z.object({ reason: text('Reason', { max: 200 }) });
