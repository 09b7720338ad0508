import { HttpStatus } from '@nestjs/common';

export const STATISTICS_ERROR_STATUSES = {
  /** params: `limitDays` */
  invalid_date_range: HttpStatus.BAD_REQUEST,
};
