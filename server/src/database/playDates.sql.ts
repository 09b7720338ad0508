import { MS_PER_DAY, type Timestamp } from '@fairpace/domain';
import { gte, type SQL } from 'drizzle-orm';

import { flights } from './schema/index.ts';

/**
 * True, in any time zone, for every flight that tees off after `minTeeTime`. Added to a condition
 * on times, it lets the query use the index on a course's dates, and so skip its earlier seasons.
 */
export function matchPlayDatesSince(minTeeTime: Timestamp): SQL {
  return gte(flights.playDate, new Date(minTeeTime - MS_PER_DAY).toISOString().slice(0, 10));
}
