import {
  courseRatingField,
  halfwayBreakMinutesField,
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

import { idSchema, latLngSchema } from '../http/schemas.ts';
import { holeNumberSchema, holeSchema, teeSetIdSchema } from './holes.schemas.ts';

const MAX_ATTRIBUTION_LENGTH = 200;

export const holeCountSchema = z.literal([9, 18]);

const teeSetSchema = z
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
