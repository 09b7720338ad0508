import * as z from 'zod';

import { staffOnDutySchema } from '../duty/duty.schemas.ts';
import { helpCallSchema } from '../helpCalls/helpCalls.schemas.ts';
import { idSchema } from '../http/schemas.ts';

const staffAlertSchema = z
  .object({
    id: idSchema.describe('A client announces each id once'),
    kind: z.enum(['help', 'suspension', 'dispatch', 'reply', 'slow_flight', 'delay_section']),
    title: z.string(),
    body: z.string(),
    courseId: idSchema,
    flightId: idSchema.nullable(),
  })
  .meta({ id: 'StaffAlert' });
export type StaffAlert = z.infer<typeof staffAlertSchema>;

const alertsSchema = z.array(staffAlertSchema).describe('What is current, most urgent first');

export const dutyReportResultSchema = z
  .object({ isOnDuty: z.boolean(), alerts: alertsSchema })
  .meta({ id: 'DutyReportResult' });
export type DutyReportResult = z.infer<typeof dutyReportResultSchema>;

export const marshallingStatusSchema = z
  .object({
    staffOnDuty: z.array(staffOnDutySchema),
    helpCalls: z.array(helpCallSchema),
    alerts: alertsSchema,
  })
  .meta({ id: 'MarshallingStatus' });
export type MarshallingStatus = z.infer<typeof marshallingStatusSchema>;
