import {
  courseRatingField,
  halfwayBreakMinutesField,
  MAX_NAME_LENGTH,
  MAX_TEE_SETS,
  nameField,
  phoneField,
  slopeField,
  TEE_COLOURS,
  teeIntervalField,
  teeSetNameField,
  townField,
} from '@fairpace/domain';
import { IANAZone } from 'luxon';
import * as z from 'zod';

import { idSchema, latLngSchema, localDateSchema, timestampSchema } from '../http/schemas.ts';
import { holeNumberSchema, holeSchema, teeSetIdSchema } from './holes.schemas.ts';

const MAX_ATTRIBUTION_LENGTH = 200;

export const holeCountSchema = z.literal([9, 18]);

export const teeSetSchema = z
  .object({
    id: teeSetIdSchema,
    name: teeSetNameField,
    colour: z.enum(TEE_COLOURS),
    courseRating: courseRatingField.nullable(),
    slope: slopeField.nullable(),
  })
  .meta({ id: 'TeeSet' });

export const courseSettingsSchema = z.object({
  name: nameField,
  town: townField,
  centre: latLngSchema.nullable(),
  timeZone: z
    .string()
    .refine((name) => IANAZone.isValidZone(name), 'Choose a time zone, like Europe/London'),
  holeCount: holeCountSchema,
  teeIntervalMin: teeIntervalField,
  teeSets: z.array(teeSetSchema).min(1).max(MAX_TEE_SETS),
  halfwayBreak: z
    .object({ afterHole: holeNumberSchema, maxMinutes: halfwayBreakMinutesField })
    .meta({ id: 'HalfwayBreak' })
    .nullable(),
  proShopPhone: phoneField.nullable(),
  attribution: z.string().max(MAX_ATTRIBUTION_LENGTH).nullable(),
});

export const storedCourseSchema = courseSettingsSchema.extend({
  id: idSchema,
  clubId: idSchema,
  revision: z.int(),
  isPublished: z.boolean(),
  // Validating a zone name is slow, and a stored name is valid.
  timeZone: z.string(),
});

export const courseSchema = storedCourseSchema
  .extend({ centre: latLngSchema, holes: z.array(holeSchema) })
  .meta({ id: 'Course' });
export type PublishedCourse = z.infer<typeof courseSchema>;

export const courseSummarySchema = storedCourseSchema
  .extend({
    clubName: z.string(),
    par: z.int().describe('The sum of the pars that are set'),
    today: localDateSchema,
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'CourseSummary' });
export type CourseSummary = z.infer<typeof courseSummarySchema>;

export const courseSearchQuerySchema = z.object({
  search: z
    .string()
    .max(2 * MAX_NAME_LENGTH)
    .optional(),
});
export type CourseSearchQuery = z.infer<typeof courseSearchQuerySchema>;

export const courseSearchResultSchema = courseSummarySchema
  .extend({
    centre: latLngSchema,
    lastPlayedAt: timestampSchema.nullable().describe("The caller's latest tee time"),
    lastTeeSetId: z.string().nullable().describe("The caller's tee set in that round"),
  })
  .meta({ id: 'CourseSearchResult' });
export type CourseSearchResult = z.infer<typeof courseSearchResultSchema>;
