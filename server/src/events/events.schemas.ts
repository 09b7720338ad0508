import { EVENT_STATUSES, eventSettingsFields } from '@fairpace/domain';
import * as z from 'zod';

import { nineSchema, holeCountSchema } from '../courses/courses.schemas.ts';
import { idSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';

const MAX_PAGE_SIZE = 100;

export const eventListQuerySchema = z.object({
  clubId: idSchema.optional(),
  order: z
    .enum(['date', 'status'])
    .default('date')
    .describe('date: latest first. status: live, then drafts, each earliest first, then results'),
  offset: z.coerce.number().int().min(0).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .optional()
    .describe('Without it, all events'),
});
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

const completeSettingsSchema = z.object({ ...eventSettingsFields, date: localDateSchema });

export const eventSettingsSchema = completeSettingsSchema
  .partial({
    fourBallScoringMethod: true,
    isMaximumScore: true,
    isCountbackEnabled: true,
    holeSelection: true,
    areTeamNamesPublic: true,
    divisionRule: true,
    divisionHandicapLimits: true,
    contests: true,
  })
  .meta({ id: 'EventSettings', description: 'An omitted setting keeps its value' });
export type EventSettings = z.infer<typeof eventSettingsSchema>;

export const createEventRequestSchema = eventSettingsSchema
  .extend({ id: idSchema.describe('Chosen by the client'), courseId: idSchema })
  .meta({ id: 'CreateEventRequest' });
export type CreateEventRequest = z.infer<typeof createEventRequestSchema>;

export const duplicateEventRequestSchema = createEventRequestSchema
  .pick({ id: true, name: true, date: true })
  .extend({ includesSponsors: z.boolean().optional(), includesParticipants: z.boolean() })
  .meta({ id: 'DuplicateEventRequest' });
export type DuplicateEventRequest = z.infer<typeof duplicateEventRequestSchema>;

/** What golfers and the clubhouse screen may know of an event. */
export const eventHeaderSchema = completeSettingsSchema
  .pick({
    name: true,
    date: true,
    format: true,
    rankingBasis: true,
    fourBallScoringMethod: true,
    isMaximumScore: true,
    isCountbackEnabled: true,
    holeSelection: true,
  })
  .extend({
    id: idSchema,
    status: z.enum(EVENT_STATUSES).meta({ id: 'EventStatus' }),
    courseId: idSchema,
    courseName: z.string(),
    nines: z.array(nineSchema).optional().describe("The course's, which name its holes"),
    holeCount: holeCountSchema,
  })
  .meta({ id: 'EventHeader' });

export const eventDetailSchema = eventHeaderSchema
  .extend({
    ...completeSettingsSchema.shape,
    clubId: idSchema,
    code: z.string(),
    closedAt: timestampSchema.nullable(),
    hasClubhouseLink: z.boolean(),
    participantCount: z.int(),
    flightCount: z.int(),
  })
  .meta({ id: 'EventDetail' });
export type EventDetail = z.infer<typeof eventDetailSchema>;

export const eventStatusRequestSchema = z
  .object({
    status: z.enum(['live', 'closed']).describe('live starts a draft or reopens a closed event'),
    acceptIncompleteCards: z
      .boolean()
      .optional()
      .describe('Required to close with incomplete cards'),
  })
  .meta({ id: 'EventStatusRequest' });
export type EventStatusRequest = z.infer<typeof eventStatusRequestSchema>;
