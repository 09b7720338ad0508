import { BYTES_PER_MEGABYTE } from '@fairpace/domain';

import type { ErrorResponse } from '../generated';
import type { ErrorMessages } from './types';

function describeUnreadableFile({ reason, rowNumber }: ErrorResponse['params']): string {
  switch (reason) {
    case 'legacy_excel':
      return 'This workbook is in the old xls format, or has a password. Save it as xlsx or CSV.';
    case 'damaged':
      return 'This workbook is damaged. Open it, save it again, and choose the new file.';
    case 'side_by_side':
      return 'This sheet has two lists side by side. Head them "1st tee" and "10th tee" and give both the same columns, or put one below the other.';
    case 'quotes':
      return `Row ${rowNumber} has a quotation mark that is not closed. Correct it in the file.`;
    default:
      return 'This is not a start list. Choose a CSV or xlsx file.';
  }
}

export const EVENT_ERROR_MESSAGES = {
  event_read_only: 'This event is closed. Reopen it to make changes.',
  event_started: 'Play has started, so this is no longer possible.',
  flight_started: 'This flight has already started.',
  incomplete_cards: 'Some cards are incomplete. Check the list, then close the event.',
  shotgun_full: ({ limit }) =>
    `A shotgun start with flights of this size holds ${limit} players. Use larger flights or two tees.`,
  draw_past_midnight:
    'The last flight would start after midnight. Start earlier or closer together.',
  participant_has_scores: ({ name }) =>
    `${name} already has scores and must stay in a flight. Mark them as withdrawn instead.`,
  team_too_large: ({ name, limit }) =>
    `Team ${name} has too many players. This format allows ${limit}.`,
  both_cards_scored: 'Both entries have scores. Clear one card first, or withdraw that entry.',
  both_names_claimed: 'A golfer has joined under each name. Release one of them first.',
  participant_inactive: ({ name }) =>
    `${name} is no longer playing in this event. Ask the organiser.`,
  name_on_start_list: ({ name }) =>
    `${name} is already on the start list. Enter the code on your flight's card instead, or ask the organiser.`,
  participant_email_taken: ({ name }) => `${name} already has this e-mail address.`,
  start_list_unreadable: describeUnreadableFile,
  start_list_empty: 'This file is empty. Choose another one.',
  start_list_too_large: ({ limit, unit }) =>
    unit === 'bytes'
      ? `This sheet has more than ${Number(limit) / BYTES_PER_MEGABYTE} MB of text. Delete the columns that you do not need.`
      : `This sheet is too large. The limit is ${limit} ${unit}.`,
  start_list_has_problems: 'Nothing was imported. Fix or skip the rows that have a problem.',
} satisfies ErrorMessages;
