import { GUEST_NAME } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { hashToken } from '../access/tokens.ts';
import type { SignInResponse } from '../auth/auth.schemas.ts';
import { SessionsService } from '../auth/sessions.service.ts';
import { BookingJoiningService, type JoinTarget } from '../bookings/bookingJoining.service.ts';
import { TeeTimesService } from '../bookings/teeTimes.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { createFieldError } from '../errors/fieldError.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { GuestsRepository } from './guests.repository.ts';
import type { GuestSessionRequest } from './guests.schemas.ts';

/** Twice a full flight, so that every player can start again once. */
const MAX_GUESTS_PER_FLIGHT = 10;

@Injectable()
export class GuestSessionsService {
  constructor(
    private readonly database: Database,
    private readonly repository: GuestsRepository,
    private readonly users: UsersRepository,
    private readonly sessions: SessionsService,
    private readonly teeTimes: TeeTimesService,
    private readonly joining: BookingJoiningService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async startSession(clientAddress: string, request: GuestSessionRequest): Promise<SignInResponse> {
    const existingId = await this.repository.findGuestId(hashToken(request.requestKey));
    if (existingId) return this.sessions.startSession(existingId, 'guest');

    const target = await this.joining.resolveTarget(clientAddress, request);
    await this.rateLimits.consumeLimit('guestSessions', request.code);
    return this.database.runInTransaction(async () => {
      const userId = await this.insertGuest(target, request);
      await this.joining.joinTarget(userId, target, request);
      // The flight is locked by now, so the count is exact. Throwing undoes the insert.
      const limit = MAX_GUESTS_PER_FLIGHT;
      if ((await this.repository.countFlightGuests(target.flight.id)) > limit)
        throw new ApiError('guest_limit_reached', `The flight has had ${limit} guests`, { limit });
      return this.sessions.startSession(userId, 'guest');
    });
  }

  private async insertGuest(
    { flight, isByTime }: JoinTarget,
    { playerId, requestKey }: GuestSessionRequest,
  ): Promise<string> {
    const freePlayers = isByTime ? [] : await this.teeTimes.listFreePlayers(flight);
    const user = await this.users.insertUser({
      displayName: freePlayers.find(({ id }) => id === playerId)?.name ?? GUEST_NAME,
      guestFlightId: flight.id,
      guestRequestKeyHash: hashToken(requestKey),
    });
    if (!user) throw createFieldError('requestKey', requestKey, 'Expected an unused key');
    return user.id;
  }
}
