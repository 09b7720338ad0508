import { localTimeField, MAX_TEE_TIME_OFFSET_HOURS, type Timestamp } from '@fairpace/domain';
import * as z from 'zod';

import { toTimestamp } from '@/utils';

export const NOW = 'now';

export interface TeeTimeValues {
  /** `NOW` or a local date. Null until the user chooses. */
  date: string | null;
  time: string;
}

export interface TeeTimeChoice {
  /** Undefined for now. */
  teeTime?: Timestamp;
}

export function createTeeTimeSchema(
  utcOffsetMinutes: number,
  latestTeeTime: Timestamp,
): z.ZodType<TeeTimeChoice, TeeTimeValues> {
  return z
    .object({ date: z.string().nullable(), time: z.string() })
    .refine(({ date, time }) => date === NOW || localTimeField.safeParse(time).success, {
      path: ['time'],
      error: 'Enter your tee time, like 08:30',
    })
    .transform(({ date, time }): TeeTimeChoice =>
      date === null || date === NOW ? {} : { teeTime: toTimestamp(date, time, utcOffsetMinutes) },
    )
    .refine(({ teeTime }) => teeTime === undefined || teeTime <= latestTeeTime, {
      path: ['time'],
      error: `Choose a time in the next ${MAX_TEE_TIME_OFFSET_HOURS} hours`,
    });
}
