import * as z from 'zod';

import { idSchema, localDateSchema } from '../../http/schemas.ts';

const trendRoundSchema = z
  .object({
    roundId: idSchema,
    playDate: localDateSchema,
    toPar: z.number().nullable().describe('Per 18 holes. Null for an incomplete card'),
    fairwayHitRate: z.number().nullable(),
    greenHitRate: z.number().nullable(),
    putts: z.number().nullable().describe('Per 18 holes'),
  })
  .meta({ id: 'TrendRound' });
export type TrendRound = z.infer<typeof trendRoundSchema>;

const averageSchema = z.object({
  par: z.int(),
  averageStrokes: z.number().describe('Of the holes that were holed out'),
  roundCount: z.int(),
});

const playedCourseSchema = z
  .object({
    courseId: idSchema,
    courseName: z.string(),
    roundCount: z.int(),
    bestRound: z
      .object({
        roundId: idSchema,
        playDate: localDateSchema,
        holeCount: z.int(),
        gross: z.int(),
        toPar: z.int(),
      })
      .nullable()
      .describe('The lowest of the longest complete rounds'),
  })
  .meta({ id: 'PlayedCourse' });
export type PlayedCourse = z.infer<typeof playedCourseSchema>;

export const gameSchema = z
  .object({
    roundCount: z.int().describe('The rounds with a score'),
    trend: z.array(trendRoundSchema).describe('The recent rounds, oldest first'),
    fairways: z
      .object({
        left: z.int(),
        hit: z.int(),
        right: z.int(),
        roundCount: z.int(),
      })
      .describe('Tee shots in the recent rounds'),
    parAverages: z.array(averageSchema),
    breakdown: z
      .object({ birdie: z.int(), par: z.int(), bogey: z.int(), double_bogey: z.int() })
      .meta({ id: 'ScoreBreakdown' }),
    courses: z.array(playedCourseSchema).describe('The most played first'),
  })
  .meta({ id: 'Game' });
export type Game = z.infer<typeof gameSchema>;

export const holeAverageSchema = averageSchema
  .extend({ holeNumber: z.int() })
  .meta({ id: 'HoleAverage' });
export type HoleAverage = z.infer<typeof holeAverageSchema>;
