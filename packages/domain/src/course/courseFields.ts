import * as z from 'zod';

import { MAX_NAME_LENGTH } from '../limits.ts';

// Field rules that Course setup and the server share. Their messages are in the user's words.

export const MAX_HOLE_COUNT = 18;
export const MAX_TEE_SETS = 10;
/** The limit for each of a hole's lists: tee boxes, fairways and hazards. */
export const MAX_SHAPES_PER_HOLE = 200;

const MAX_TEE_SET_NAME_LENGTH = 30;
const MAX_NINE_NAME_LENGTH = 16;
const PHONE_PATTERN = /^\+?[\d ()./-]{5,25}$/;

function createRangeField(label: string, min: number, max: number): z.ZodNumber {
  const message = `Enter ${label} from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
}

function createIntegerField(label: string, min: number, max: number): z.ZodNumber {
  return createRangeField(label, min, max).int('Enter a whole number');
}

export const parField = createIntegerField('a par', 3, 5);
export const strokeIndexField = createIntegerField('a stroke index', 1, MAX_HOLE_COUNT);
export const parTimeField = createRangeField('minutes', 3, 40);
export const teeIntervalField = createIntegerField('minutes', 5, 30);
export const halfwayBreakMinutesField = createIntegerField('minutes', 1, 90);
export const courseRatingField = createRangeField('a course rating', 20, 90);
export const slopeField = createIntegerField('a slope', 55, 155);
export const holeLengthField = createRangeField('a length', 10, 1000);
export const parTimeFactorField = createRangeField('a factor', 0.5, 1.5);

export const nineNameField = z
  .string()
  .trim()
  .max(MAX_NINE_NAME_LENGTH, `Use at most ${MAX_NINE_NAME_LENGTH} characters`);

export const townField = z
  .string()
  .trim()
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);

export const teeSetNameField = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_TEE_SET_NAME_LENGTH, `Use at most ${MAX_TEE_SET_NAME_LENGTH} characters`);

export const phoneField = z
  .string()
  .trim()
  .regex(PHONE_PATTERN, 'Enter a phone number, like +44 1632 960123');
