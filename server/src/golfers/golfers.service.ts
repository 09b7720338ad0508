import { Injectable } from '@nestjs/common';
import { orderBy, partition, sumBy } from 'es-toolkit';

import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { GolfersRepository, type PlayedFlight } from './golfers.repository.ts';
import type { GolferMatch, GolferQuery, GolferRound, GolferRounds } from './golfers.schemas.ts';

const MAX_MATCH_COUNT = 30;
const MAX_SHORT_TERM_LENGTH = 3;
/** Only the accents and apostrophes that a search ignores. */
const EMPTY_TERM_PATTERN = /^[\p{M}'’]*$/u;
const MIN_ATTRIBUTED_ROUND_COUNT = 5;
const MIN_MEASURED_HOLE_RATIO = 0.75;
const MAX_UNATTRIBUTED_MINUTES = 3;
const FULL_ROUND_HOLE_COUNT = 18;

/** True when the flight's time can be divided into waiting and its own play. */
function isAttributed(flight: PlayedFlight): boolean {
  return (
    flight.placement === 'gps' &&
    flight.status === 'finished' &&
    flight.measuredHoleCount >= flight.holeCount * MIN_MEASURED_HOLE_RATIO &&
    flight.unattributedMinutes <= MAX_UNATTRIBUTED_MINUTES
  );
}

function getOwnDelayMinutes(flight: PlayedFlight): number {
  return flight.overParMinutes - flight.waitMinutes - flight.unattributedMinutes;
}

function toGolferRound(flight: PlayedFlight): GolferRound {
  return {
    ...flight,
    utcOffsetMinutes: getUtcOffsetMinutes(flight.teeTime, flight.timeZone),
    totalMinutes: flight.placement === 'gps' ? flight.totalMinutes : null,
    waitMinutes: isAttributed(flight) ? flight.waitMinutes : null,
    ownDelayMinutes: isAttributed(flight) ? getOwnDelayMinutes(flight) : null,
  };
}

function calculateMeans(flights: PlayedFlight[]): GolferRounds['means'] {
  if (flights.length < MIN_ATTRIBUTED_ROUND_COUNT) return null;
  const fullRoundCount =
    sumBy(flights, (flight) => flight.measuredHoleCount) / FULL_ROUND_HOLE_COUNT;
  return {
    waitMinutes: sumBy(flights, (flight) => flight.waitMinutes) / fullRoundCount,
    ownDelayMinutes: sumBy(flights, getOwnDelayMinutes) / fullRoundCount,
  };
}

@Injectable()
export class GolfersService {
  constructor(private readonly repository: GolfersRepository) {}

  /** The golfers whose names contain each word of `search`, latest first. */
  async searchGolfers(clubId: string, search: string): Promise<GolferMatch[]> {
    const terms = search.split(/[\s,]+/).filter((term) => !EMPTY_TERM_PATTERN.test(term));
    // A short term can match much of the history, but then the latest flights fill the list.
    if (terms.every((term) => term.length <= MAX_SHORT_TERM_LENGTH)) {
      const matches = await this.repository.listRecentMatches(clubId, terms, MAX_MATCH_COUNT);
      if (matches.length === MAX_MATCH_COUNT)
        return this.repository.summarizeGolfers(clubId, matches);
    }

    const matches = await this.repository.listMatches(clubId, terms, MAX_MATCH_COUNT);
    // An account can have more rounds under another name, from a start list.
    const [accounts, names] = partition(matches, ({ userId }) => userId !== null);
    if (accounts.length === 0) return names;
    const golfers = [...names, ...(await this.repository.summarizeGolfers(clubId, accounts))];
    return orderBy(golfers, ['lastDate', 'name'], ['desc', 'asc']);
  }

  async getGolferRounds(clubId: string, golfer: GolferQuery): Promise<GolferRounds> {
    const flights = await this.repository.listPlayedFlights(clubId, golfer);
    const attributedFlights = flights.filter(isAttributed);
    return {
      rounds: flights.map(toGolferRound),
      attributedRoundCount: attributedFlights.length,
      minAttributedRoundCount: MIN_ATTRIBUTED_ROUND_COUNT,
      means: calculateMeans(attributedFlights),
    };
  }
}
