import type { ErrorMessages } from './types';

export const FLIGHT_ERROR_MESSAGES = {
  flight_limit_reached: ({ limit }) =>
    `You can start ${limit} rounds a day. You can still join a flight with its code.`,
  tee_off_too_early: ({ limitHours }) =>
    `The tee time is more than ${limitHours} hours away. Change the tee time first.`,
  command_not_undoable: 'This can no longer be undone.',
} satisfies ErrorMessages;
