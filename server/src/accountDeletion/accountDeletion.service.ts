import { MS_PER_DAY } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { SessionsService } from '../auth/sessions.service.ts';
import { ClubsService } from '../clubs/clubs.service.ts';
import { Database } from '../database/database.ts';
import { LeaderboardService } from '../events/leaderboard/leaderboard.service.ts';
import { FlightProgressService } from '../flights/flightProgress.service.ts';
import { FlightsService } from '../flights/flights.service.ts';
import { MessagesNotifier } from '../messages/messages.notifier.ts';
import { messageSchema } from '../messages/messages.schemas.ts';
import { ScoresNotifier } from '../rounds/scoresNotifier.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { AccountDeletionRepository } from './accountDeletion.repository.ts';
import type { DeletionStatus } from './accountDeletion.schemas.ts';
/** An older message belongs to a round that no phone has open. */
const STORED_MESSAGE_AGE_MS = 2 * MS_PER_DAY;

@Injectable()
export class AccountDeletionService {
  constructor(
    private readonly database: Database,
    private readonly repository: AccountDeletionRepository,
    private readonly usersRepository: UsersRepository,
    private readonly clubs: ClubsService,
    private readonly sessions: SessionsService,
    private readonly flights: FlightsService,
    private readonly flightProgress: FlightProgressService,
    private readonly leaderboard: LeaderboardService,
    private readonly messagesNotifier: MessagesNotifier,
    private readonly scoresNotifier: ScoresNotifier,
  ) {}

  /** Throws `last_admin`, and deletes nothing, when the user is the only admin of a club. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      const { email, emailVerifiedAt } = await this.repository.lockUser(userId);
      const isAlreadyDeleted = email === null;
      if (isAlreadyDeleted) return;

      // Anyone can register an address, and must not thereby erase what belongs to its real owner.
      const verifiedEmail = emailVerifiedAt === null ? null : email;
      await this.removeRoles(userId);
      await this.anonymizePlayerRecords(userId, verifiedEmail);
      if (verifiedEmail) await this.repository.deleteInvitations(verifiedEmail);
      await this.repository.deleteLoginTokens(userId, email);
      await this.repository.anonymizeUser(userId);
      // The update above waits for every uncommitted insert that references the user.
      await this.eraseMessages(userId);
      await this.sessions.deleteUserSessions(userId);
    });
  }

  async getDeletionStatus(userId: string): Promise<DeletionStatus> {
    return { isDeleted: await this.repository.isUserDeleted(userId) };
  }

  /** Phones store the thread of their open round, and replace each message that they receive again. */
  private async eraseMessages(userId: string): Promise<void> {
    const rows = await this.repository.eraseMessageTexts(userId);
    const recentRows = rows.filter(({ sentAt }) => sentAt > Date.now() - STORED_MESSAGE_AGE_MS);
    // The schema removes the sender's id.
    await this.messagesNotifier.emitMessages(
      'message:ack',
      recentRows.map((row) => messageSchema.parse(row)),
    );
  }

  private async removeRoles(userId: string): Promise<void> {
    for (const { id: clubId, roles } of await this.usersRepository.listUserClubs(userId))
      await this.clubs.removeRoles({ clubId, userId, requestedByUserId: userId }, roles);
  }

  /** Locks events, then flights, then rounds, in the same order as every other writer. */
  private async anonymizePlayerRecords(
    userId: string,
    verifiedEmail: string | null,
  ): Promise<void> {
    const participants = await this.repository.listParticipants(userId, verifiedEmail);
    const participantIds = participants.map((participant) => participant.id);
    const eventIds = participants.map((participant) => participant.eventId);
    await this.repository.lockEvents(eventIds);
    // Erasing a handicap changes its card's score, and would thereby move the other players.
    for (const eventId of eventIds) await this.leaderboard.freezeRanks(eventId);
    await this.repository.anonymizeParticipants(participantIds);

    const rounds = await this.repository.listRounds(userId, participantIds);
    const flightIds = rounds.map((round) => round.flightId);
    await this.flightProgress.erasePositions(userId);
    await this.flights.markFlightsChanged(flightIds);
    await this.repository.anonymizeRounds(rounds.map((round) => round.id));
    await this.scoresNotifier.notifyChanges(flightIds, eventIds);
  }
}
