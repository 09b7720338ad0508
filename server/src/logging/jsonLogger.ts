import { ConsoleLogger, type LogLevel } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's message lists the query's parameters, which can be tokens, addresses or positions. */
export function redactQueryParameters(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`Query failed: ${error.cause?.message}. SQL: ${error.query}`);
}

export class JsonLogger extends ConsoleLogger {
  constructor(minimumLevel: LogLevel) {
    super({ json: true, logLevels: [minimumLevel] });
  }

  override error(message: unknown, ...details: unknown[]): void {
    super.error(redactQueryParameters(message), ...details);
  }
}
