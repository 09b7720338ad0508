import { Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit';

import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { GolfersRepository, type PlayedFlight } from './golfers.repository.ts';
import type { GolferMatch, GolferQuery, GolferRound, GolferRounds } from './golfers.schemas.ts';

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

  searchGolfers(clubId: string, search: string): Promise<GolferMatch[]> {
    return this.repository.searchGolfers(clubId, search.split(/[\s,]+/));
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
