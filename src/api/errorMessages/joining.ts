import type { ErrorMessages } from './types';

const UNKNOWN_CODE =
  'No flight or event has this code right now. Check it, or ask the club if you have missed your tee time.';
const EVENT_NOT_OPEN = 'This event is not open yet. Try again once the organiser has started it.';

export const JOINING_ERROR_MESSAGES = {
  unknown_flight_code: UNKNOWN_CODE,
  unknown_event_code: UNKNOWN_CODE,
  already_in_flight: 'You already have a round in play. Finish it or leave its flight first.',
  flight_full: ({ limit }) => `This flight is full. It holds ${limit} players.`,
  flight_ended: 'This flight has already finished.',
  flight_not_live: EVENT_NOT_OPEN,
  flight_belongs_to_event: 'The organiser decides who plays in this flight.',
  own_card_scored:
    'You already have scores on this card. Choose "I am not on this list" to carry on with them.',
  guest_unavailable: 'That guest was removed, or someone else has taken over their scores.',
  event_not_live: ({ status }) => (status === 'closed' ? 'This event is over.' : EVENT_NOT_OPEN),
  event_full: ({ limit }) => `This event is full. It holds ${limit} players.`,
  already_in_event: ({ name }) =>
    `You have already joined this event as ${name}. If that is the wrong name, ask the organiser to move your scores.`,
  not_on_start_list: 'You are not on the start list. Ask the organiser to add you.',
  participant_claimed: 'Someone has already joined with this name. The organiser can release it.',
  participant_without_flight: 'The organiser has not put you in a flight yet.',
  participant_in_other_flight: 'You are in another flight. Enter its code, or the event code.',
} satisfies ErrorMessages;
