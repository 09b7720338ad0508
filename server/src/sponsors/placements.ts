import { difference, intersection } from 'es-toolkit';

import { ApiError } from '../errors/apiError.ts';
import type { Sponsor } from './sponsors.schemas.ts';

const MAX_SPONSORS_PER_SCOPE = 30;

/** A club sponsor keeps only the placements that no event sponsor has. */
export function mergeSponsors(eventSponsors: Sponsor[], clubSponsors: Sponsor[]): Sponsor[] {
  const eventHoleNumbers = eventSponsors.flatMap((sponsor) => sponsor.holeNumbers);
  const hasEventLeaderboardSponsor = eventSponsors.some((sponsor) => sponsor.isOnLeaderboard);
  const remainingSponsors = clubSponsors
    .map((sponsor) => ({
      ...sponsor,
      holeNumbers: difference(sponsor.holeNumbers, eventHoleNumbers),
      isOnLeaderboard: sponsor.isOnLeaderboard && !hasEventLeaderboardSponsor,
    }))
    .filter((sponsor) => sponsor.isOnLeaderboard || sponsor.holeNumbers.length > 0);
  return [...eventSponsors, ...remainingSponsors];
}

/** The Hole view header shows one logo, so a hole has one sponsor in each scope. */
export function requireAvailablePlacement(holeNumbers: number[], otherSponsors: Sponsor[]): void {
  if (otherSponsors.length >= MAX_SPONSORS_PER_SCOPE)
    throw new ApiError(
      'too_many_sponsors',
      `Exceeded the limit of ${MAX_SPONSORS_PER_SCOPE} sponsors per club or event`,
      { limit: MAX_SPONSORS_PER_SCOPE },
    );

  for (const sponsor of otherSponsors) {
    const [holeNumber] = intersection(holeNumbers, sponsor.holeNumbers);
    if (holeNumber !== undefined)
      throw new ApiError(
        'hole_already_sponsored',
        `holeNumbers contains ${holeNumber}, which sponsor ${sponsor.id} has`,
        { holeNumber, sponsorName: sponsor.name },
      );
  }
}
