import { MS_PER_DAY, type Timestamp } from '@fairpace/domain';

import { addLocalDays, toLocalDate, toTimestamp, type LocalClock } from '@/utils';

/** The instant with `localTime` that is nearest to `reference`, which can be across midnight. */
export function toNearestTimestamp(
  localTime: string,
  reference: Timestamp,
  clock: LocalClock,
): Timestamp {
  const date = toLocalDate(reference, clock);
  const sameDayTime = toTimestamp(date, localTime, clock);
  const dayOffset = Math.round((reference - sameDayTime) / MS_PER_DAY);
  return toTimestamp(addLocalDays(date, dayOffset), localTime, clock);
}
