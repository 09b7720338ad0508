import type { ErrorMessages } from './types';

export const STATISTICS_ERROR_MESSAGES = {
  invalid_date_range: ({ limitDays }) => `Choose a period of up to ${limitDays} days.`,
} satisfies ErrorMessages;
