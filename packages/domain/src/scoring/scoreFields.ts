import * as z from 'zod';

export const MAX_STROKES = 15;
export const MAX_PENALTIES = 5;
const MAX_CONTEST_DISTANCE_METERS = 500;

export const FAIRWAY_RESULTS = ['hit', 'left', 'right', 'na'] as const;
export type FairwayResult = (typeof FAIRWAY_RESULTS)[number];

export const SCORE_FIELDS = ['strokes', 'putts', 'fairway', 'penalties', 'contestMeters'] as const;

const STROKES_MESSAGE = `Enter 1 to ${MAX_STROKES} strokes`;
const PUTTS_MESSAGE = 'Enter putts from 0 up to the number of strokes';
const PENALTIES_MESSAGE = `Enter 0 to ${MAX_PENALTIES} penalties`;

const STROKE_SUM_MESSAGE = 'Strokes include putts and penalties, so enter fewer of these';
const CONTEST_DISTANCE_MESSAGE = 'Enter the distance that you measured';

/** A hole has at least one stroke that is not a penalty. */
export function getMaxPenalties(strokes: number, putts: number | null | undefined): number {
  return strokes - Math.max(putts ?? 0, 1);
}

const strokesField = z.union(
  [z.int(STROKES_MESSAGE).min(1).max(MAX_STROKES), z.literal('picked_up')],
  STROKES_MESSAGE,
);

/** A change to one hole's score. An omitted field keeps its value; null makes it unrecorded. */
export const scoreFieldsSchema = z.object({
  strokes: strokesField.nullish(),
  putts: z.int(PUTTS_MESSAGE).min(0).max(MAX_STROKES).nullish(),
  fairway: z.enum(FAIRWAY_RESULTS).nullish(),
  penalties: z.int(PENALTIES_MESSAGE).min(0).max(MAX_PENALTIES).nullish(),
  /** An entry in the hole's nearest the pin or longest drive. */
  contestMeters: z
    .number(CONTEST_DISTANCE_MESSAGE)
    .min(0)
    .max(MAX_CONTEST_DISTANCE_METERS)
    .nullish(),
});

/** `scoreFieldsSchema` with the rules between its fields. */
export const scoreChangesSchema = scoreFieldsSchema
  .refine(({ strokes, putts }) => typeof strokes !== 'number' || (putts ?? 0) <= strokes, {
    path: ['putts'],
    error: PUTTS_MESSAGE,
  })
  .refine(
    ({ strokes, putts, penalties }) =>
      typeof strokes !== 'number' ||
      !penalties ||
      (putts ?? 0) > strokes ||
      penalties <= getMaxPenalties(strokes, putts),
    { path: ['penalties'], error: STROKE_SUM_MESSAGE },
  )
  .refine(
    (changes) => SCORE_FIELDS.map((field) => changes[field]).some((value) => value !== undefined),
    { path: ['strokes'], error: STROKES_MESSAGE },
  );
export type ScoreChanges = z.infer<typeof scoreChangesSchema>;

/** The changes that "Clear" makes. */
export const CLEARED_SCORE = {
  strokes: null,
  putts: null,
  fairway: null,
  penalties: null,
} as const satisfies ScoreChanges;
