import {
  BYTES_PER_MEGABYTE,
  GENDERS,
  localTimeField,
  MAX_PARTICIPANTS_PER_EVENT,
  MAX_PLAYERS_PER_FLIGHT,
} from '@fairpace/domain';
import * as z from 'zod';

import { localDateSchema } from '../http/schemas.ts';

/** Allows for title rows, a header on every printed page, and a week's bookings. */
export const MAX_TABLE_ROWS = 3 * MAX_PARTICIPANTS_PER_EVENT;
export const MAX_TABLE_COLUMNS = 100;
/** The client sends the rows back, so they must fit in a JSON body. */
export const MAX_TABLE_BYTES = 1.5 * BYTES_PER_MEGABYTE;
/** Above every field's limit, so that a truncated cell is still refused. */
export const MAX_CELL_LENGTH = 500;

const tableRowSchema = z
  .object({
    rowNumber: z.int().min(1).describe('As a spreadsheet shows it'),
    cells: z.array(z.string().max(MAX_CELL_LENGTH)).max(MAX_TABLE_COLUMNS),
  })
  .meta({ id: 'SheetRow' });
export type TableRow = z.infer<typeof tableRowSchema>;

const columnIndexSchema = z.int().min(0).lt(MAX_TABLE_COLUMNS).nullish();

const playerColumnsSchema = z
  .object({
    name: columnIndexSchema,
    firstName: columnIndexSchema,
    lastName: columnIndexSchema,
    email: columnIndexSchema,
    handicap: columnIndexSchema,
    courseHandicap: columnIndexSchema,
    teeSet: columnIndexSchema,
    gender: columnIndexSchema,
  })
  .meta({ id: 'SheetPlayerColumns' });
export type PlayerColumns = z.infer<typeof playerColumnsSchema>;
export const PLAYER_COLUMN_NAMES = playerColumnsSchema.keyof().options;

const columnsSchema = playerColumnsSchema
  .extend({
    team: columnIndexSchema,
    division: columnIndexSchema,
    teeTime: columnIndexSchema,
    startHole: columnIndexSchema,
    date: columnIndexSchema,
    round: columnIndexSchema,
    group: columnIndexSchema,
    reference: columnIndexSchema,
    status: columnIndexSchema,
    cancelled: columnIndexSchema,
    playerCount: columnIndexSchema,
    holeCount: columnIndexSchema,
    cart: columnIndexSchema,
    course: columnIndexSchema,
  })
  .meta({ id: 'SheetColumns' });
export type Columns = z.infer<typeof columnsSchema>;
export type ColumnName = keyof Columns;

export const mappingSchema = z
  .object({
    headerRowNumber: z.int().min(0).describe('Players follow this row. 0 means no header'),
    columns: columnsSchema,
    otherPlayers: z
      .array(playerColumnsSchema)
      .max(2 * MAX_PLAYERS_PER_FLIGHT)
      .optional()
      .describe('The columns of the second and later players, in a file with one row per flight'),
  })
  .meta({ id: 'SheetMapping' });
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

export const sheetFileSchema = z
  .object({
    rows: z.array(tableRowSchema).describe('The rows that are not empty'),
    mapping: mappingSchema,
    sheetName: z.string().nullable(),
    sheetNames: z.array(z.string()),
    encoding: z.string().nullable().describe('Null for a workbook'),
  })
  .meta({ id: 'SheetFile' });
export type SheetFile = z.infer<typeof sheetFileSchema>;

const answersSchema = z
  .object({
    date: localDateSchema.optional(),
    round: z.string().max(MAX_CELL_LENGTH).optional(),
    startTime: localTimeField.optional(),
    handicapKind: z.enum(['index', 'course']).optional(),
  })
  .meta({ id: 'SheetAnswers' });
export type Answers = z.infer<typeof answersSchema>;

const questionSchema = z
  .object({
    name: answersSchema.keyof(),
    text: z.string().describe("In the user's words"),
    options: z
      .array(z.object({ value: z.string(), label: z.string() }))
      .describe('Empty for startTime'),
    isAnswered: z.boolean(),
  })
  .meta({ id: 'SheetQuestion' });
export type Question = z.infer<typeof questionSchema>;

export const sheetRequestSchema = z.object({
  rows: z.array(tableRowSchema).max(MAX_TABLE_ROWS),
  mapping: mappingSchema,
  skippedRowNumbers: z.array(z.int()).max(MAX_TABLE_ROWS),
  answers: answersSchema.optional().describe("To the preview's questions"),
});
export type SheetRequest = z.infer<typeof sheetRequestSchema>;

const rowProblemSchema = z
  .object({
    column: columnsSchema.keyof().nullable(),
    message: z.string().describe("In the user's words"),
  })
  .meta({ id: 'SheetRowProblem' });
export type RowProblem = z.infer<typeof rowProblemSchema>;

export const sheetPlayerSchema = z.object({
  rowNumber: z.int(),
  name: z.string(),
  email: z.string().nullable(),
  handicap: z.number().nullable().describe('The index. A plus handicap is negative'),
  courseHandicap: z.number().nullable().describe('Only for a player without an index'),
  teeSetId: z.string().nullable(),
  gender: z.enum(GENDERS).nullable(),
  team: z.string().nullable(),
  division: z.string().nullable(),
  start: z
    .object({
      localTime: z.string().nullable().describe('Null until startTime is answered'),
      startHole: z.int(),
      shotgunLabel: z.string().nullable(),
    })
    .nullable(),
  problems: z.array(rowProblemSchema),
});

/** One player of a file. `booking` holds what the row says about the player's group. */
export interface SheetPlayer extends z.infer<typeof sheetPlayerSchema> {
  booking: {
    groupName: string | null;
    reference: string | null;
    courseName: string | null;
    playerCount: number | null;
    holeCount: 9 | 18 | null;
    isRiding: boolean | null;
  };
}

/** The part of a preview that start lists and tee sheets share. */
export const sheetReportSchema = z.object({
  problems: z.array(z.string()).describe("Problems of the whole file, in the user's words"),
  questions: z.array(questionSchema).describe('Each must be answered before the import'),
  ignoredRowNumbers: z.array(z.int()).describe('Rows that are skipped or have no player'),
  cancelledRowCount: z.int(),
  otherDateRowCount: z.int(),
  canImport: z.boolean(),
});
export type SheetReport = z.infer<typeof sheetReportSchema>;
