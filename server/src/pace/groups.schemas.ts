import * as z from 'zod';

import { idSchema, latLngSchema, timestampSchema } from '../http/schemas.ts';

const MAX_GROUP_ID_LENGTH = 50;

const groupIdSchema = z
  .string()
  .max(MAX_GROUP_ID_LENGTH)
  .describe("A flight's or an inferred group's id");

export const sightingRequestSchema = z
  .object({
    groupId: groupIdSchema,
    holeNumber: z.int().min(1).max(18),
    at: timestampSchema.optional().describe('Defaults to now. A later time counts as now'),
  })
  .meta({ id: 'SightingRequest' });
export type SightingRequest = z.infer<typeof sightingRequestSchema>;

export const groupEstimateSchema = z
  .object({
    holeNumber: z.int(),
    holeLabel: z.string(),
    position: latLngSchema.describe("On the hole's centre line"),
    hasFinished: z.boolean(),
    lastSighting: z.object({ id: idSchema, holeNumber: z.int(), at: timestampSchema }).nullable(),
  })
  .meta({ id: 'GroupEstimate' });
export type LiveEstimate = z.infer<typeof groupEstimateSchema>;

export const inferredGroupSchema = z
  .object({
    id: groupIdSchema,
    courseId: idSchema,
    teeTime: timestampSchema,
    estimate: groupEstimateSchema,
  })
  .describe('A group that only a gap between two starts suggests')
  .meta({ id: 'InferredGroup' });

export const delaySectionSchema = z
  .object({
    id: groupIdSchema.describe('That of its rear group, so it stays while the section narrows'),
    courseId: idSchema,
    flightAheadId: idSchema.nullable().describe('The last tracked flight that is in position'),
    flightBehindId: idSchema
      .nullable()
      .describe('The first tracked flight that is not. Null when only a sighting shows the delay'),
    groupIds: z.array(groupIdSchema).describe('The possible causes, from front to back'),
    holes: z.array(z.object({ id: z.string(), number: z.int(), label: z.string() })),
    lostMinutes: z.number().describe('Since the delay began'),
    playBehind: z
      .enum(['normal', 'unclear'])
      .describe('The speed of the flight behind on greens and in walking'),
  })
  .describe('Where a delay starts, when the evidence names no flight')
  .meta({ id: 'DelaySection' });
export type LiveDelaySection = z.infer<typeof delaySectionSchema>;
