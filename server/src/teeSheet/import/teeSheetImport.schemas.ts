import { bookingFields } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema, localDateSchema, timestampSchema } from '../../http/schemas.ts';
import {
  sheetPlayerSchema,
  sheetFileSchema,
  sheetReportSchema,
  sheetRequestSchema,
} from '../../sheets/sheets.schemas.ts';

/** Text of this length is parsed on the main thread. */
export const MAX_PASTED_LENGTH = 100_000;

export const CHANGED_FIELDS = ['teeTime', 'start', 'holeCount', 'usesCarts', 'players'] as const;

export const pastedRowsSchema = z
  .object({ text: z.string().max(MAX_PASTED_LENGTH) })
  .meta({ id: 'PastedRows' });
export type PastedRows = z.infer<typeof pastedRowsSchema>;

export const teeSheetFileSchema = sheetFileSchema
  .extend({
    isMappingRemembered: z.boolean().describe("`mapping` is the club's last one for this header"),
    answers: sheetRequestSchema.shape.answers,
  })
  .meta({ id: 'TeeSheetFile' });
export type TeeSheetFile = z.infer<typeof teeSheetFileSchema>;

export const importRequestSchema = sheetRequestSchema
  .extend({
    date: localDateSchema.describe('`answers.date` replaces it'),
    cancelsMissingGroups: z.boolean().describe('Cancels imported groups that the rows lack'),
  })
  .meta({ id: 'TeeSheetImportRequest' });
export type ImportRequest = z.infer<typeof importRequestSchema>;

const valuesSchema = z
  .object({
    courseId: idSchema,
    teeTime: timestampSchema,
    utcOffsetMinutes: z.number(),
    startHole: z.int(),
    shotgunLabel: z.string().nullable(),
    holeCount: bookingFields.holeCount,
    usesCarts: z.boolean(),
    playerNames: z.array(z.string()),
  })
  .meta({ id: 'BookingSummary' });
export type BookingSummary = z.infer<typeof valuesSchema>;

const changeSchema = z
  .object({
    type: z
      .enum(['added', 'moved', 'updated', 'restored', 'cancelled', 'kept', 'unchanged'])
      .describe('`kept` differs from the file, but stays as it is for `keptReason`'),
    keptReason: z.enum(['started', 'checked_in', 'event', 'merged', 'not_listed']).optional(),
    changedFields: z.array(z.enum(CHANGED_FIELDS)),
    before: valuesSchema.nullable(),
    after: valuesSchema,
  })
  .meta({ id: 'BookingChange' });
export type BookingChange = z.infer<typeof changeSchema>;

export const importPreviewSchema = sheetReportSchema
  .extend({
    date: localDateSchema,
    entries: z
      .array(sheetPlayerSchema.pick({ rowNumber: true, name: true, problems: true }))
      .describe('One per player'),
    changes: z.array(changeSchema).describe('One per group, by tee time'),
  })
  .meta({ id: 'TeeSheetPreview' });
export type ImportPreview = z.infer<typeof importPreviewSchema>;
