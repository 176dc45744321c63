import { z } from 'zod';
import { text } from './fields.js';

const time = (label) => {
  const message = `${label} must be a time from 00:00 to 23:59.`;
  return z.string(message).regex(/^([01]\d|2[0-3]):[0-5]\d$/, message);
};
const WEEKDAY_RULE = 'Weekdays run from 1 (Monday) to 7 (Sunday).';

export const shiftInput = z.object({
  name: text('Name', { max: 60 }),
  start: time('Start'),
  end: time('End'),
  weekdays: z
    .array(z.int(WEEKDAY_RULE).min(1, WEEKDAY_RULE).max(7, WEEKDAY_RULE), WEEKDAY_RULE)
    .min(1, 'Choose at least one weekday.')
    .overwrite((days) => [...new Set(days)].sort()),
  colour: z.string('Choose a colour.').regex(/^#[0-9a-f]{6}$/i, 'Give the colour as #RRGGBB.'),
  active: z.boolean('Active must be true or false.').default(true),
});
