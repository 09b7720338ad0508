import { ApiError } from '../errors/apiError.ts';
import { PARSE_TASKS, type ParseTaskName } from '../parseTasks.ts';

export interface ParseTask {
  name: ParseTaskName;
  content: Uint8Array;
  options: unknown;
}

/** An error loses its class and properties between threads, so an `ApiError` is sent as plain data. */
export type ParseOutcome<Result> =
  { result: Result } | { error: Pick<ApiError, 'code' | 'message' | 'params'> };

/** The entry point of a worker thread. */
export default async function runParseTask(task: ParseTask): Promise<ParseOutcome<unknown>> {
  // `WorkerPool.parseFile` has checked the options against the task's type.
  const parseContent = (await PARSE_TASKS[task.name]()) as (
    content: Buffer,
    options: unknown,
  ) => unknown;
  try {
    return { result: await parseContent(Buffer.from(task.content), task.options) };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { error: { code: error.code, message: error.message, params: error.params } };
  }
}
