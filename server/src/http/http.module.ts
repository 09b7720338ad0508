import { Module, StandardSchemaValidationPipe } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';

import { ApiError } from '../errors/apiError.ts';
import { ApiErrorFilter } from './apiError.filter.ts';

const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: ([issue]) => {
    const path = (issue?.path ?? [])
      .map((segment) => String(typeof segment === 'object' ? segment.key : segment))
      .join('.');
    const reason = issue?.message ?? 'Invalid input';
    return new ApiError('invalid_input', `Invalid ${path || 'request'}: ${reason}`, {
      path,
      reason,
    });
  },
});

/** Validates every request with the route's zod schemas, and formats every error. */
@Module({
  providers: [
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
  ],
})
export class HttpModule {}
