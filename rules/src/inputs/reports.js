import { z } from 'zod';
import { date, id, withDateRange } from './fields.js';

export const REPORT_TYPES = ['production', 'shift'];
export const GROUPINGS = ['day', 'shift', 'month'];
export const EXPORT_FORMATS = ['csv', 'pdf'];
export const MAX_REPORT_DEVICES = 200;

const NO_DEVICES = 'Choose at least one device.';

export const reportInput = withDateRange(
  z.object({
    type: z.enum(REPORT_TYPES, 'The type must be production or shift.'),
    from: date,
    to: date,
    deviceIds: z
      .array(id, NO_DEVICES)
      .overwrite((ids) => [...new Set(ids)])
      .min(1, NO_DEVICES)
      .max(MAX_REPORT_DEVICES, `A report can cover at most ${MAX_REPORT_DEVICES} devices.`),
    grouping: z.enum(GROUPINGS, 'The grouping must be day, shift or month.'),
    format: z.enum(EXPORT_FORMATS, 'The format must be csv or pdf.').nullish(),
  }),
);
