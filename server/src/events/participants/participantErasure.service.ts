import { Injectable } from '@nestjs/common';

import { EventEditor } from '../eventEditor.ts';
import { AssignmentsService } from '../flights/assignments.service.ts';
import { StandingsService } from '../leaderboard/standings.service.ts';
import { ParticipantsRepository } from '../state/participants.repository.ts';

/** What an account deletion does to an event. */
@Injectable()
export class ParticipantErasureService {
  constructor(
    private readonly editor: EventEditor,
    private readonly participants: ParticipantsRepository,
    private readonly assignments: AssignmentsService,
    private readonly standings: StandingsService,
  ) {}

  /** A closed event keeps its positions. In another, a player with holes to play is withdrawn. */
  eraseParticipant(eventId: string, participantId: string): Promise<void> {
    return this.editor.runLocked(eventId, async (context) => {
      const participants = await this.participants.listParticipants(eventId);
      const participant = participants.find(({ id }) => id === participantId);
      if (!participant) return;
      const { playerNumber, status } = participant;
      const { event } = context;

      if (event.status === 'closed') await this.standings.eraseStoredFigures(event, playerNumber);
      else if (status === 'active' && (await this.hasHolesToPlay(eventId, playerNumber)))
        await this.participants.upsertParticipants([
          { ...participant, eventId, status: 'withdrawn' },
        ]);
      await this.participants.anonymizeParticipants([participantId]);
      if (event.status !== 'closed')
        await this.assignments.recalculateRounds(context, ({ id }) => id === participantId);
    });
  }

  private async hasHolesToPlay(eventId: string, playerNumber: number): Promise<boolean> {
    const { competitors } = (await this.standings.readStandings(eventId)).result;
    return competitors.some(
      ({ memberNumbers, missingHoleNumbers }) =>
        memberNumbers.includes(playerNumber) && missingHoleNumbers.length > 0,
    );
  }
}
