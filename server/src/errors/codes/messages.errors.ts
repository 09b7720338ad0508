import { HttpStatus } from '@nestjs/common';

export const MESSAGES_ERROR_STATUSES = {
  /** The client-chosen id already identifies another record. */
  duplicate_id: HttpStatus.CONFLICT,
  /** params: `limit` */
  too_many_replies: HttpStatus.CONFLICT,
  /** params: `minutes`, `authorName` */
  delay_in_force: HttpStatus.CONFLICT,
  /** params: `holeNumber`, `holeLabel` */
  hole_not_skippable: HttpStatus.CONFLICT,
  /** The call reached the server more than an hour after `calledAt`. */
  help_call_expired: HttpStatus.CONFLICT,
};
