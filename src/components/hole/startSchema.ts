import {
  MAX_TEE_TIME_OFFSET_HOURS,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  localTimeField,
  type Timestamp,
} from '@fairpace/domain';
import * as z from 'zod';

import type { PlanChangeRequest } from '@/api/generated';
import { toTimestamp } from '@/utils';

interface StartValues {
  date: string;
  time: string;
  startHole: number;
}

/** A golfer on the tee can still enter the time that has just passed. */
const PAST_TEE_TIME_TOLERANCE_MS = 10 * MS_PER_MINUTE;

/** Its output omits a tee time that the golfer did not change. */
export function createStartSchema(
  currentTeeTime: Timestamp,
  utcOffsetMinutes: number,
  now: Timestamp,
): z.ZodType<PlanChangeRequest, StartValues> {
  return z
    .object({ date: z.string(), time: localTimeField, startHole: z.number() })
    .transform(({ date, time, startHole }): PlanChangeRequest => {
      const teeTime = toTimestamp(date, time, utcOffsetMinutes);
      const isUnchanged = teeTime === currentTeeTime - (currentTeeTime % MS_PER_MINUTE);
      return isUnchanged ? { startHole } : { startHole, teeTime };
    })
    .refine(({ teeTime = now }) => teeTime >= now - PAST_TEE_TIME_TOLERANCE_MS, {
      path: ['time'],
      error: 'That time has passed. Choose a later one',
    })
    .refine(({ teeTime = now }) => teeTime <= now + MAX_TEE_TIME_OFFSET_HOURS * MS_PER_HOUR, {
      path: ['time'],
      error: `Choose a time in the next ${MAX_TEE_TIME_OFFSET_HOURS} hours`,
    });
}
