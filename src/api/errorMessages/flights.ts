import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';

import type { ErrorMessages } from './types';

const MERGE_REFUSALS: Partial<Record<string, string>> = {
  event: "An event's flights are changed by its organiser.",
  route: 'These groups play different holes. Give them the same start first.',
  size: `Together they would have more than ${MAX_PLAYERS_PER_FLIGHT} players. Correct a group's size first.`,
  same_golfer: 'One golfer has a card in both groups.',
};

export const FLIGHT_ERROR_MESSAGES = {
  flight_limit_reached: ({ limit }) =>
    `You can start ${limit} rounds a day. You can still join a flight with its code.`,
  tee_off_too_early: ({ limitHours }) =>
    `The tee time is more than ${limitHours} hours away. Change the tee time first.`,
  command_not_undoable: 'This can no longer be undone.',
  flights_not_mergeable: ({ reason }) =>
    MERGE_REFUSALS[String(reason)] ?? 'One of these groups is already merged or off the sheet.',
} satisfies ErrorMessages;
