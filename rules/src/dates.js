// Calendar dates are `YYYY-MM-DD` strings, which belong to no time zone and sort as text.
import { DAY_MS } from './durations.js';

export const MAX_RANGE_DAYS = 92;

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

/** 1 is Monday, 7 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay() || 7;

/** Counts both end dates. */
export const daysIn = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

export const datesIn = (from, to) =>
  Array.from({ length: daysIn(from, to) }, (_, index) => addDays(from, index));

export const firstOfMonth = (date) => `${date.slice(0, 7)}-01`;

export const firstOfNextMonth = (date) => firstOfMonth(addDays(firstOfMonth(date), 31));
