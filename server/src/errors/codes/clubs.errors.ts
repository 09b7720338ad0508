import { HttpStatus } from '@nestjs/common';

export const CLUBS_ERROR_STATUSES = {
  already_staff: HttpStatus.CONFLICT,
  /** params: `name`, of the member who accepted it */
  invitation_accepted: HttpStatus.CONFLICT,
  invalid_invitation: HttpStatus.BAD_REQUEST,
  /** params: `clubId`, `clubName` */
  last_admin: HttpStatus.CONFLICT,
};
