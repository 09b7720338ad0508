import { MAX_JSON_BODY_BYTES } from '@fairpace/domain';
import {
  type ArgumentsHost,
  Catch,
  type ExceptionFilter,
  HttpException,
  Logger,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import pg from 'pg';
import type * as z from 'zod';

import { isConnectionFailure } from '../database/connectionFailure.ts';
import { ApiError } from '../errors/apiError.ts';
import { ERROR_STATUSES, type errorResponseSchema } from '../errors/errorCodes.ts';
import { redactQueryParameters } from '../logging/jsonLogger.ts';

/** The SQLSTATE codes with which `text` and `jsonb` columns reject the NUL character. */
const NUL_CHARACTER_SQL_STATES = ['22021', '22P05'];

function getHttpStatus(error: Error): number {
  if (error instanceof HttpException) return error.getStatus();
  return 'statusCode' in error ? Number(error.statusCode) : 500;
}

/** Converts the client errors that Nest, Fastify and PostgreSQL raise. */
function convertClientError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (!(error instanceof Error)) return undefined;

  const { cause } = error;
  if (cause instanceof pg.DatabaseError && NUL_CHARACTER_SQL_STATES.includes(cause.code ?? '')) {
    return new ApiError('invalid_input', 'Text must not contain the NUL character (U+0000)');
  }
  const status = getHttpStatus(error);
  if (status === 404) return new ApiError('not_found', error.message);
  if (status === 413) {
    const limitBytes = MAX_JSON_BODY_BYTES;
    return new ApiError(
      'payload_too_large',
      `Request body exceeds the limit of ${limitBytes} bytes`,
      { limitBytes },
    );
  }
  return status < 500 ? new ApiError('invalid_input', error.message) : undefined;
}

/** Fastify destroys a response's stream, such as a compressor, when the client disconnects. */
function isClientDisconnect(error: unknown, reply: FastifyReply): boolean {
  return (
    reply.raw.destroyed &&
    error instanceof Error &&
    'code' in error &&
    error.code === 'ERR_STREAM_PREMATURE_CLOSE'
  );
}

@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ApiErrorFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    if (isClientDisconnect(error, reply)) return;

    const requestId = reply.request.id;
    const { code, message, params } =
      convertClientError(error) ?? this.reportServerError(error, requestId);
    reply
      .status(ERROR_STATUSES[code])
      .type('application/json')
      .header('x-request-id', requestId)
      .send({ code, message, params } satisfies z.infer<typeof errorResponseSchema>);
  }

  private reportServerError(error: unknown, requestId: string): ApiError {
    const redactedError = redactQueryParameters(error);
    this.logger.error({
      requestId,
      error: redactedError instanceof Error ? redactedError.stack : redactedError,
    });
    if (isConnectionFailure(error))
      return new ApiError('database_unavailable', 'The database at DATABASE_URL does not respond');
    return new ApiError('internal_error', `Request ${requestId} failed; see the server log`, {
      requestId,
    });
  }
}
