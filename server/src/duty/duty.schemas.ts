import * as z from 'zod';

import { idSchema, latLngSchema, timedPositionSchema } from '../http/schemas.ts';

export const dutyReportSchema = z
  .object({
    position: latLngSchema.nullable().describe('Null without a position, and off the course'),
    isOffCourse: z.boolean(),
  })
  .meta({ id: 'DutyReport' });
export type DutyReport = z.infer<typeof dutyReportSchema>;

export const staffOnDutySchema = z
  .object({ userId: idSchema, name: z.string(), position: timedPositionSchema.nullable() })
  .meta({ id: 'StaffOnDuty' });
export type StaffOnDuty = z.infer<typeof staffOnDutySchema>;
