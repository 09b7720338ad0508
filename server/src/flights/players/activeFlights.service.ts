import { getResumeDeadline, MS_PER_HOUR } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { Session } from '../../access/sessions.repository.ts';
import { ApiError } from '../../errors/apiError.ts';
import { FlightDetailsService } from '../details/flightDetails.service.ts';
import { FlightPlayersRepository, type PlayerProfile } from '../state/flightPlayers.repository.ts';
import { FlightsRepository } from '../state/flights.repository.ts';
import type { Flight } from '../schemas/flights.schemas.ts';

/** An entry for a later event does not prevent a round before it. */
const EVENT_FLIGHT_LEAD_TIME_MS = 12 * MS_PER_HOUR;

@Injectable()
export class ActiveFlightsService {
  constructor(
    private readonly repository: FlightsRepository,
    private readonly players: FlightPlayersRepository,
    private readonly details: FlightDetailsService,
  ) {}

  /** Includes an abandoned flight that can still resume. */
  async findActiveFlight(session: Session): Promise<Flight | null> {
    const latest = await this.findLatestFlight(session.userId);
    if (!latest || latest.status === 'finished') return null;
    const flight = await this.details.getFlight(latest.id, session);
    const canResume = Date.now() < getResumeDeadline(flight.plan.teeTime, flight.utcOffsetMinutes);
    return latest.status !== 'abandoned' || canResume ? flight : null;
  }

  /**
   * Throws when the user is in a waiting or playing flight other than `flightId`. Locks the user
   * until the transaction ends, so call it before locking a flight. Returns the user's profile.
   */
  async requireNoOtherFlight(userId: string, flightId?: string): Promise<PlayerProfile> {
    const user = await this.players.lockUser(userId);
    if (!user) throw new ApiError('unauthenticated', `User ${userId} is deleted`);
    const latest = await this.findLatestFlight(userId);
    if (latest && latest.id !== flightId && ['waiting', 'playing'].includes(latest.status)) {
      throw new ApiError('already_in_flight', `User ${userId} is in active flight ${latest.id}`, {
        flightId: latest.id,
      });
    }
    return user;
  }

  private findLatestFlight(userId: string): ReturnType<FlightsRepository['findLatestFlight']> {
    return this.repository.findLatestFlight(userId, Date.now() + EVENT_FLIGHT_LEAD_TIME_MS);
  }
}
