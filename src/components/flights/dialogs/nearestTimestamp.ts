import { MS_PER_DAY, type Timestamp } from '@fairpace/domain';

import { toLocalDate, toTimestamp } from '@/utils';

/** The instant with `localTime` that is nearest to `reference`, which can be across midnight. */
export function toNearestTimestamp(
  localTime: string,
  reference: Timestamp,
  utcOffsetMinutes: number,
): Timestamp {
  const sameDayTime = toTimestamp(
    toLocalDate(reference, utcOffsetMinutes),
    localTime,
    utcOffsetMinutes,
  );
  return sameDayTime + Math.round((reference - sameDayTime) / MS_PER_DAY) * MS_PER_DAY;
}
