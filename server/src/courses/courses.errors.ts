import { HttpStatus } from '@nestjs/common';

export const COURSES_ERROR_STATUSES = {
  /** Parsing an uploaded file exceeded a time, memory or nesting limit. */
  file_too_complex: HttpStatus.UNPROCESSABLE_ENTITY,
};
