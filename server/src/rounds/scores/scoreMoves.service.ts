import {
  listScoredHoleNumbers,
  mapEntriesToNewStart,
  mapHolesToNewStart,
  moveScores,
  type StartHoleChange,
} from '@fairpace/domain';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { union } from 'es-toolkit';

import { requireFlight } from '../../errors/requireFlight.ts';
import { RoundWritesRepository } from '../../flights/cards/roundWrites.repository.ts';
import { StartHoleChanges } from '../../flights/commands/startHoleChanges.ts';
import { type CardRound, RoundsRepository } from '../rounds.repository.ts';
import { ScoreEntriesRepository } from './scoreEntries.repository.ts';
import { ScoreMovesRepository } from './scoreMoves.repository.ts';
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
    private readonly moves: ScoreMovesRepository,
    private readonly notifier: ScoresNotifier,
  ) {}

  onModuleInit(): void {
    this.startHoleChanges.subscribe((flightId, change) => this.followStartHole(flightId, change));
  }

  /**
   * Where a score goes that was entered on a card beginning with `firstHoleNumber`. Undefined unless
   * the starting hole has changed since. The caller holds the card's lock.
   */
  async followMove(
    { flightId, holes }: CardRound,
    holeNumber: number,
    firstHoleNumber: number | undefined,
  ): Promise<number | undefined> {
    if (firstHoleNumber === undefined || firstHoleNumber === holes[0]?.number) return undefined;
    const move = await this.moves.findMove(flightId, firstHoleNumber);
    if (!move) return undefined;

    const scoredHoleNumbers = union(move.scoredHoleNumbers, [holeNumber]);
    await this.moves.upsertMove({ ...move, scoredHoleNumbers });
    const change = { oldOrder: move.oldOrder, newOrder: holes.map(({ number }) => number) };
    return mapHolesToNewStart(change, scoredHoleNumbers).get(holeNumber);
  }

  private async followStartHole(flightId: string, change: StartHoleChange): Promise<void> {
    const { flight, rounds } = requireFlight(await this.rounds.findFlight(flightId), flightId);
    const roundIds = rounds.map(({ roundId }) => roundId);
    if (getEventClosedAt(flight) === null) await this.moveFlightScores(flightId, roundIds, change);
    await this.notifier.notifyFlight(flight);
  }

  private async moveFlightScores(
    flightId: string,
    roundIds: string[],
    change: StartHoleChange,
  ): Promise<void> {
    const entries = await this.entries.listEntries(roundIds);
    // An organiser who corrected a score has checked its hole.
    if (entries.some(({ correctedAt }) => correctedAt !== null)) return;

    const scoredHoleNumbers = listScoredHoleNumbers(entries);
    const movedAt = Date.now();
    const [firstHoleNumber] = change.oldOrder;
    if (firstHoleNumber === undefined) return;
    await this.moves.upsertMove({
      flightId,
      firstHoleNumber,
      oldOrder: [...change.oldOrder],
      scoredHoleNumbers,
      movedAt,
    });
    const destinations = mapEntriesToNewStart(change, entries);
    if (destinations.size === 0) return;

    const movedEntries = roundIds.flatMap((roundId) => {
      const cardEntries = entries.filter((entry) => entry.roundId === roundId);
      return moveScores(cardEntries, destinations, movedAt).map((entry) => ({
        ...entry,
        roundId,
        fixedStrokes: null,
      }));
    });
    await this.entries.upsertEntries(movedEntries);
    await this.roundWrites.updateRounds(roundIds, { confirmedAt: null });
  }
}
