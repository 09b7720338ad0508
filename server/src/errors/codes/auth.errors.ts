import { HttpStatus } from '@nestjs/common';

export const AUTH_ERROR_STATUSES = {
  email_taken: HttpStatus.CONFLICT,
  invalid_credentials: HttpStatus.UNAUTHORIZED,
  incorrect_password: HttpStatus.BAD_REQUEST,
  password_reset_expired: HttpStatus.BAD_REQUEST,
  invalid_link: HttpStatus.BAD_REQUEST,
  invalid_login_code: HttpStatus.BAD_REQUEST,
  /** The address has no account. The link stays valid: repeat the request with `profile`. */
  profile_required: HttpStatus.UNPROCESSABLE_ENTITY,
};
