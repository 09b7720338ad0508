import { HttpStatus } from '@nestjs/common';

export const BOOKINGS_ERROR_STATUSES = {
  /** The code is an event's, and an event's results need an account. */
  account_required: HttpStatus.CONFLICT,
  /** No booking near now has the start, or somebody has joined it. */
  tee_time_unavailable: HttpStatus.CONFLICT,
  /** params: `limit` */
  guest_limit_reached: HttpStatus.CONFLICT,
};
