import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { CoursesService } from '../courses/courses.service.ts';
import { getUtcOffsetMinutes } from '../courses/localTime.ts';
import { ApiError } from '../errors/apiError.ts';
import { FlightPlayersRepository } from '../flights/state/flightPlayers.repository.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { UsersService } from '../users/users.service.ts';
import { type BookingRow, BookingsRepository, type Poster } from './bookings.repository.ts';
import type {
  BookingStart,
  ListedPlayer,
  OwnBooking,
  TeeTime,
  TeeTimeOffer,
} from './bookings.schemas.ts';

/** A booking is offered by its time from an hour before it, until its group has left the first hole. */
const OFFER_LEAD_TIME_MS = MS_PER_HOUR;
const OFFER_OVERRUN_MS = 20 * MS_PER_MINUTE;
/** A golfer can still open their own booking during its round. */
const OWN_BOOKING_OVERRUN_MS = 4 * MS_PER_HOUR;

export type CodeTarget = { poster: Poster } | { flight: BookingRow };

function getOfferRange(): [Timestamp, Timestamp] {
  return [Date.now() - OFFER_OVERRUN_MS, Date.now() + OFFER_LEAD_TIME_MS];
}

/** True while the booked names can be shown to the holder of the code, and put on the card. */
export function areBookedNamesOffered(flight: BookingRow): boolean {
  return flight.isBooking && !flight.isTaken && !flight.isClaimedByTime;
}

/** What a golfer may know of the tee sheet. */
@Injectable()
export class TeeTimesService {
  constructor(
    private readonly repository: BookingsRepository,
    private readonly players: FlightPlayersRepository,
    private readonly courses: CoursesService,
    private readonly users: UsersService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /** An unknown `code` counts as a failed guess of `clientAddress`. */
  async resolveCode(clientAddress: string, code: string): Promise<CodeTarget> {
    const target = await this.rateLimits.limitGuesses(
      clientAddress,
      () => this.findCodeTarget(code),
      'failedGuestCodes',
    );
    if (!target) throw new ApiError('unknown_flight_code', `No current flight has code "${code}"`);
    if (target === 'event') throw new ApiError('account_required', `Code "${code}" is an event's`);
    return target;
  }

  async getOffer(clientAddress: string, code: string): Promise<TeeTimeOffer> {
    const target = await this.resolveCode(clientAddress, code);
    if ('poster' in target) {
      const { clubId, clubName } = target.poster;
      return {
        source: 'poster',
        clubName,
        teeTimes: await this.listTimes({ clubId }),
        players: [],
      };
    }
    const { flight } = target;
    return {
      source: flight.isBooking && !flight.isTaken ? 'booking' : 'flight',
      clubName: flight.clubName,
      teeTimes: [await this.describeFlight(flight)],
      players: await this.listFreePlayers(flight),
    };
  }

  async listTimes(scope: { clubId: string } | { courseId: string }): Promise<TeeTime[]> {
    const flights = await this.repository.listBookings(scope, getOfferRange());
    return Promise.all(flights.map((flight) => this.describeFlight(flight)));
  }

  /** `clubId` restricts the search to a poster's club. A free booking is preferred. */
  async findOfferedBooking(start: BookingStart, clubId?: string): Promise<BookingRow | undefined> {
    const { courseId, teeTime, startHole } = start;
    const flights = await this.repository.listBookings({ clubId, courseId }, getOfferRange());
    const matches = flights.filter((row) => row.teeTime === teeTime && row.startHole === startHole);
    return matches.find(({ isTaken }) => !isTaken) ?? matches[0];
  }

  /** Anyone can register an address, so only a verified one finds its bookings. */
  async listOwnBookings(userId: string): Promise<OwnBooking[]> {
    const { email, isEmailVerified, displayName } = await this.users.getUser(userId);
    if (!email || !isEmailVerified) return [];
    const minTeeTime = Date.now() - OWN_BOOKING_OVERRUN_MS;
    const flights = await this.repository.listUserBookings(userId, email, minTeeTime);
    return Promise.all(
      flights.map(async (flight) => {
        const players = await this.repository.listBookedPlayers(flight.id);
        return {
          ...(await this.describeFlight(flight)),
          code: flight.code,
          ownName: players.find((player) => player.email === email)?.name ?? displayName,
          playerNames: players.map(({ name }) => name),
        };
      }),
    );
  }

  async listFreePlayers(flight: BookingRow): Promise<ListedPlayer[]> {
    if (areBookedNamesOffered(flight)) {
      const players = await this.repository.listBookedPlayers(flight.id);
      return players.map(({ sequenceIndex, name }) => ({ id: String(sequenceIndex), name }));
    }
    return (await this.players.listPlayers(flight.id))
      .filter(({ userId }) => userId === null)
      .map(({ roundId, name }) => ({ id: roundId, name }));
  }

  private async findCodeTarget(code: string): Promise<CodeTarget | 'event' | undefined> {
    const poster = await this.repository.findPoster(code);
    if (poster) return { poster };
    const flight = await this.repository.findFlightByCode(code, Date.now() - MS_PER_DAY);
    if (flight) return flight.eventId ? 'event' : { flight };
    return (await this.repository.isEventCode(code)) ? 'event' : undefined;
  }

  private async describeFlight(flight: BookingRow): Promise<TeeTime> {
    const course = await this.courses.getPublishedCourse(flight.courseId);
    const startHole = course.holes.find(({ number }) => number === flight.startHole);
    return {
      ...flight,
      courseName: course.name,
      teeSets: course.teeSets,
      startHoleLabel: startHole?.label ?? String(flight.startHole),
      utcOffsetMinutes: getUtcOffsetMinutes(flight.teeTime, course.timeZone),
    };
  }
}
