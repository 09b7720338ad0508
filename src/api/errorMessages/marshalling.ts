import { formatHoleName } from '@fairpace/domain';

import type { ErrorMessages } from './types';

export const MARSHALLING_ERROR_MESSAGES = {
  already_suspended: 'Someone else has already suspended play.',
  delay_in_force: ({ authorName, minutes }) =>
    `${String(authorName)} has just delayed play by ${Number(minutes)} min. Yours was not added.`,
  duplicate_id: 'That could not be sent. Close it and try again.',
  hole_not_skippable: ({ holeLabel }) =>
    `This flight is no longer on ${formatHoleName(String(holeLabel))}.`,
  invalid_start_time:
    'Choose a time near the tee time that is not in the future, and not after the flight left its first hole.',
} satisfies ErrorMessages;
