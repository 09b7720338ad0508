import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';

import { flightMerges, flights } from '../../database/schema/index.ts';

/** Matches the flight that `code` joins. A merged flight's printed code leads to the kept flight. */
export function matchFlightCode(code: string): SQL | undefined {
  const flightId = sql`(
    select coalesce(${flightMerges.keptFlightId}, coded.id)
    from ${flights} coded
    left join ${flightMerges} on ${flightMerges.mergedFlightId} = coded.id
    where coded.code = ${code})`;
  return and(eq(flights.id, flightId), isNull(flights.removalReason));
}
