import {number, string, type NumberSchema, type StringSchema} from 'yup';

import {getUtcDate, getUtcDayStart} from './time';

export const MAX_NAME_LENGTH = 80;

/** A required number from `min` to `max`, with one `message` for every way to get it wrong. */
export function createRangeSchema(min: number, max: number, message: string): NumberSchema<number> {
  return number().typeError(message).required(message).min(min, message).max(max, message);
}

/** A required number above 0 and up to `max`. */
export function createPositiveSchema(max: number, message: string): NumberSchema<number> {
  return createRangeSchema(0, max, message).moreThan(0, message);
}

/** One trimmed line of text, which may be empty. */
export function createLineSchema(maxLength: number): StringSchema<string> {
  return string()
    .typeError('Enter this as text.')
    .defined('Enter this as text.')
    .trim()
    .max(maxLength, `Use at most ${maxLength} characters.`)
    .matches(/^\P{Cc}*$/u, 'Use a single line of text.');
}

export const nameSchema = createLineSchema(MAX_NAME_LENGTH).required('Enter a name.');

/** A note or a log entry, which may be empty. */
export const longTextSchema = string().defined().trim().max(20_000, 'Shorten this to 20,000 characters.');

function isIsoDate(text: string): boolean {
  const dayStart = getUtcDayStart(text);
  return !Number.isNaN(dayStart) && getUtcDate(dayStart) === text;
}

export const isoDateSchema = string()
  .required('Choose a date.')
  .test({name: 'isoDate', message: 'Choose a date.', skipAbsent: true, test: isIsoDate});
