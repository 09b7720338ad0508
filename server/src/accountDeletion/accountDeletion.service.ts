import { Injectable } from '@nestjs/common';

import { SessionsService } from '../auth/sessions.service.ts';
import { ClubsService } from '../clubs/clubs.service.ts';
import { Database } from '../database/database.ts';
import { DutiesService } from '../duty/duties.service.ts';
import { ParticipantErasureService } from '../events/participants/participantErasure.service.ts';
import { FlightPlayersService } from '../flights/players/flightPlayers.service.ts';
import { FlightProgressService } from '../flights/record/flightProgress.service.ts';
import { FlightsService } from '../flights/scheduling/flights.service.ts';
import { MessagesService } from '../messages/messages.service.ts';
import { HelpCallsService } from '../helpCalls/helpCalls.service.ts';
import { VisitsService } from '../messages/visits.service.ts';
import { ScoresService } from '../rounds/scores/scores.service.ts';
import { ScoresNotifier } from '../rounds/scores/scoresNotifier.ts';
import { BookingWritesRepository } from '../teeSheet/bookingWrites.repository.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { AccountDeletionRepository } from './accountDeletion.repository.ts';
import type { DeletionStatus } from './accountDeletion.schemas.ts';
import { InvitationsRepository } from '../clubs/invitations.repository.ts';
import { LoginTokensRepository } from '../auth/loginTokens.repository.ts';
import { RoundWritesRepository } from '../flights/cards/roundWrites.repository.ts';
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
    private readonly flightPlayers: FlightPlayersService,
    private readonly participants: ParticipantErasureService,
    private readonly scores: ScoresService,
    private readonly messages: MessagesService,
    private readonly scoresNotifier: ScoresNotifier,
    private readonly duties: DutiesService,
    private readonly helpCalls: HelpCallsService,
    private readonly visits: VisitsService,
    private readonly bookings: BookingWritesRepository,
    private readonly invitations: InvitationsRepository,
    private readonly loginTokens: LoginTokensRepository,
    private readonly roundWrites: RoundWritesRepository,
  ) {}

  /** Throws `last_admin`, and deletes nothing, when the user is the only admin of a club. */
  async deleteAccount(userId: string): Promise<void> {
    await this.database.runInTransaction(async () => {
      const { email, emailVerifiedAt, deletionRequestedAt } =
        await this.repository.lockUser(userId);
      if (deletionRequestedAt !== null) return;

      // Anyone can register an address, and must not thereby erase what belongs to its real owner.
      const verifiedEmail = emailVerifiedAt === null ? null : email;
      await this.removeRoles(userId);
      await this.anonymizePlayerRecords(userId, verifiedEmail);
      if (verifiedEmail) await this.invitations.deleteRecipientInvitations(verifiedEmail);
      if (verifiedEmail) await this.bookings.anonymizePlayersByEmail(verifiedEmail);
      if (email) await this.loginTokens.deleteAllTokens(userId, email);
      await this.usersRepository.anonymizeUser(userId);
      // The update above waits for every uncommitted insert that references the user.
      await this.messages.eraseUserMessages(userId);
      await this.visits.eraseUserNotes(userId);
      await this.helpCalls.eraseUserCalls(userId);
      await this.duties.eraseDuty(userId);
      await this.sessions.deleteUserSessions(userId);
    });
  }

  async getDeletionStatus(userId: string): Promise<DeletionStatus> {
    return { isDeleted: await this.repository.isUserDeleted(userId) };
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

    const rounds = await this.repository.listRounds(userId, participantIds);
    const flightIds = rounds.map((round) => round.flightId);
    await this.flightProgress.erasePositions(userId);
    await this.flights.markFlightsChanged(flightIds);
    await this.scores.fixNetDoubleBogeys(rounds.map((round) => round.id));
    for (const { id, eventId } of participants)
      await this.participants.eraseParticipant(eventId, id);
    await this.roundWrites.anonymizeRounds(rounds.map((round) => round.id));
    for (const { flightId } of rounds.filter(({ isInPlay }) => isInPlay))
      await this.flightPlayers.leaveFlight(flightId, userId);
    await this.scoresNotifier.notifyChanges(flightIds, eventIds);
  }
}
