import {
  halfwayBreakMinutesField,
  HOLE_CONDITION_TYPES,
  MAX_NAME_LENGTH,
  MAX_TEE_SETS,
  nameField,
  nineNameField,
  parTimeFactorField,
  phoneField,
  type PlayingHole,
  teeIntervalField,
  townField,
} from '@fairpace/domain';
import { IANAZone } from 'luxon';
import * as z from 'zod';

import {
  clockChangeSchema,
  idSchema,
  latLngSchema,
  localDateSchema,
  timestampSchema,
} from '../http/schemas.ts';
import { teeSetSchema } from './cards.schemas.ts';
import { holeNumberSchema, holeSchema } from './holes.schemas.ts';
import { courseShapesSchema } from './mapShapes.schemas.ts';

const MAX_ATTRIBUTION_LENGTH = 200;

export const holeCountSchema = z.literal([9, 18]);

export const nineSchema = z.object({ id: idSchema, name: nineNameField }).meta({ id: 'Nine' });

const nineDraftSchema = nineSchema
  .extend({
    id: idSchema.optional().describe('Default: the nine with the same greens, or a new one'),
  })
  .meta({ id: 'NineDraft' });

const groupSizeFactorsSchema = z
  .object({
    twoBall: parTimeFactorField,
    threeBall: parTimeFactorField,
    fourBall: parTimeFactorField,
  })
  .meta({ id: 'GroupSizeFactors' });

const parTimeFactorsSchema = z
  .object({ walking: groupSizeFactorsSchema, carts: groupSizeFactorsSchema })
  .meta({ id: 'ParTimeFactors' });

export const holeConditionSchema = z
  .object({
    id: idSchema,
    holeId: idSchema,
    type: z.enum(HOLE_CONDITION_TYPES),
    firstDate: localDateSchema,
    lastDate: localDateSchema,
    greenCentre: latLngSchema.nullable(),
  })
  .meta({ id: 'HoleCondition' });

export const courseSettingsSchema = z.object({
  name: nameField,
  town: townField,
  centre: latLngSchema.nullable(),
  timeZone: z
    .string()
    .refine((name) => IANAZone.isValidZone(name), 'Choose a time zone, like Europe/London'),
  holeCount: holeCountSchema,
  teeIntervalMin: teeIntervalField,
  nines: z
    .array(nineDraftSchema)
    .max(2)
    .optional()
    .describe('A nine that is played twice is listed twice'),
  teeSets: z.array(teeSetSchema).min(1).max(MAX_TEE_SETS),
  parTimeFactors: parTimeFactorsSchema.nullish(),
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
  nines: z.array(nineSchema),
  // Validating a zone name is slow, and a stored name is valid.
  timeZone: z.string(),
});

export const courseSchema = storedCourseSchema
  .extend({
    centre: latLngSchema,
    holes: z.array(holeSchema),
    scenery: courseShapesSchema.shape.scenery,
    conditions: z.array(holeConditionSchema),
  })
  .meta({ id: 'Course' });
export type CourseWithMap = z.infer<typeof courseSchema>;
export type PublishedCourse = Omit<CourseWithMap, 'scenery' | 'holes'> & { holes: PlayingHole[] };

export const courseSummarySchema = storedCourseSchema
  .extend({
    clubName: z.string(),
    isInUse: z.boolean().describe('The course has flights or events'),
    holeIds: z.array(idSchema).describe('The physical hole at each number'),
    par: z.int().describe('The sum of the pars that are set'),
    today: localDateSchema,
    utcOffsetMinutes: z.int().describe('At the time of the response'),
    clockChanges: z
      .array(clockChangeSchema)
      .optional()
      .describe(
        'In the past year and the next 60 days. Absent from what a phone stored before 2.1.0',
      ),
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
