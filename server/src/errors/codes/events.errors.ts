import { HttpStatus } from '@nestjs/common';

export const EVENTS_ERROR_STATUSES = {
  /** The organiser must reopen the event to change it. */
  event_read_only: HttpStatus.CONFLICT,
  /** params: `status` */
  event_not_live: HttpStatus.CONFLICT,
  /** A flight has started or a score exists. */
  event_started: HttpStatus.CONFLICT,
  /** params: `limit` */
  event_full: HttpStatus.CONFLICT,
  /** params: `cardCount` */
  incomplete_cards: HttpStatus.CONFLICT,
  /** params: `limit` */
  shotgun_full: HttpStatus.CONFLICT,
  draw_past_midnight: HttpStatus.CONFLICT,
  /** params: `name` */
  participant_has_scores: HttpStatus.CONFLICT,
  /** params: `name` */
  participant_email_taken: HttpStatus.CONFLICT,
  participant_claimed: HttpStatus.CONFLICT,
  participant_without_flight: HttpStatus.CONFLICT,
  participant_in_other_flight: HttpStatus.CONFLICT,
  /** Withdrawn, disqualified or a no-show. params: `name` */
  participant_inactive: HttpStatus.CONFLICT,
  /** params: `name` */
  name_on_start_list: HttpStatus.CONFLICT,
  /** params: `name`, `limit` */
  team_too_large: HttpStatus.CONFLICT,
  both_cards_scored: HttpStatus.CONFLICT,
  both_names_claimed: HttpStatus.CONFLICT,
  unknown_event_code: HttpStatus.NOT_FOUND,
  /** params: `name`, of the participant whom the user joined as */
  already_in_event: HttpStatus.CONFLICT,
  not_on_start_list: HttpStatus.CONFLICT,
  /** params: `reason` (`legacy_excel`, `damaged`, `binary`, `side_by_side` or `quotes`, with `rowNumber`) */
  start_list_unreadable: HttpStatus.UNPROCESSABLE_ENTITY,
  start_list_empty: HttpStatus.UNPROCESSABLE_ENTITY,
  /** params: `limit`, `unit` (`rows`, `columns` or `bytes`) */
  start_list_too_large: HttpStatus.UNPROCESSABLE_ENTITY,
  /** The preview names each problem. */
  start_list_has_problems: HttpStatus.UNPROCESSABLE_ENTITY,
};
