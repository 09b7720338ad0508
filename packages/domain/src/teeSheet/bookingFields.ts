import * as z from 'zod';

import { localTimeField } from '../events/index.ts';
import { emailField, listedHandicapField, nameField } from '../fields.ts';
import { MAX_PLAYERS_PER_FLIGHT } from '../limits.ts';

/** Two tees at five-minute intervals from dawn to dusk. */
export const MAX_BOOKINGS_PER_REQUEST = 400;
export const SHEET_NAME_RETENTION_DAYS = 90;

const bookingPlayerField = z.object({
  name: nameField,
  email: emailField.nullable(),
  handicap: listedHandicapField.nullable(),
});
export type BookingPlayer = z.infer<typeof bookingPlayerField>;

export const bookingFields = {
  localTime: localTimeField,
  holeCount: z.literal([9, 18]),
  usesCarts: z.boolean(),
  players: z.array(bookingPlayerField).min(1).max(MAX_PLAYERS_PER_FLIGHT),
};
