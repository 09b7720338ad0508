import { previewCourseFile } from './courses/import/previewCourseFile.ts';
import { readSheetFile } from './sheets/files/readSheetFile.ts';

/** What a `WorkerPool` thread can run. The options and results must be plain data. */
export const PARSE_TASKS = { previewCourseFile, readSheetFile };

type ParseTasks = typeof PARSE_TASKS;
export type ParseTaskName = keyof ParseTasks;
export type ParseOptions<Name extends ParseTaskName> = Parameters<ParseTasks[Name]>[1];
export type ParseResult<Name extends ParseTaskName> = Awaited<ReturnType<ParseTasks[Name]>>;
