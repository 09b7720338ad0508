import { applyScoreCorrection, CLEARED_SCORE, type ScoreChanges } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { uniq, uniqBy } from 'es-toolkit';

import { Database } from '../../database/database.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { EntryLocker } from './entryLocker.ts';
import { type CardFlight, type CardRound, RoundsRepository } from '../rounds.repository.ts';
import {
  ScoreEntriesRepository,
  selectEntry,
  type StoredScoreEntry,
} from './scoreEntries.repository.ts';
import {
  holdsCard,
  requireEventNotClosed,
  requireRound,
  requireScorableHole,
} from './scoreRules.ts';
import type { PaperCardsRequest } from './scores.schemas.ts';
import { ScoresNotifier } from './scoresNotifier.ts';
import { RoundWritesRepository } from '../../flights/cards/roundWrites.repository.ts';

function correctEntry(
  entry: StoredScoreEntry,
  changes: ScoreChanges,
  organiserId: string,
): StoredScoreEntry {
  const correctedEntry = applyScoreCorrection(entry, changes, Date.now());
  return {
    ...correctedEntry,
    correctedByUserId: correctedEntry.correctedAt === null ? null : organiserId,
  };
}

/** The organiser's changes to cards. */
@Injectable()
export class CorrectionsService {
  constructor(
    private readonly database: Database,
    private readonly locker: EntryLocker,
    private readonly rounds: RoundsRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly notifier: ScoresNotifier,
    private readonly roundWrites: RoundWritesRepository,
  ) {}

  correctScore(
    organiserId: string,
    roundId: string,
    holeNumber: number,
    changes: ScoreChanges,
  ): Promise<StoredScoreEntry> {
    return this.changeEntry(roundId, holeNumber, (entry) =>
      correctEntry(entry, changes, organiserId),
    );
  }

  /** The score stays, and the flight can change it again. */
  unlockScore(roundId: string, holeNumber: number): Promise<StoredScoreEntry> {
    return this.changeEntry(roundId, holeNumber, (entry) => ({
      ...entry,
      correctedAt: null,
      correctedByUserId: null,
    }));
  }

  /** Stores all of a flight's scores, or none. */
  savePaperCards(
    organiserId: string,
    flightId: string,
    { scores, confirmedRoundIds }: PaperCardsRequest,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { flight, rounds: flightRounds } = requireFlight(
        await this.rounds.lockFlight(flightId),
        flightId,
      );
      const rounds = flightRounds.filter(holdsCard);
      const getRound = (roundId: string): CardRound =>
        requireRound(
          rounds.find((round) => round.roundId === roundId),
          roundId,
        );
      const entries = await this.entries.listEntries(uniq(scores.map(({ roundId }) => roundId)));
      const correctedEntries = uniqBy(
        scores,
        ({ roundId, holeNumber }) => `${roundId} ${holeNumber}`,
      ).map(({ roundId, holeNumber, strokes }) => {
        requireScorableHole(flight, getRound(roundId), holeNumber);
        return correctEntry(
          selectEntry(entries, roundId, holeNumber),
          strokes === null ? CLEARED_SCORE : { strokes },
          organiserId,
        );
      });
      await this.roundWrites.updateRounds(
        confirmedRoundIds.map((roundId) => getRound(roundId).roundId),
        { confirmedAt: Date.now() },
      );
      await this.storeEntries(flight, correctedEntries);
    });
  }

  private changeEntry(
    roundId: string,
    holeNumber: number,
    change: (entry: StoredScoreEntry) => StoredScoreEntry,
  ): Promise<StoredScoreEntry> {
    return this.database.runInTransaction(async () => {
      const { flight, entry } = await this.locker.lockEntry(roundId, holeNumber);
      await this.storeEntries(flight, [change(entry)]);
      return this.entries.getEntry(entry.roundId, holeNumber);
    });
  }

  private async storeEntries(flight: CardFlight, entries: StoredScoreEntry[]): Promise<void> {
    requireEventNotClosed(flight);
    await this.entries.upsertEntries(entries);
    await this.notifier.notifyFlight(flight);
  }
}
