import { HttpStatus } from '@nestjs/common';

export const CLUBS_ERROR_STATUSES = {
  already_staff: HttpStatus.CONFLICT,
  invalid_invitation: HttpStatus.BAD_REQUEST,
  /** params: `clubId`, `clubName` */
  last_admin: HttpStatus.CONFLICT,
};
