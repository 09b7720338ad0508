import {
  type CourseDraft,
  courseRatingField,
  halfwayBreakMinutesField,
  holeLengthField,
  nameField,
  nineNameField,
  parField,
  parTimeFactorField,
  parTimeField,
  phoneField,
  slopeField,
  strokeIndexField,
  teeIntervalField,
  teeSetNameField,
  townField,
} from '@fairpace/domain';
import * as z from 'zod';

const ratingSchema = z.object({
  courseRating: courseRatingField.nullable(),
  slope: slopeField.nullable(),
});

const cardSchema = ratingSchema.extend({
  nineRatings: z.array(ratingSchema).optional(),
  pars: z.array(parField.nullable()).optional(),
  strokeIndexes: z.array(strokeIndexField.nullable()).optional(),
});

const typedFieldsSchema = z.object({
  name: nameField,
  town: townField,
  proShopPhone: phoneField.nullable(),
  teeIntervalMin: teeIntervalField,
  halfwayBreak: z.object({ maxMinutes: halfwayBreakMinutesField }).nullable(),
  parTimeFactors: z.record(z.string(), z.record(z.string(), parTimeFactorField)).nullish(),
  nines: z.array(z.object({ name: nineNameField })).optional(),
  teeSets: z.array(
    cardSchema.extend({
      name: teeSetNameField,
      lengthsMeters: z.array(holeLengthField.nullable()).optional(),
      womensCard: cardSchema.nullish(),
    }),
  ),
  holes: z.array(
    z.object({
      par: parField.nullable(),
      strokeIndex: strokeIndexField.nullable(),
      parTimeMin: parTimeField.nullable(),
    }),
  ),
});

/** Checks the values that the user types. Pickers and the map cannot produce invalid ones. */
export const courseFormSchema = z.custom<CourseDraft>().superRefine((course, context) => {
  for (const { path, message } of typedFieldsSchema.safeParse(course).error?.issues ?? [])
    context.addIssue({ code: 'custom', path, message });
});
