import { codeField } from '@fairpace/domain';
import * as z from 'zod';

import { bookingRequestSchema } from '../bookings/bookings.schemas.ts';
import { idSchema } from '../http/schemas.ts';

export const guestSessionRequestSchema = bookingRequestSchema
  .extend({
    code: codeField,
    requestKey: idSchema.describe('Random and secret. A repeated request returns the same guest'),
  })
  .meta({ id: 'GuestSessionRequest' });
export type GuestSessionRequest = z.infer<typeof guestSessionRequestSchema>;

export const guestRoundRequestSchema = z
  .object({ guestToken: z.string() })
  .meta({ id: 'GuestRoundRequest' });
export type GuestRoundRequest = z.infer<typeof guestRoundRequestSchema>;
