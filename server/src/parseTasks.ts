/** Loads each parser that a `WorkerPool` thread can run. Options and results must be plain data. */
export const PARSE_TASKS = {
  previewCourseFile: async () =>
    (await import('./courses/import/previewCourseFile.ts')).previewCourseFile,
  readSheetFile: async () => (await import('./sheets/files/readSheetFile.ts')).readSheetFile,
} satisfies Record<string, () => Promise<unknown>>;

export type ParseTaskName = keyof typeof PARSE_TASKS;
type Parser<Name extends ParseTaskName> = Awaited<ReturnType<(typeof PARSE_TASKS)[Name]>>;
export type ParseOptions<Name extends ParseTaskName> = Parameters<Parser<Name>>[1];
export type ParseResult<Name extends ParseTaskName> = Awaited<ReturnType<Parser<Name>>>;
