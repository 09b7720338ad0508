import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import type { Session } from '../../access/sessions.repository.ts';
import { getLocalDate } from '../../courses/localTime.ts';
import { Database } from '../../database/database.ts';
import { ApiError } from '../../errors/apiError.ts';
import { createFieldError } from '../../errors/fieldError.ts';
import { ActiveFlightsService } from '../../flights/players/activeFlights.service.ts';
import { FlightDetailsService } from '../../flights/details/flightDetails.service.ts';
import { resolveTeeTime } from '../../flights/scheduling/flightPlans.ts';
import { FlightPlayersRepository } from '../../flights/state/flightPlayers.repository.ts';
import type { Flight } from '../../flights/schemas/flights.schemas.ts';
import type { User } from '../../users/users.schemas.ts';
import { UsersService } from '../../users/users.service.ts';
import { type EventContext, EventEditor, requireLiveEvent } from '../eventEditor.ts';
import type { CodeTarget } from '../events.repository.ts';
import { AssignmentsService } from '../flights/assignments.service.ts';
import { EventFlightsService } from '../flights/eventFlights.service.ts';
import type { Participant } from '../state/participants.schemas.ts';
import { ParticipantsService } from '../participants/participants.service.ts';
import { CodeLookupService } from './codeLookup.service.ts';
import type { JoinEventRequest } from './joining.schemas.ts';
import { createJoinError, isNameListed, selectParticipant } from './joinRules.ts';

@Injectable()
export class JoiningService {
  constructor(
    private readonly database: Database,
    private readonly codeLookup: CodeLookupService,
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsService,
    private readonly assignments: AssignmentsService,
    private readonly flights: EventFlightsService,
    private readonly activeFlights: ActiveFlightsService,
    private readonly flightDetails: FlightDetailsService,
    private readonly players: FlightPlayersRepository,
    private readonly users: UsersService,
  ) {}

  async joinEvent(session: Session, request: JoinEventRequest): Promise<Flight> {
    const target = await this.codeLookup.resolveEventCode(session.userId, request.code);
    const flightId = await this.database.runInTransaction(async () => {
      // Account deletion also locks the user before the event.
      await this.players.lockUser(session.userId);
      const user = await this.users.getUser(session.userId);
      return this.editor.runLocked(target.eventId, (context) =>
        this.enterFlight(context, user, { ...request, ...target }),
      );
    });
    return this.flightDetails.getFlight(flightId, session);
  }

  private async enterFlight(
    context: EventContext,
    user: User,
    request: JoinEventRequest & CodeTarget,
  ): Promise<string> {
    requireLiveEvent(context.event);
    const participants = await this.participants.listParticipants(context.event.id);
    const participant = selectParticipant(participants, user, request);
    const existingFlightId = request.flightId ?? participant?.flightId;
    const flightId = existingFlightId ?? randomUUID();
    const isAssigned = participant?.flightId === flightId;
    const canChooseFlight = context.event.isOpenEntryEnabled && !participant?.hasScores;
    if (!isAssigned && !(canChooseFlight && (existingFlightId ?? request.newFlight)))
      throw createJoinError(user, participant);

    // A namesake can still enter with the code of a flight, which shows its names first.
    if (!participant && !request.flightId && isNameListed(participants, user))
      throw new ApiError(
        'name_on_start_list',
        `A participant without an account has the name of user ${user.id}`,
        { name: user.displayName },
      );

    const previousParticipant = participants.find(({ userId }) => userId === user.id);
    if (previousParticipant && previousParticipant !== participant)
      await this.assignments.detachAccount(context.event.id, previousParticipant);
    await this.activeFlights.requireNoOtherFlight(user.id, flightId);
    if (!existingFlightId && request.newFlight)
      await this.createFlight(context, flightId, request.newFlight);
    const participantId = participant?.id ?? (await this.createParticipant(context, user));
    if (!isAssigned)
      await this.assignments.assignParticipants(context, [{ participantId, flightId }]);
    if (participant) await this.completeGender(context, participant, user);
    await this.assignments.attachAccount(participantId, flightId, user.id);
    return flightId;
  }

  /** A picked name can be the wrong one, so only the golfer's own address links the two. */
  private async completeGender(
    context: EventContext,
    participant: Participant,
    { email, isEmailVerified, gender }: User,
  ): Promise<void> {
    if (participant.gender === null && gender && isEmailVerified && participant.email === email)
      await this.participants.upsertParticipants(context, [{ ...participant, gender }]);
  }

  private async createFlight(
    context: EventContext,
    flightId: string,
    start: NonNullable<JoinEventRequest['newFlight']>,
  ): Promise<void> {
    const { event, course } = context;
    const teeTime = resolveTeeTime(course, start) ?? start.teeTime;
    if (getLocalDate(teeTime, course.timeZone) !== event.date)
      throw createFieldError('newFlight.teeTime', teeTime, `Choose a tee time on ${event.date}`);
    await this.flights.saveFlight(context, flightId, {
      teeTime,
      startHole: start.startHole,
      shotgunLabel: null,
    });
  }

  private async createParticipant(context: EventContext, user: User): Promise<string> {
    const id = randomUUID();
    const email = user.isEmailVerified ? user.email : null;
    await this.participants.upsertParticipants(context, [
      {
        id,
        name: user.displayName,
        email,
        handicap: user.handicap,
        gender: user.gender,
        teeSetId: null,
      },
    ]);
    return id;
  }
}
