import { z } from 'zod';
import { isTimeZone } from '../zones.js';
import { text } from './fields.js';

export const email = z
  .string('Email is required.')
  .trim()
  .toLowerCase()
  .max(254, 'Email can have at most 254 characters.')
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'Enter an email like name@example.com.' }));

export const newPassword = z
  .string('Password is required.')
  .min(8, 'A password needs at least 8 characters.')
  .max(128, 'A password can have at most 128 characters.');

export const displayName = text('Name', { max: 60 });

export const signInInput = z.object({
  email,
  password: z
    .string('Password is required.')
    .min(1, 'Password is required.')
    .max(128, 'A password can have at most 128 characters.'),
});

export const signUpInput = z.object({
  email,
  password: newPassword,
  plantName: text('Plant name', { max: 60 }),
  timeZone: text('Time zone', { max: 64 }).refine(
    isTimeZone,
    'Choose a time zone such as Europe/Berlin.',
  ),
  displayName: text('Name', { min: 0, max: 60 }).optional(),
});
