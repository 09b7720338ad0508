import {
  courseRatingField,
  GENDERS,
  holeLengthField,
  MAX_HOLE_COUNT,
  parField,
  slopeField,
  strokeIndexField,
  TEE_COLOURS,
  teeSetNameField,
} from '@fairpace/domain';
import * as z from 'zod';

import { teeSetIdSchema } from './holes.schemas.ts';

export const genderSchema = z.enum(GENDERS).meta({ id: 'Gender' });

function createHoleValuesSchema(
  field: z.ZodNumber,
): z.ZodOptional<z.ZodArray<z.ZodNullable<z.ZodNumber>>> {
  return z.array(field.nullable()).max(MAX_HOLE_COUNT).optional().describe('By hole number - 1');
}

const ratingSchema = z
  .object({ courseRating: courseRatingField.nullable(), slope: slopeField.nullable() })
  .meta({ id: 'Rating' });

const teeCardSchema = ratingSchema
  .extend({
    nineRatings: z.array(ratingSchema).max(2).optional(),
    pars: createHoleValuesSchema(parField),
    strokeIndexes: createHoleValuesSchema(strokeIndexField),
  })
  .meta({ id: 'TeeCard' });

export const teeSetSchema = teeCardSchema
  .extend({
    id: teeSetIdSchema,
    name: teeSetNameField,
    colour: z.enum(TEE_COLOURS),
    lengthsMeters: createHoleValuesSchema(holeLengthField),
    womensCard: teeCardSchema.nullish(),
  })
  .meta({ id: 'TeeSet' });
