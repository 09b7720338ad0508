import { EVENT_STATUSES, eventSettingsFields } from '@fairpace/domain';
import * as z from 'zod';

import { holeCountSchema } from '../courses/courses.schemas.ts';
import { idSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';

export const eventSettingsSchema = z
  .object({ ...eventSettingsFields, date: localDateSchema })
  .meta({ id: 'EventSettings' });
export type EventSettings = z.infer<typeof eventSettingsSchema>;

export const createEventRequestSchema = eventSettingsSchema
  .extend({ id: idSchema.describe('Chosen by the client'), courseId: idSchema })
  .meta({ id: 'CreateEventRequest' });
export type CreateEventRequest = z.infer<typeof createEventRequestSchema>;

/** What golfers and the clubhouse screen may know of an event. */
export const eventHeaderSchema = eventSettingsSchema
  .pick({ name: true, date: true, format: true, rankingBasis: true })
  .extend({
    id: idSchema,
    status: z.enum(EVENT_STATUSES).meta({ id: 'EventStatus' }),
    courseId: idSchema,
    courseName: z.string(),
    holeCount: holeCountSchema,
  })
  .meta({ id: 'EventHeader' });

export const eventDetailSchema = eventHeaderSchema
  .extend({
    ...eventSettingsSchema.shape,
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
