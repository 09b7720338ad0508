import type { ErrorMessages } from './types';

export const FLAG_ERROR_MESSAGES = {
  flag_off_green: 'That is off the green.',
  flag_date_in_past: 'That day is over. Choose today or a later date.',
} satisfies ErrorMessages;
