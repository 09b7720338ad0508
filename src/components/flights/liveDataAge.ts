import { MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';

import type { LiveFlights } from '@/api/generated';

type Response = Pick<LiveFlights, 'serverTime'>;

/** Four polls in a row have failed by then. */
const MAX_LIVE_DATA_AGE_MS = 2 * MS_PER_MINUTE;

/** Outdated data shows neither that a flight is on pace nor that the course is clear. */
export function isLiveDataOutdated({ serverTime }: Response, now: Timestamp): boolean {
  return now - serverTime > MAX_LIVE_DATA_AGE_MS;
}

/** The time up to which deltas run. Without news of hole changes, every flight would fall behind. */
export function getDeltaTime(live: Response, now: Timestamp): Timestamp {
  return isLiveDataOutdated(live, now) ? live.serverTime : now;
}
