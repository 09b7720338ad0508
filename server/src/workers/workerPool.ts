import path from 'node:path';

import { MS_PER_MINUTE, MS_PER_SECOND } from '@fairpace/domain';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';

import { ApiError } from '../errors/apiError.ts';
import type { ParseOptions, ParseResult, ParseTaskName } from '../parseTasks.ts';
import type { ParseOutcome, ParseTask } from './runParseTask.ts';

const MAX_THREADS = 2;
const MAX_HEAP_MEGABYTES = 512;
/** With the default of 48, collecting garbage takes a third of a large file's time. */
const YOUNG_GENERATION_MEGABYTES = 192;
const TASK_TIMEOUT_MS = 30 * MS_PER_SECOND;
/** An idle thread holds over 50 MB, and most processes parse no file for days. */
const IDLE_TIMEOUT_MS = 5 * MS_PER_MINUTE;

/** Threads run the compiled output, also when the main thread runs the source. */
const WORKER_PATH = path.join(import.meta.dirname, '../../dist/workers/runParseTask.js');

function convertLimitError(error: NodeJS.ErrnoException): Error {
  if (error.name === 'AbortError')
    return new ApiError(
      'file_too_complex',
      `Parsing file exceeded the limit of ${TASK_TIMEOUT_MS} ms`,
    );
  if (error.code === 'ERR_WORKER_OUT_OF_MEMORY')
    return new ApiError(
      'file_too_complex',
      `Parsing file exceeded the memory limit of ${MAX_HEAP_MEGABYTES} MB`,
    );
  return error;
}

/** Parses uploaded files off the main thread, so that a large file stalls no other request. */
@Injectable()
export class WorkerPool implements OnApplicationShutdown {
  protected readonly workerPath = WORKER_PATH;
  private readonly pool = new Piscina<ParseTask, ParseOutcome<unknown>>({
    // An inherited module loader would load a second ApiError class, and slow the start.
    execArgv: [],
    minThreads: 0,
    maxThreads: MAX_THREADS,
    idleTimeout: IDLE_TIMEOUT_MS,
    // An idle thread that blocks in Atomics.wait never collects the garbage of its last file.
    atomics: 'disabled',
    resourceLimits: {
      maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES,
      maxYoungGenerationSizeMb: YOUNG_GENERATION_MEGABYTES,
    },
  });

  /** Runs one of `PARSE_TASKS`, and rethrows its `ApiError`. */
  async parseFile<Name extends ParseTaskName>(
    name: Name,
    content: Buffer,
    options: ParseOptions<Name>,
  ): Promise<ParseResult<Name>> {
    const outcome = await this.pool
      .run(
        { name, content, options },
        { filename: this.workerPath, signal: AbortSignal.timeout(TASK_TIMEOUT_MS) },
      )
      .catch((error: Error) => Promise.reject(convertLimitError(error)));
    // Types do not cross threads, so the task's result is asserted.
    if ('result' in outcome) return outcome.result as ParseResult<Name>;
    throw new ApiError(outcome.error.code, outcome.error.message, outcome.error.params);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }
}
