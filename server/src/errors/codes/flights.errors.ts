import { HttpStatus } from '@nestjs/common';

export const FLIGHTS_ERROR_STATUSES = {
  unknown_flight_code: HttpStatus.NOT_FOUND,
  /** params: `flightId` */
  already_in_flight: HttpStatus.CONFLICT,
  /** params: `limit` */
  flight_full: HttpStatus.CONFLICT,
  flight_started: HttpStatus.CONFLICT,
  flight_ended: HttpStatus.CONFLICT,
  /** The flight's event is a draft. */
  flight_not_live: HttpStatus.CONFLICT,
  /** The flight's players are managed through its event. */
  flight_belongs_to_event: HttpStatus.CONFLICT,
  /** A user who left the flight with scores cannot take over a guest. */
  own_card_scored: HttpStatus.CONFLICT,
  guest_unavailable: HttpStatus.CONFLICT,
  /** params: `limit` */
  flight_limit_reached: HttpStatus.CONFLICT,
  /** params: `limitHours` */
  tee_off_too_early: HttpStatus.CONFLICT,
  command_not_undoable: HttpStatus.CONFLICT,
  /** params: `earliest`, `latest` */
  invalid_start_time: HttpStatus.BAD_REQUEST,
  /** A fix or command. params: `limitHours` */
  input_too_old: HttpStatus.BAD_REQUEST,
  /** params: `reason` (`event`, `route`, `size`, `same_golfer` or `unavailable`) */
  flights_not_mergeable: HttpStatus.CONFLICT,
};
