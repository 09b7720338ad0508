import {
  applyHoleSkip,
  applyScoreEdit,
  hasMovedEdits,
  isEditSuperseded,
  listHoleScores,
  listScoreInputs,
  redateMovedEdit,
  type ScoreEntry,
  type Timestamp,
} from '@fairpace/domain';
import { Injectable } from '@nestjs/common';

import type { ResourceRole } from '../../access/accessRules.ts';
import { Database } from '../../database/database.ts';
import { FlightProgressService } from '../../flights/record/flightProgress.service.ts';
import { ApiError } from '../../errors/apiError.ts';
import { requireFlight } from '../../errors/requireFlight.ts';
import { EntryLocker } from './entryLocker.ts';
import { LateScoresRepository } from './lateScores.repository.ts';
import { type CardFlight, RoundsRepository } from '../rounds.repository.ts';
import { ScoreEntriesRepository, selectEntry } from './scoreEntries.repository.ts';
import { ScoreMovesService } from './scoreMoves.service.ts';
import {
  getEventClosedAt,
  hasHole,
  isPlaying,
  requireOpenEditWindow,
  requireScorableHole,
  requireUnlockedEntry,
} from './scoreRules.ts';
import type { CardConfirmation, SavedScore, ScoreEditRequest } from './scores.schemas.ts';
import { ScoresNotifier } from './scoresNotifier.ts';
import { ScoringRightsRepository } from './scoringRights.repository.ts';
import { RoundWritesRepository } from '../../flights/cards/roundWrites.repository.ts';

interface Scorer {
  userId: string;
  /** For the round. */
  roles: ResourceRole[];
}

interface SkippedHole {
  flightId: string;
  holeNumber: number;
  at: Timestamp;
}

function hasScoreChanged(before: ScoreEntry, after: ScoreEntry): boolean {
  return before.status !== after.status || before.strokes !== after.strokes;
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
    private readonly locker: EntryLocker,
    private readonly scoringRights: ScoringRightsRepository,
    private readonly roundWrites: RoundWritesRepository,
    private readonly moves: ScoreMovesService,
  ) {}

  async saveScore(
    scorer: Scorer,
    roundId: string,
    requestedHoleNumber: number,
    { firstHoleNumber, ...request }: ScoreEditRequest,
  ): Promise<SavedScore> {
    const now = Date.now();
    const requestedEdit = { ...request, editedAt: Math.min(request.editedAt ?? now, now) };

    await this.requireScorer(scorer, roundId, requestedEdit.editedAt);

    return this.database.runInTransaction(async () => {
      const { flight, round, entries } = await this.locker.lockCard(roundId, requestedHoleNumber);
      const destination = await this.moves.followMove(round, requestedHoleNumber, firstHoleNumber);
      const holeNumber = destination ?? requestedHoleNumber;
      requireScorableHole(flight, round, holeNumber);
      const entry = destination
        ? await this.entries.getEntry(round.roundId, holeNumber)
        : selectEntry(entries, round.roundId, holeNumber);
      // The second case is a start that was changed and changed back while the edit was queued.
      const isForThisHole = destination !== undefined || firstHoleNumber === round.holes[0]?.number;
      const edit =
        isForThisHole && hasMovedEdits(entry)
          ? redateMovedEdit(entry, requestedEdit)
          : requestedEdit;
      // Checked first, so that a repeated request succeeds after a correction or the closing.
      if (isEditSuperseded(entry, edit)) return { entry, isLate: false };
      requireUnlockedEntry(entry);
      requireOpenEditWindow(flight, edit.editedAt, now);

      const lateEdit = { roundId: round.roundId, holeNumber, edit };
      // Phones resend a late edit until it is applied, which reopening the event must not do for them.
      if (flight.event && (await this.lateScores.findEdit(lateEdit)))
        return { entry, isLate: true };
      if (flight.event?.status === 'closed') {
        await this.lateScores.insertEdit(lateEdit);
        await this.notifier.notifyChanges([], [flight.event.id]);
        return { entry, isLate: true };
      }

      const editedEntry = applyScoreEdit(entry, edit);
      await this.entries.upsertEntry(editedEntry);

      for (const input of listScoreInputs(holeNumber, edit))
        await this.flightProgress.applyInputToLockedFlight(flight.id, input);
      await this.notifier.notifyEdit(flight, editedEntry, edit);
      if (round.confirmedAt !== null && hasScoreChanged(entry, editedEntry))
        await this.storeConfirmation(flight, round.roundId, null);
      if (flight.event && editedEntry.contestMeters !== entry.contestMeters)
        await this.notifier.notifyChanges(
          await this.rounds.listEventFlightIds(flight.event.id),
          [],
        );
      return { entry: editedEntry, isLate: false };
    });
  }

  /** Does nothing when a partner changed a score after `confirmedAt`, since the player has not seen it. */
  async confirmCard(scorer: Scorer, roundId: string, request: CardConfirmation): Promise<void> {
    const confirmedAt = Math.min(request.confirmedAt ?? Infinity, Date.now());
    await this.requireScorer(scorer, roundId, confirmedAt);
    await this.database.runInTransaction(async () => {
      const { flight, round, entries } = await this.locker.lockCard(roundId);
      const edits = entries.flatMap((entry) => entry.edits);
      if (edits.some(({ strokes, editedAt }) => strokes !== undefined && editedAt > confirmedAt))
        return;
      await this.storeConfirmation(flight, round.roundId, confirmedAt);
    });
  }

  /** Stores what each pick-up and skip of these rounds counts, before their handicaps are erased. */
  async fixNetDoubleBogeys(roundIds: string[]): Promise<void> {
    const entries = await this.entries.listEntries(roundIds);
    const fixedEntries = (await this.rounds.listRounds(roundIds)).flatMap((round) =>
      listHoleScores({
        ...round,
        entries: entries.filter((entry) => entry.roundId === round.roundId),
      })
        .filter(({ status }) => status === 'picked_up' || status === 'skipped')
        .map(({ holeNumber, strokes }) => ({
          ...selectEntry(entries, round.roundId, holeNumber),
          fixedStrokes: strokes,
        })),
    );
    await this.entries.upsertEntries(fixedEntries);
  }

  /**
   * Gives net double bogey to each player without a score on the hole. Changes nothing in a closed
   * event. Joins the caller's transaction; call it before anything else that locks the flight.
   */
  async recordSkippedHole({ flightId, holeNumber, at }: SkippedHole): Promise<void> {
    await this.database.runInTransaction(async () => {
      const { flight, rounds } = requireFlight(await this.rounds.lockFlight(flightId), flightId);
      if (getEventClosedAt(flight) !== null) return;

      const roundIds = rounds
        .filter((round) => isPlaying(round, flight) && hasHole(round, holeNumber))
        .map((round) => round.roundId);
      const entries = await this.entries.listEntries(roundIds, holeNumber);
      await this.entries.upsertEntries(
        roundIds.map((roundId) => applyHoleSkip(selectEntry(entries, roundId, holeNumber), at)),
      );
      await this.notifier.notifyFlight(flight);
    });
  }

  /** Judges by the time of the action, so that a later change of flight costs a phone without signal nothing. */
  private async requireScorer(
    { userId, roles }: Scorer,
    roundId: string,
    actedAt: Timestamp,
  ): Promise<void> {
    if (roles.includes('player') || roles.includes('round_owner')) return;
    if (!(await this.scoringRights.wasPartnerAt(userId, roundId, actedAt)))
      throw new ApiError(
        'forbidden',
        `User ${userId} was not in the flight of round ${roundId} at ${actedAt}`,
      );
  }

  private async storeConfirmation(
    flight: CardFlight,
    roundId: string,
    confirmedAt: Timestamp | null,
  ): Promise<void> {
    await this.roundWrites.updateRounds([roundId], { confirmedAt });
    await this.notifier.notifyFlight(flight);
  }
}
