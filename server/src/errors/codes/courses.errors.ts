import { HttpStatus } from '@nestjs/common';

export const COURSES_ERROR_STATUSES = {
  /** params: `currentRevision` */
  stale_course_revision: HttpStatus.CONFLICT,
  /** params: `problemCount`, and `reason`, the first problem in the user's words */
  course_incomplete: HttpStatus.UNPROCESSABLE_ENTITY,
  /** Current flights or events depend on `field`: holeCount, nines, teeSets or timeZone. */
  course_in_play: HttpStatus.CONFLICT,
  /** The course is published, or has flights or events. */
  course_not_deletable: HttpStatus.CONFLICT,
  /** params: `holeNumber` */
  flag_off_green: HttpStatus.UNPROCESSABLE_ENTITY,
  /** params: `today` */
  flag_date_in_past: HttpStatus.UNPROCESSABLE_ENTITY,
  /** Parsing an uploaded file exceeded a time, memory or nesting limit. */
  file_too_complex: HttpStatus.UNPROCESSABLE_ENTITY,
  course_file_empty: HttpStatus.UNPROCESSABLE_ENTITY,
  /** The file is not GeoJSON, Overpass JSON or OSM XML. */
  course_file_unsupported: HttpStatus.UNPROCESSABLE_ENTITY,
  /** The file is truncated or has a syntax error. */
  course_file_malformed: HttpStatus.UNPROCESSABLE_ENTITY,
  /** No line is tagged golf=hole. */
  course_file_without_holes: HttpStatus.UNPROCESSABLE_ENTITY,
  /** The file has holes, but none can be used. params: `reason`, in the user's words */
  course_file_unusable_holes: HttpStatus.UNPROCESSABLE_ENTITY,
};
