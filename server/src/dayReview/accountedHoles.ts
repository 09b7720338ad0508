import type { AccountedHole, FlightWithPace } from '@fairpace/domain';

import type { StoredHoleTimes } from './dayReview.repository.ts';

export type AccountedHolesReader = (entry: FlightWithPace) => AccountedHole[];

/** Stored times take precedence, so that a change to the course leaves a past day alone. */
export function createAccountedHolesReader(rows: StoredHoleTimes[]): AccountedHolesReader {
  const storedTimesByFlightId = new Map(rows.map((row) => [row.flightId, row.holeTimes]));
  // Releases up to 1.1.1 stored the waiting, but not its cause.
  const hasStoredCauses = rows.some(({ holeTimes }) =>
    holeTimes.some(({ isSlow, waitCause }) => isSlow || waitCause !== null),
  );

  return ({ flight, holeTimesByNumber }) => {
    const storedTimes = storedTimesByFlightId.get(flight.id);
    return flight.holeLogs.flatMap(({ holeNumber, isEstimated }) => {
      const calculated = holeTimesByNumber.get(holeNumber);
      if (!calculated) return [];
      const minutes = storedTimes?.find((time) => time.holeNumber === holeNumber) ?? calculated;
      const { isSlow, waitCause } = hasStoredCauses ? minutes : calculated;
      const { waitMinutes, unattributedMinutes } = minutes;
      return { holeNumber, isEstimated, waitMinutes, unattributedMinutes, isSlow, waitCause };
    });
  };
}
