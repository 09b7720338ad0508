import { bookingFields, MAX_BOOKINGS_PER_REQUEST } from '@fairpace/domain';
import * as z from 'zod';

import { holeNumberSchema } from '../../courses/holes.schemas.ts';
import { idSchema, localDateSchema, timestampSchema } from '../../http/schemas.ts';
import {
  MAX_CELL_LENGTH,
  sheetPlayerSchema,
  sheetFileSchema,
  sheetReportSchema,
  sheetRequestSchema,
} from '../../sheets/sheets.schemas.ts';
import { absenceRequestSchema, bookingRequestSchema } from '../teeSheet.schemas.ts';

/** Text of this length is parsed on the main thread. */
const MAX_PASTED_LENGTH = 100_000;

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

const previousGroupSchema = z.object({
  id: idSchema,
  version: z.int().min(0).describe("The flight's version after the import"),
  absence: absenceRequestSchema.shape.absence.describe('`removed` for a group that was added'),
  booking: bookingRequestSchema
    .extend({
      shotgunLabel: z
        .string()
        .regex(/^\d\d?[AB]?$/)
        .nullable(),
      reference: z
        .string()
        .max(MAX_CELL_LENGTH)
        .refine((text) => !text.includes('\0'))
        .nullable(),
      listedTeeTime: timestampSchema.nullable(),
      listedStartHole: holeNumberSchema.nullable(),
    })
    .optional(),
});

export const importUndoSchema = z
  .object({
    date: localDateSchema,
    groups: z
      .array(previousGroupSchema)
      .max(MAX_BOOKINGS_PER_REQUEST)
      .describe('The groups that the import changed, as they were before it'),
  })
  .meta({ id: 'TeeSheetImportUndo' });
export type ImportUndo = z.infer<typeof importUndoSchema>;

export const importResultSchema = importPreviewSchema
  .extend({ undo: importUndoSchema })
  .meta({ id: 'TeeSheetImport' });
export type ImportResult = z.infer<typeof importResultSchema>;

export const importUndoResultSchema = z
  .object({
    undoneCount: z.int(),
    keptCount: z.int().describe('The groups that have changed since the import, and stay'),
  })
  .meta({ id: 'TeeSheetImportUndoResult' });
export type ImportUndoResult = z.infer<typeof importUndoResultSchema>;
