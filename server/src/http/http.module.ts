import {
  Module,
  StandardSchemaSerializerInterceptor,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR, APP_PIPE } from '@nestjs/core';

import { ApiErrorFilter } from '../errors/apiError.filter.ts';
import { ApiError } from '../errors/apiError.ts';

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

/** Validates every request and filters every response with the route's zod schemas. */
@Module({
  providers: [
    { provide: APP_PIPE, useValue: validationPipe },
    { provide: APP_INTERCEPTOR, useClass: StandardSchemaSerializerInterceptor },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
  ],
})
export class HttpModule {}
