import { MAX_HOLE_COUNT } from '@fairpace/domain';
import { uniqBy } from 'es-toolkit';
import * as z from 'zod';

import { latLngSchema, localDateSchema } from '../../http/schemas.ts';
import { holeNumberSchema } from '../holes.schemas.ts';

export const flagsQuerySchema = z.object({
  date: localDateSchema.optional().describe("Defaults to the course's current date"),
});
export type FlagsQuery = z.infer<typeof flagsQuerySchema>;

export const dailyFlagsSchema = z
  .object({
    date: localDateSchema,
    flags: z.array(
      z.object({ holeNumber: holeNumberSchema, point: latLngSchema }).meta({ id: 'FlagPosition' }),
    ),
  })
  .meta({ id: 'DailyFlags' });
export type DailyFlags = z.infer<typeof dailyFlagsSchema>;

export const datedFlagSchema = z
  .object({ date: localDateSchema, holeNumber: holeNumberSchema, point: latLngSchema })
  .meta({ id: 'DatedFlag' });
export type DatedFlag = z.infer<typeof datedFlagSchema>;

export const flagsRequestSchema = z
  .object({
    flags: z
      .array(z.object({ holeNumber: holeNumberSchema, point: latLngSchema.nullable() }))
      .max(MAX_HOLE_COUNT)
      .refine(
        (flags) => uniqBy(flags, (flag) => flag.holeNumber).length === flags.length,
        'Expected each holeNumber at most once',
      )
      .describe('A null point removes the flag. Holes that are not listed keep theirs'),
  })
  .meta({ id: 'FlagsRequest' });
export type FlagsRequest = z.infer<typeof flagsRequestSchema>;
