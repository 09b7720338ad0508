import * as z from 'zod';

export const MAX_STROKES = 15;
export const MAX_PENALTIES = 5;

export const FAIRWAY_RESULTS = ['hit', 'left', 'right', 'na'] as const;
export type FairwayResult = (typeof FAIRWAY_RESULTS)[number];

const STROKES_MESSAGE = `Enter 1 to ${MAX_STROKES} strokes`;
const PUTTS_MESSAGE = 'Enter putts from 0 up to the number of strokes';
const PENALTIES_MESSAGE = `Enter 0 to ${MAX_PENALTIES} penalties`;

const strokesField = z.union(
  [z.int(STROKES_MESSAGE).min(1).max(MAX_STROKES), z.literal('picked_up')],
  STROKES_MESSAGE,
);

/** A change to one hole's score. An omitted field keeps its value; null makes it unrecorded. */
export const scoreChangesSchema = z
  .object({
    strokes: strokesField.nullish(),
    putts: z.int(PUTTS_MESSAGE).min(0).max(MAX_STROKES).nullish(),
    fairway: z.enum(FAIRWAY_RESULTS).nullish(),
    penalties: z.int(PENALTIES_MESSAGE).min(0).max(MAX_PENALTIES).nullish(),
  })
  .refine(({ strokes, putts }) => typeof strokes !== 'number' || (putts ?? 0) <= strokes, {
    path: ['putts'],
    error: PUTTS_MESSAGE,
  })
  .refine(
    ({ strokes, putts, fairway, penalties }) =>
      [strokes, putts, fairway, penalties].some((value) => value !== undefined),
    { path: ['strokes'], error: STROKES_MESSAGE },
  );
export type ScoreChanges = z.infer<typeof scoreChangesSchema>;

/** The changes that "Clear" makes. */
export const CLEARED_SCORE = {
  strokes: null,
  putts: null,
  fairway: null,
  penalties: null,
} as const satisfies Required<ScoreChanges>;
