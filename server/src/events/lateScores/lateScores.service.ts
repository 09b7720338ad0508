import { applyScoreEdit, type CardHole } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { groupBy } from 'es-toolkit';

import { Database } from '../../database/database.ts';
import { type LateEdit, LateScoresRepository } from '../../rounds/scores/lateScores.repository.ts';
import { type CardRound, RoundsRepository } from '../../rounds/rounds.repository.ts';
import {
  ScoreEntriesRepository,
  selectEntry,
  type StoredScoreEntry,
} from '../../rounds/scores/scoreEntries.repository.ts';
import { requireUnlockedEntry } from '../../rounds/scores/scoreRules.ts';
import type { LateScore, LateScoreResolution } from '../../rounds/scores/scores.schemas.ts';
import { ScoresNotifier } from '../../rounds/scores/scoresNotifier.ts';
import { EventsRepository } from '../events.repository.ts';
import { StandingsService } from '../leaderboard/standings.service.ts';

/** The late edits of one entry, and their combined effect. */
interface EntryChange {
  round: CardRound;
  hole: CardHole;
  lateEdits: LateEdit[];
  current: StoredScoreEntry;
  proposed: StoredScoreEntry;
}

function listEntryChanges(
  round: CardRound,
  entries: StoredScoreEntry[],
  roundEdits: LateEdit[],
): EntryChange[] {
  return round.holes.flatMap((hole) => {
    const lateEdits = roundEdits.filter((lateEdit) => lateEdit.holeNumber === hole.number);
    if (lateEdits.length === 0) return [];
    const current = selectEntry(entries, round.roundId, hole.number);
    const unlockedEntry: StoredScoreEntry = { ...current, correctedAt: null };
    const proposed = lateEdits.reduce(
      (entry, { edit }) => applyScoreEdit(entry, edit),
      unlockedEntry,
    );
    return [{ round, hole, lateEdits, current, proposed }];
  });
}

function toLateScore({ round, hole, lateEdits, current, proposed }: EntryChange): LateScore {
  return {
    editIds: lateEdits.map((lateEdit) => lateEdit.id),
    roundId: round.roundId,
    name: round.name,
    holeNumber: hole.number,
    par: hole.par,
    isLocked: current.correctedAt !== null,
    current,
    proposed,
    editedAt: Math.max(...lateEdits.map(({ edit }) => edit.editedAt)),
    receivedAt: Math.max(...lateEdits.map((lateEdit) => lateEdit.receivedAt)),
  };
}

@Injectable()
export class LateScoresService {
  constructor(
    private readonly database: Database,
    private readonly repository: LateScoresRepository,
    private readonly rounds: RoundsRepository,
    private readonly entries: ScoreEntriesRepository,
    private readonly notifier: ScoresNotifier,
    private readonly events: EventsRepository,
    private readonly standings: StandingsService,
  ) {}

  async listLateScores(eventId: string): Promise<LateScore[]> {
    const changes = await this.loadChanges(await this.repository.listPendingEdits(eventId));
    return changes.map(toLateScore);
  }

  /** Ignores an id that is not pending in this event, so that a repeated request succeeds. */
  async resolveLateScores(
    eventId: string,
    { editIds, status }: LateScoreResolution,
  ): Promise<void> {
    await this.database.runInTransaction(async () => {
      await this.events.lockEvent(eventId);
      const lateEdits = await this.repository.listPendingEdits(eventId, editIds);
      const changes = status === 'applied' ? await this.loadChanges(lateEdits) : [];
      for (const { current } of changes) requireUnlockedEntry(current);

      await this.entries.upsertEntries(changes.map((change) => change.proposed));
      if (changes.length > 0) await this.standings.updateStoredResult(eventId);
      await this.repository.updateStatus(
        lateEdits.map((lateEdit) => lateEdit.id),
        status,
      );
      await this.notifier.notifyChanges(
        changes.map(({ round }) => round.flightId),
        [eventId],
      );
    });
  }

  private async loadChanges(lateEdits: LateEdit[]): Promise<EntryChange[]> {
    const editsByRoundId = groupBy(lateEdits, (lateEdit) => lateEdit.roundId);
    const roundIds = Object.keys(editsByRoundId);
    const rounds = await this.rounds.listRounds(roundIds);
    const entriesByRoundId = groupBy(
      await this.entries.listEntries(roundIds),
      (entry) => entry.roundId,
    );
    return rounds.flatMap((round) =>
      listEntryChanges(
        round,
        entriesByRoundId[round.roundId] ?? [],
        editsByRoundId[round.roundId] ?? [],
      ),
    );
  }
}
