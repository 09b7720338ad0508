import { Module } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';

import { ApiErrorFilter } from './apiError.filter.ts';
import { ValidationPipe } from './validation.pipe.ts';

/** Validates every request with the route's zod schemas, and formats every error. */
@Module({
  providers: [
    { provide: APP_PIPE, useClass: ValidationPipe },
    { provide: APP_FILTER, useClass: ApiErrorFilter },
  ],
})
export class HttpModule {}
