import {
  hasScoreValues,
  mapHolesToNewStart,
  moveScores,
  type StartHoleChange,
} from '@fairpace/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';

import { requireFlight } from '../../errors/requireFlight.ts';
import { RoundWritesRepository } from '../../flights/cards/roundWrites.repository.ts';
import { StartHoleChanges } from '../../flights/commands/startHoleChanges.ts';
import { RoundsRepository } from '../rounds.repository.ts';
import { ScoreEntriesRepository } from './scoreEntries.repository.ts';
import { getEventClosedAt } from './scoreRules.ts';
import { ScoresNotifier } from './scoresNotifier.ts';

/** Moves the scores that a flight entered from the wrong starting hole to the holes that it played. */
@Injectable()
export class ScoreMovesService implements OnModuleInit {
  constructor(
    private readonly startHoleChanges: StartHoleChanges,
    private readonly rounds: RoundsRepository,
    private readonly roundWrites: RoundWritesRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly notifier: ScoresNotifier,
  ) {}

  onModuleInit(): void {
    this.startHoleChanges.subscribe((flightId, change) => this.followStartHole(flightId, change));
  }

  private async followStartHole(flightId: string, change: StartHoleChange): Promise<void> {
    const { flight, rounds } = requireFlight(await this.rounds.findFlight(flightId), flightId);
    const roundIds = rounds.map(({ roundId }) => roundId);
    if (getEventClosedAt(flight) === null) await this.moveFlightScores(roundIds, change);
    await this.notifier.notifyFlight(flight);
  }

  private async moveFlightScores(roundIds: string[], change: StartHoleChange): Promise<void> {
    const entries = await this.entries.listEntries(roundIds);
    // An organiser who corrected a score has checked its hole.
    if (entries.some(({ correctedAt }) => correctedAt !== null)) return;

    const scoredHoleNumbers = entries.filter(hasScoreValues).map(({ holeNumber }) => holeNumber);
    const destinations = mapHolesToNewStart(change, scoredHoleNumbers);
    if (destinations.size === 0) return;

    const movedEntries = roundIds.flatMap((roundId) => {
      const cardEntries = entries.filter((entry) => entry.roundId === roundId);
      return moveScores(cardEntries, destinations, Date.now()).map((entry) => ({
        ...entry,
        roundId,
        fixedStrokes: null,
      }));
    });
    await this.entries.upsertEntries(movedEntries);
    await this.roundWrites.updateRounds(roundIds, { confirmedAt: null });
  }
}
