import { HttpStatus } from '@nestjs/common';

export const SUSPENSIONS_ERROR_STATUSES = {
  already_suspended: HttpStatus.CONFLICT,
};
