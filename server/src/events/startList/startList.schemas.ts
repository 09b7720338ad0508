import { MAX_PARTICIPANTS_PER_EVENT } from '@fairpace/domain';
import * as z from 'zod';

import { idSchema } from '../../http/schemas.ts';
import {
  sheetPlayerSchema,
  sheetReportSchema,
  sheetRequestSchema,
} from '../../sheets/sheets.schemas.ts';

export const startListRequestSchema = sheetRequestSchema
  .extend({
    removedParticipantIds: z
      .array(idSchema)
      .max(MAX_PARTICIPANTS_PER_EVENT)
      .describe("Chosen from the preview's missingParticipants"),
  })
  .meta({ id: 'StartListRequest' });
export type StartListRequest = z.infer<typeof startListRequestSchema>;

export const startListPreviewSchema = sheetReportSchema
  .extend({
    entries: z.array(
      sheetPlayerSchema
        .extend({ change: z.enum(['added', 'updated', 'unchanged']) })
        .meta({ id: 'StartListEntry' }),
    ),
    flightCount: z.int(),
    missingParticipants: z
      .array(z.object({ id: idSchema, name: z.string(), hasScores: z.boolean() }))
      .describe('In the event but not in the file. One who has scores cannot be removed'),
  })
  .meta({ id: 'StartListPreview' });
export type StartListPreview = z.infer<typeof startListPreviewSchema>;
