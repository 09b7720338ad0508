import { HttpStatus } from '@nestjs/common';

export const ROUNDS_ERROR_STATUSES = {
  /** params: `holeNumber` */
  hole_not_in_round: HttpStatus.BAD_REQUEST,
  /** The organiser corrected the entry. params: `holeNumber` */
  score_locked: HttpStatus.CONFLICT,
  /** The editing window has ended, or the event is closed. params: `editDeadline` */
  card_closed: HttpStatus.CONFLICT,
};
