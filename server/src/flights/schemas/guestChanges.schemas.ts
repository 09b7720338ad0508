import type * as z from 'zod';

import { guestRequestSchema } from './flights.schemas.ts';

export const guestChangesSchema = guestRequestSchema
  .omit({ roundId: true })
  .meta({ id: 'GuestChanges', description: 'An omitted field keeps its value' });
export type GuestChanges = z.infer<typeof guestChangesSchema>;
