import {
  type CourseDraft,
  courseRatingField,
  halfwayBreakMinutesField,
  nameField,
  parField,
  parTimeField,
  phoneField,
  slopeField,
  strokeIndexField,
  teeIntervalField,
  teeSetNameField,
  townField,
} from '@fairpace/domain';
import * as z from 'zod';

const typedFieldsSchema = z.object({
  name: nameField,
  town: townField,
  proShopPhone: phoneField.nullable(),
  teeIntervalMin: teeIntervalField,
  halfwayBreak: z.object({ maxMinutes: halfwayBreakMinutesField }).nullable(),
  teeSets: z.array(
    z.object({
      name: teeSetNameField,
      courseRating: courseRatingField.nullable(),
      slope: slopeField.nullable(),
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
