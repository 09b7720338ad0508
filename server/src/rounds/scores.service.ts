import {
  applyHoleSkip,
  applyScoreCorrection,
  applyScoreEdit,
  isEditSuperseded,
  type ScoreChanges,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import { FlightProgressService } from '../flights/flightProgress.service.ts';
import { requireFlight } from '../flights/flightStates.repository.ts';
import { LateScoresRepository } from './lateScores.repository.ts';
import { type CardFlight, RoundsRepository } from './rounds.repository.ts';
import {
  ScoreEntriesRepository,
  selectEntry,
  type StoredScoreEntry,
} from './scoreEntries.repository.ts';
import {
  requireEventNotClosed,
  requireScorableHole,
  requireUnlockedEntry,
  requireOpenEditWindow,
  getEventClosedAt,
  hasHole,
  isOnScorecard,
  requireRound,
} from './scoreRules.ts';
import type { SavedScore, ScoreEditRequest } from './scores.schemas.ts';
import { ScoresNotifier } from './scoresNotifier.ts';

interface SkippedHole {
  flightId: string;
  holeNumber: number;
  at: Timestamp;
}

@Injectable()
export class ScoresService {
  constructor(
    private readonly database: Database,
    private readonly rounds: RoundsRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly lateScores: LateScoresRepository,
    private readonly flightProgress: FlightProgressService,
    private readonly notifier: ScoresNotifier,
  ) {}

  saveScore(roundId: string, holeNumber: number, request: ScoreEditRequest): Promise<SavedScore> {
    const now = Date.now();
    const edit = { ...request, editedAt: Math.min(request.editedAt ?? now, now) };

    return this.database.runInTransaction(async () => {
      const { flight, entry } = await this.lockEntry(roundId, holeNumber);
      // Checked first, so that a repeated request succeeds after a correction or the closing.
      if (isEditSuperseded(entry, edit)) return { entry, isLate: false };
      requireUnlockedEntry(entry);
      requireOpenEditWindow(flight, edit.editedAt, now);

      if (flight.event?.status === 'closed') {
        await this.lateScores.insertEdit({ roundId, holeNumber, edit });
        await this.notifier.notifyChanges([], [flight.event.id]);
        return { entry, isLate: true };
      }

      const editedEntry = applyScoreEdit(entry, edit);
      await this.entries.upsertEntries([editedEntry]);
      await this.notifier.notifyEdit(flight, editedEntry);
      await this.flightProgress.applyInputs(flight.id, [
        { type: 'score', at: edit.editedAt, ...(edit.strokes && { holeNumber }) },
      ]);
      return { entry: editedEntry, isLate: false };
    });
  }

  correctScore(
    organiserId: string,
    roundId: string,
    holeNumber: number,
    changes: ScoreChanges,
  ): Promise<StoredScoreEntry> {
    return this.database.runInTransaction(async () => {
      const { flight, entry } = await this.lockEntry(roundId, holeNumber);
      requireEventNotClosed(flight);
      const correctedEntry = applyScoreCorrection(entry, changes, Date.now());
      await this.storeEntries(flight, [{ ...correctedEntry, correctedByUserId: organiserId }]);
      return this.entries.getEntry(roundId, holeNumber);
    });
  }

  /**
   * Gives net double bogey to each player without a score on the hole. Changes nothing in a closed
   * event. Joins the caller's transaction; call it before anything else that locks the flight.
   */
  async recordSkippedHole({ flightId, holeNumber, at }: SkippedHole): Promise<void> {
    await this.database.runInTransaction(async () => {
      const flight = requireFlight(await this.rounds.lockFlight(flightId), flightId);
      if (getEventClosedAt(flight) !== null) return;

      const roundIds = (await this.rounds.listRounds({ flightId }))
        .filter((round) => isOnScorecard(round, flight) && hasHole(round, holeNumber))
        .map((round) => round.roundId);
      const entries = await this.entries.listEntries(roundIds, holeNumber);
      await this.storeEntries(
        flight,
        roundIds.map((roundId) => applyHoleSkip(selectEntry(entries, roundId, holeNumber), at)),
      );
    });
  }

  private async lockEntry(
    roundId: string,
    holeNumber: number,
  ): Promise<{ flight: CardFlight; entry: StoredScoreEntry }> {
    const flight = requireRound(await this.rounds.lockFlightOfRound(roundId), roundId);
    const [round] = await this.rounds.listRounds({ roundIds: [roundId] });
    requireScorableHole(flight, requireRound(round, roundId), holeNumber);
    return { flight, entry: await this.entries.getEntry(roundId, holeNumber) };
  }

  private async storeEntries(
    { id, event }: CardFlight,
    entries: StoredScoreEntry[],
  ): Promise<void> {
    await this.entries.upsertEntries(entries);
    await this.notifier.notifyChanges([id], event ? [event.id] : []);
  }
}
