import {
  localTimeField,
  MAX_TEE_TIME_OFFSET_HOURS,
  MS_PER_HOUR,
  MS_PER_MINUTE,
  type Timestamp,
} from '@fairpace/domain';
import * as z from 'zod';

import type { LocalDateTime } from '@/api/generated';
import { type LocalClock, toTimestamp } from '@/utils';

export const NOW = 'now';

export interface TeeTimeValues {
  /** `NOW` or a local date. Null until the user chooses. */
  date: string | null;
  time: string;
}

export interface TeeTimeChoice {
  /** Undefined for now. It is an hour off if the clocks change before it, so the server uses `localTeeTime`. */
  teeTime?: Timestamp;
  localTeeTime?: LocalDateTime;
}

/** A golfer on the tee can still enter the time that has just passed. */
const PAST_TEE_TIME_TOLERANCE_MS = 10 * MS_PER_MINUTE;

/** Reports a tee time in the past, or after `latestTeeTime`, on the form's `time` field. */
export function createTeeTimeCheck(
  now: Timestamp,
  latestTeeTime: Timestamp = now + MAX_TEE_TIME_OFFSET_HOURS * MS_PER_HOUR,
): (choice: TeeTimeChoice, context: z.RefinementCtx) => void {
  return ({ teeTime = now }, context) => {
    const addIssue = (message: string): void =>
      context.addIssue({ code: 'custom', path: ['time'], message });
    if (teeTime < now - PAST_TEE_TIME_TOLERANCE_MS)
      addIssue('That time has passed. Choose a later one');
    if (teeTime > latestTeeTime)
      addIssue(`Choose a time in the next ${MAX_TEE_TIME_OFFSET_HOURS} hours`);
  };
}

export function createTeeTimeSchema(
  clock: LocalClock,
  now: Timestamp,
  latestTeeTime?: Timestamp,
): z.ZodType<TeeTimeChoice, TeeTimeValues> {
  return z
    .object({ date: z.string().nullable(), time: z.string() })
    .refine(({ date, time }) => date === NOW || localTimeField.safeParse(time).success, {
      path: ['time'],
      error: 'Enter your tee time, like 08:30',
    })
    .transform(({ date, time }): TeeTimeChoice =>
      date === null || date === NOW
        ? {}
        : { teeTime: toTimestamp(date, time, clock), localTeeTime: { date, time } },
    )
    .superRefine(createTeeTimeCheck(now, latestTeeTime));
}
