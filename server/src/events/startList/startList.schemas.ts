import { BYTES_PER_MEGABYTE, MAX_PARTICIPANTS_PER_EVENT } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema } from '../../http/schemas.ts';

/** Allows for title rows and a header on every printed page. */
export const MAX_TABLE_ROWS = MAX_PARTICIPANTS_PER_EVENT + 100;
export const MAX_TABLE_COLUMNS = 100;
/** The client sends the rows back, so they must fit in a JSON body. */
export const MAX_TABLE_BYTES = 1.5 * BYTES_PER_MEGABYTE;
/** Above every field's limit, so that a truncated cell is still refused. */
export const MAX_CELL_LENGTH = 300;

const tableRowSchema = z
  .object({
    rowNumber: z.int().min(1).describe('As a spreadsheet shows it'),
    cells: z.array(z.string().max(MAX_CELL_LENGTH)).max(MAX_TABLE_COLUMNS),
  })
  .meta({ id: 'StartListTableRow' });
export type TableRow = z.infer<typeof tableRowSchema>;

const columnIndexSchema = z.int().min(0).lt(MAX_TABLE_COLUMNS).nullable();

const columnsSchema = z
  .object({
    name: columnIndexSchema,
    firstName: columnIndexSchema,
    lastName: columnIndexSchema,
    email: columnIndexSchema,
    handicap: columnIndexSchema,
    teeSet: columnIndexSchema,
    teeTime: columnIndexSchema,
    startHole: columnIndexSchema,
  })
  .meta({ id: 'StartListColumns' });
export type Columns = z.infer<typeof columnsSchema>;
export type ColumnName = keyof Columns;

const mappingSchema = z
  .object({
    headerRowNumber: z.int().min(0).describe('Players follow this row. 0 means no header'),
    columns: columnsSchema,
  })
  .meta({ id: 'StartListMapping' });
export type Mapping = z.infer<typeof mappingSchema>;

export const fileOptionsSchema = z.object({
  sheetName: z.string().optional().describe('Default: the sheet with the most known column names'),
  encoding: z
    .enum([
      'utf-8',
      'windows-1250',
      'windows-1251',
      'windows-1252',
      'macintosh',
      'shift_jis',
      'gb18030',
      'euc-kr',
    ])
    .optional()
    .describe('Default: detected'),
});
export type FileOptions = z.infer<typeof fileOptionsSchema>;

export const startListFileSchema = z
  .object({
    rows: z.array(tableRowSchema).describe('The rows that are not empty'),
    mapping: mappingSchema,
    sheetName: z.string().nullable(),
    sheetNames: z.array(z.string()),
    encoding: z.string().nullable().describe('Null for a workbook'),
  })
  .meta({ id: 'StartListFile' });
export type StartListFile = z.infer<typeof startListFileSchema>;

export const startListRequestSchema = z
  .object({
    rows: z.array(tableRowSchema).max(MAX_TABLE_ROWS),
    mapping: mappingSchema,
    skippedRowNumbers: z.array(z.int()).max(MAX_TABLE_ROWS),
    removedParticipantIds: z
      .array(idSchema)
      .max(MAX_PARTICIPANTS_PER_EVENT)
      .describe("Chosen from the preview's missingParticipants"),
  })
  .meta({ id: 'StartListRequest' });
export type StartListRequest = z.infer<typeof startListRequestSchema>;

const rowProblemSchema = z
  .object({
    column: columnsSchema.keyof().nullable(),
    message: z.string().describe("In the organiser's words"),
  })
  .meta({ id: 'StartListRowProblem' });
export type RowProblem = z.infer<typeof rowProblemSchema>;

const entrySchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  email: z.string().nullable(),
  handicap: z.number().nullable(),
  teeSetId: z.string().nullable(),
  start: z
    .object({ localTime: z.string(), startHole: z.int(), shotgunLabel: z.string().nullable() })
    .nullable(),
  problems: z.array(rowProblemSchema),
});
export type StartListEntry = z.infer<typeof entrySchema>;

export const startListPreviewSchema = z
  .object({
    entries: z.array(
      entrySchema
        .extend({ change: z.enum(['added', 'updated', 'unchanged']) })
        .meta({ id: 'StartListEntry' }),
    ),
    problems: z.array(z.string()).describe("Problems of the whole file, in the organiser's words"),
    ignoredRowNumbers: z
      .array(z.int())
      .describe('Rows below the header that are skipped, repeat it or have no mapped value'),
    flightCount: z.int(),
    missingParticipants: z
      .array(z.object({ id: idSchema, name: z.string(), hasScores: z.boolean() }))
      .describe('In the event but not in the file. One who has scores cannot be removed'),
    canImport: z.boolean(),
  })
  .meta({ id: 'StartListPreview' });
export type StartListPreview = z.infer<typeof startListPreviewSchema>;
