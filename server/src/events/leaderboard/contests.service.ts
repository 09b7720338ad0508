import { FORMAT_RULES } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { ApiError } from '../../errors/apiError.ts';
import { ContestEntriesRepository } from '../../rounds/scores/contestEntries.repository.ts';
import { EventEditor } from '../eventEditor.ts';
import { StandingsService } from './standings.service.ts';
import { listOverallRows } from './standings.ts';
import { getParticipant } from '../state/participantChecks.ts';
import { ParticipantsRepository } from '../state/participants.repository.ts';
import type { ContestResult } from './contests.schemas.ts';
import { ContestWinnersRepository } from './contestWinners.repository.ts';

@Injectable()
export class ContestsService {
  constructor(
    private readonly editor: EventEditor,
    private readonly standings: StandingsService,
    private readonly participants: ParticipantsRepository,
    private readonly entries: ContestEntriesRepository,
    private readonly winners: ContestWinnersRepository,
  ) {}

  async listContests(eventId: string): Promise<ContestResult[]> {
    const standings = await this.standings.getStandings(eventId);
    const { event } = standings;
    if (event.contests.length === 0) return [];
    const { hasSharedBall } = FORMAT_RULES[event.format];
    // A one-ball team enters on its one card, so only the organiser knows whose shot it was.
    const players = listOverallRows(standings).flatMap((competitor) =>
      competitor.players.map(({ participantId, name }) => ({
        participantId,
        name,
        entryName: hasSharedBall ? competitor.name : name,
      })),
    );
    const winners = await this.winners.listWinners(eventId);

    return (await this.entries.attachEntries(eventId, event.contests)).map(
      ({ holeNumber, type, entries }) => {
        const namedEntries = entries.flatMap((entry) => {
          const player = players.find(({ participantId }) => participantId === entry.participantId);
          return player ? { ...entry, name: player.entryName } : [];
        });
        const winnerId = winners.find(
          (winner) => winner.holeNumber === holeNumber && winner.type === type,
        )?.participantId;
        const winner = players.find(({ participantId }) => participantId === winnerId);
        const winningEntry = namedEntries.find(({ name, participantId }) =>
          hasSharedBall ? name === winner?.entryName : participantId === winnerId,
        );
        return {
          holeNumber,
          type,
          entries: namedEntries,
          winner: winner
            ? { ...winner, distanceMeters: winningEntry?.distanceMeters ?? null }
            : null,
        };
      },
    );
  }

  /** Also in a closed event, because the markers often come in after the last card. */
  setWinner(eventId: string, holeNumber: number, participantId: string | null): Promise<void> {
    return this.editor.runLocked(eventId, async ({ event }) => {
      const contest = event.contests.find((candidate) => candidate.holeNumber === holeNumber);
      if (!contest)
        throw new ApiError(
          'not_found',
          `Event ${eventId} has no contest on holeNumber ${holeNumber}`,
        );
      await this.winners.deleteWinner(eventId, holeNumber);
      if (participantId === null) return;
      const { id } = getParticipant(
        await this.participants.listParticipants(eventId),
        participantId,
      );
      await this.winners.insertWinner({ ...contest, eventId, participantId: id });
    });
  }
}
