import { ConsoleLogger, type LogLevel } from '@nestjs/common';
import { DrizzleQueryError } from 'drizzle-orm';

/** These log one line for each module and route on every start. */
const STARTUP_CONTEXTS: unknown[] = ['InstanceLoader', 'RoutesResolver', 'RouterExplorer'];

/** Drizzle's message lists the query's parameters, which can be tokens, addresses or positions. */
export function redactQueryParameters(error: unknown): unknown {
  if (!(error instanceof DrizzleQueryError)) return error;
  return new Error(`Query failed: ${error.cause?.message}. SQL: ${error.query}`);
}

export class JsonLogger extends ConsoleLogger {
  constructor(minimumLevel: LogLevel) {
    super({ json: true, logLevels: [minimumLevel] });
  }

  override log(message: unknown, ...details: unknown[]): void {
    if (STARTUP_CONTEXTS.includes(details.at(-1))) super.debug(message, ...details);
    else super.log(message, ...details);
  }

  override error(message: unknown, ...details: unknown[]): void {
    super.error(redactQueryParameters(message), ...details);
  }
}
