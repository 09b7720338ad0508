import { messageBodyField } from '@fairpace/domain';
import * as z from 'zod';

import { requestIdSchema } from './messages.schemas.ts';

export const broadcastRequestSchema = z
  .object({ id: requestIdSchema, body: messageBodyField })
  .meta({ id: 'BroadcastRequest' });
export type BroadcastRequest = z.infer<typeof broadcastRequestSchema>;

export const broadcastResultSchema = z
  .object({ flightCount: z.int().describe('The number of flights that were notified') })
  .meta({ id: 'BroadcastResult' });
export type BroadcastResult = z.infer<typeof broadcastResultSchema>;
