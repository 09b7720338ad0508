import { HttpStatus } from '@nestjs/common';

export const SPONSORS_ERROR_STATUSES = {
  /** The file is damaged, or is not PNG, JPEG, WebP or SVG. */
  logo_unreadable: HttpStatus.BAD_REQUEST,
  /** Every pixel is transparent, as in an SVG that only links to another file. */
  logo_blank: HttpStatus.BAD_REQUEST,
  logo_too_complex: HttpStatus.BAD_REQUEST,
  /** params: `limitPixels` */
  logo_too_many_pixels: HttpStatus.PAYLOAD_TOO_LARGE,
  /** The upload is unknown, or was deleted because no sponsor used it for a day. */
  logo_expired: HttpStatus.BAD_REQUEST,
  /** params: `holeNumber`, `holeLabel`, `sponsorName` */
  hole_already_sponsored: HttpStatus.CONFLICT,
  /** params: `limit` */
  too_many_sponsors: HttpStatus.CONFLICT,
};
