import path from 'node:path';

import { ApiError } from '../errors/apiError.ts';

export interface ParseTask {
  modulePath: string;
  content: Uint8Array;
  options: unknown;
}

/** An error loses its class and properties between threads, so an `ApiError` is sent as plain data. */
export type ParseOutcome<Result> =
  { result: Result } | { error: Pick<ApiError, 'code' | 'message' | 'params'> };

type ParserModule = Record<string, (content: Buffer, options: unknown) => unknown>;

/** The entry point of a worker thread. */
export default async function runParseTask(task: ParseTask): Promise<ParseOutcome<unknown>> {
  const exportName = path.basename(task.modulePath);
  // A computed import has no type.
  const parserModule = (await import(`../${task.modulePath}.js`)) as ParserModule;
  const parseContent = parserModule[exportName];
  if (!parseContent) throw new Error(`Module ${task.modulePath} does not export ${exportName}`);

  try {
    return { result: await parseContent(Buffer.from(task.content), task.options) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message, params: error.params } };
  }
}
