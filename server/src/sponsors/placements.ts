import { type CourseDraft, getHoleLabel, type SponsorFields } from '@fairpace/domain';
import { difference, uniq } from 'es-toolkit';

import { ApiError } from '../errors/apiError.ts';
import type { Sponsor, StoredSponsor } from './sponsors.schemas.ts';

const MAX_SPONSORS_PER_SCOPE = 30;

/** A physical hole at its number on one course. */
export interface ScopeHole {
  courseId: string;
  holeId: string;
  number: number;
  nines: CourseDraft['nines'];
}

/** Keeps the sponsor's holes that are among `holes`, and adds their numbers. */
export function placeSponsor(sponsor: StoredSponsor, holes: ScopeHole[]): Sponsor {
  const ownHoles = holes.filter(({ holeId }) => sponsor.holeIds.includes(holeId));
  return {
    ...sponsor,
    holeIds: uniq(ownHoles.map(({ holeId }) => holeId)),
    holeNumbers: uniq(ownHoles.map(({ number }) => number)),
  };
}

/** A club sponsor keeps only the placements that no event sponsor has. */
export function mergeSponsors(
  eventSponsors: StoredSponsor[],
  clubSponsors: StoredSponsor[],
): StoredSponsor[] {
  const eventHoleIds = eventSponsors.flatMap((sponsor) => sponsor.holeIds);
  const hasEventLeaderboardSponsor = eventSponsors.some((sponsor) => sponsor.isOnLeaderboard);
  const remainingSponsors = clubSponsors.map((sponsor) => ({
    ...sponsor,
    holeIds: difference(sponsor.holeIds, eventHoleIds),
    isOnLeaderboard: sponsor.isOnLeaderboard && !hasEventLeaderboardSponsor,
  }));
  return [...eventSponsors, ...remainingSponsors];
}

/** The entries of `holes` that a request names. Throws when it names any other hole. */
export function selectHoles(
  { holeIds = [], holeNumbers = [] }: SponsorFields,
  holes: ScopeHole[],
): ScopeHole[] {
  const [unknownHole] = [
    ...difference(
      holeIds,
      holes.map(({ holeId }) => holeId),
    ),
    ...difference(
      holeNumbers,
      holes.map(({ number }) => number),
    ),
  ];
  if (unknownHole !== undefined)
    throw new ApiError(
      'invalid_input',
      `Hole ${unknownHole} is on no course of the club or event`,
      {
        path: 'holeNumbers',
        reason: 'Choose holes that the course has',
      },
    );
  return holes.filter(
    ({ holeId, number }) => holeIds.includes(holeId) || holeNumbers.includes(number),
  );
}

/** The Hole view header shows one logo, so a hole has one sponsor in each scope. */
export function requireAvailablePlacement(
  holes: ScopeHole[],
  otherSponsors: StoredSponsor[],
): void {
  if (otherSponsors.length >= MAX_SPONSORS_PER_SCOPE)
    throw new ApiError(
      'too_many_sponsors',
      `Exceeded the limit of ${MAX_SPONSORS_PER_SCOPE} sponsors per club or event`,
      { limit: MAX_SPONSORS_PER_SCOPE },
    );

  for (const sponsor of otherSponsors) {
    const hole = holes.find(({ holeId }) => sponsor.holeIds.includes(holeId));
    if (hole)
      throw new ApiError(
        'hole_already_sponsored',
        `Sponsor ${sponsor.id} has hole ${hole.holeId}`,
        {
          holeNumber: hole.number,
          holeLabel: getHoleLabel(hole, hole.number),
          sponsorName: sponsor.name,
        },
      );
  }
}
