import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';

import { type Session, SessionsRepository } from '../access/sessions.repository.ts';
import { hashToken } from '../access/tokens.ts';
import { AccountDeletionService } from '../accountDeletion/accountDeletion.service.ts';
import type { RegisterRequest } from '../auth/auth.schemas.ts';
import { PasswordsService } from '../auth/passwords.service.ts';
import { Database } from '../database/database.ts';
import { ApiError } from '../errors/apiError.ts';
import { FlightPlayersRepository } from '../flights/state/flightPlayers.repository.ts';
import { FlightProgressService } from '../flights/record/flightProgress.service.ts';
import { FlightsService } from '../flights/scheduling/flights.service.ts';
import { JobRunner } from '../jobs/jobRunner.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';
import type { User } from '../users/users.schemas.ts';
import { UsersService } from '../users/users.service.ts';
import { GuestsRepository } from './guests.repository.ts';

const GUEST_RETENTION_MS = 30 * MS_PER_DAY;

/** The ways in which a guest ends: as a new account, in an existing one, or anonymised. */
@Injectable()
export class GuestAccountsService {
  constructor(
    private readonly database: Database,
    private readonly repository: GuestsRepository,
    private readonly sessions: SessionsRepository,
    private readonly users: UsersService,
    private readonly passwords: PasswordsService,
    private readonly players: FlightPlayersRepository,
    private readonly flights: FlightsService,
    private readonly progress: FlightProgressService,
    private readonly accountDeletion: AccountDeletionService,
    private readonly realtime: RealtimeService,
    private readonly jobs: JobRunner,
  ) {}

  async createAccount({ userId, isGuest }: Session, request: RegisterRequest): Promise<User> {
    if (!isGuest) throw new ApiError('forbidden', `User ${userId} already has an account`);
    await this.passwords.registerGuest(userId, request);
    return this.users.getUser(userId);
  }

  /** Does nothing for a token that is no guest's, so that a repeated request succeeds. */
  async adoptRound(userId: string, guestToken: string): Promise<void> {
    const guest = await this.sessions.findSession(hashToken(guestToken));
    if (!guest?.isGuest) return;
    await this.database.runInTransaction(async () => {
      if (!(await this.players.lockUser(userId))) return;
      // The positions would otherwise outlive a deletion of the account.
      await this.progress.erasePositions(guest.userId);
      for (const { id, flightId } of await this.repository.listRounds(guest.userId)) {
        await this.flights.markFlightsChanged([flightId]);
        if (!(await this.repository.hasRound(userId, flightId)))
          await this.players.updateRound(id, { userId });
      }
      this.realtime.syncUserRooms([userId, guest.userId]);
    });
  }

  @Cron(CronExpression.EVERY_HOUR, { waitForCompletion: true })
  async anonymizeExpiredGuests(): Promise<void> {
    const guests = await this.repository.listGuestsCreatedBefore(Date.now() - GUEST_RETENTION_MS);
    await this.jobs.processItems(guests, ({ id }) => this.accountDeletion.deleteAccount(id));
  }
}
