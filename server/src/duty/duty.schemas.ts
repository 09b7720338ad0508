import * as z from 'zod';

import { idSchema, latLngSchema, timedPositionSchema, timestampSchema } from '../http/schemas.ts';

export const dutyReportSchema = z
  .object({
    position: latLngSchema.nullable().describe('Null without a position, and off the course'),
    isOffCourse: z.boolean(),
  })
  .meta({ id: 'DutyReport' });
export type DutyReport = z.infer<typeof dutyReportSchema>;

export const dutyEndQuerySchema = z.object({
  endedAt: z.coerce
    .number()
    .pipe(timestampSchema)
    .optional()
    .describe('For a request that was queued. A duty that started later stays'),
});
export type DutyEndQuery = z.infer<typeof dutyEndQuerySchema>;

export const staffOnDutySchema = z
  .object({ userId: idSchema, name: z.string(), position: timedPositionSchema.nullable() })
  .meta({ id: 'StaffOnDuty' });
export type StaffOnDuty = z.infer<typeof staffOnDutySchema>;
