import type { ErrorMessages } from './types';

/** Why the server refused a change that the phone had queued. */
export const OUTBOX_ERROR_MESSAGES = {
  help_call_expired: 'There was no signal for an hour. Call again if you still need help.',
  score_locked: 'The organiser has corrected this score, so it can no longer be changed.',
  card_closed: 'This card is closed and can no longer be changed.',
  hole_not_in_round: 'That hole is not part of this round.',
  input_too_old: ({ limitHours }) => `This waited more than ${limitHours} hours for a connection.`,
  too_many_replies: 'Your flight cannot send more messages in this round. Call the pro shop.',
} satisfies ErrorMessages;
