import { localTimeField, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import * as z from 'zod';

import type { PlanChangeRequest } from '@/api/generated';
import { createTeeTimeCheck } from '@/components/startRound/teeTimeSchema';
import { toTimestamp } from '@/utils';

interface StartValues {
  date: string;
  time: string;
  startHole: number;
}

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
      return isUnchanged ? { startHole } : { startHole, teeTime, localTeeTime: { date, time } };
    })
    .superRefine(createTeeTimeCheck(now));
}
