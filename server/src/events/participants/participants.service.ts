import { randomUUID } from 'node:crypto';
import {
  isActiveParticipant,
  MAX_PARTICIPANTS_PER_EVENT,
  type ParticipantStatus,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { keyBy, shuffle } from 'es-toolkit';

import { ApiError } from '../../errors/apiError.ts';
import { validateTeeSetId } from '../../flights/scheduling/flightPlans.ts';
import { type EventContext, EventEditor } from '../eventEditor.ts';
import { AssignmentsService } from '../flights/assignments.service.ts';
import { getParticipant, requireTeamSizes } from '../state/participantChecks.ts';
import {
  ParticipantsRepository,
  type StoredParticipant,
} from '../state/participants.repository.ts';
import type { Participant, ParticipantRequest } from '../state/participants.schemas.ts';

type ParticipantValues = ParticipantRequest &
  Pick<Participant, 'id'> &
  Partial<Pick<Participant, 'courseHandicap'>>;

@Injectable()
export class ParticipantsService {
  constructor(
    private readonly repository: ParticipantsRepository,
    private readonly editor: EventEditor,
    private readonly assignments: AssignmentsService,
  ) {}

  listParticipants(eventId: string): Promise<StoredParticipant[]> {
    return this.repository.listParticipants(eventId);
  }

  saveParticipant(eventId: string, values: ParticipantValues): Promise<Participant> {
    return this.editor.editEvent(eventId, async (context) => {
      validateTeeSetId(context.course, values.teeSetId);
      await this.requireUnusedEmail(eventId, values);
      await this.upsertParticipants(context, [values]);
      return getParticipant(await this.listParticipants(eventId), values.id);
    });
  }

  /** Adds or updates participants in bulk, and recalculates their rounds. */
  async upsertParticipants(context: EventContext, valuesList: ParticipantValues[]): Promise<void> {
    const eventId = context.event.id;
    const participants = await this.listParticipants(eventId);
    const participantsById = keyBy(participants, ({ id }) => id);
    const participantCount =
      participants.length + valuesList.filter(({ id }) => !participantsById[id]).length;
    const limit = MAX_PARTICIPANTS_PER_EVENT;
    if (participantCount > limit)
      throw new ApiError(
        'event_full',
        `${participantCount} participants exceed the limit of ${limit}`,
        { limit },
      );

    // Numbers in start list order would let golfers identify "Player 17" from the start sheet.
    let lastPlayerNumber = Math.max(0, ...participants.map(({ playerNumber }) => playerNumber));
    const rows = shuffle(valuesList).map((values) => {
      const stored = participantsById[values.id];
      const playerNumber = stored?.playerNumber ?? ++lastPlayerNumber;
      return { ...stored, ...values, eventId, playerNumber, status: stored?.status };
    });
    await this.repository.upsertParticipants(rows);
    requireTeamSizes(await this.listParticipants(eventId), context.event.format);
    const savedIds = new Set(rows.map(({ id }) => id));
    await this.assignments.recalculateRounds(context, ({ id }) => savedIds.has(id));
  }

  /** Enters the participants of `sourceId`, without their flights and accounts. */
  copyParticipants(sourceId: string, eventId: string): Promise<void> {
    return this.editor.editEvent(eventId, async (context) => {
      const participants = (await this.listParticipants(sourceId)).filter(
        ({ isAnonymized }) => !isAnonymized,
      );
      await this.upsertParticipants(
        context,
        participants.map((participant) => ({
          ...participant,
          id: randomUUID(),
          // A substitute would otherwise overfill the team of a member who withdrew.
          team: isActiveParticipant(participant) ? participant.team : null,
        })),
      );
    });
  }

  setStatus(eventId: string, participantId: string, status: ParticipantStatus): Promise<void> {
    return this.editor.editEvent(eventId, async (context) => {
      const participant = getParticipant(await this.listParticipants(eventId), participantId);
      await this.repository.upsertParticipants([{ ...participant, eventId, status }]);
      requireTeamSizes(await this.listParticipants(eventId), context.event.format);
      await this.assignments.recalculateRounds(context, ({ id }) => id === participantId);
    });
  }

  /** Detaches the golfer who joined as this participant. The card keeps its scores. */
  releaseParticipant(eventId: string, participantId: string): Promise<void> {
    return this.editor.editEvent(eventId, async () => {
      const participants = await this.listParticipants(eventId);
      await this.assignments.detachAccount(eventId, getParticipant(participants, participantId));
    });
  }

  removeParticipant(eventId: string, participantId: string): Promise<void> {
    return this.editor.editEvent(eventId, async (context) => {
      const participants = await this.listParticipants(eventId);
      await this.deleteParticipants(
        context,
        participants.filter(({ id }) => id === participantId),
      );
    });
  }

  async deleteParticipants(context: EventContext, participants: Participant[]): Promise<void> {
    await this.assignments.unassignParticipants(context, participants);
    await this.repository.deleteParticipants(participants.map(({ id }) => id));
  }

  private async requireUnusedEmail(
    eventId: string,
    { id, email }: ParticipantValues,
  ): Promise<void> {
    const participants = await this.listParticipants(eventId);
    const owner = participants.find((other) => email && other.email === email && other.id !== id);
    if (!owner) return;
    throw new ApiError(
      'participant_email_taken',
      `email ${email} belongs to participant ${owner.id}`,
      { name: owner.name },
    );
  }
}
