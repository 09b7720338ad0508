import { Injectable } from '@nestjs/common';

import { type LockedCard, RoundsRepository } from '../rounds.repository.ts';
import { ScoreEntriesRepository, type StoredScoreEntry } from './scoreEntries.repository.ts';
import { requireRound, requireScorableHole } from './scoreRules.ts';

/** Locks a card until the caller's transaction ends. For a member of a one-ball team, that is the team's card. */
@Injectable()
export class EntryLocker {
  constructor(
    private readonly rounds: RoundsRepository,
    private readonly entries: ScoreEntriesRepository,
  ) {}

  async lockCard(roundId: string): Promise<LockedCard> {
    return requireRound(await this.rounds.lockCard(roundId), roundId);
  }

  async lockEntry(
    roundId: string,
    holeNumber: number,
  ): Promise<LockedCard & { entry: StoredScoreEntry }> {
    const { flight, round } = await this.lockCard(roundId);
    requireScorableHole(flight, round, holeNumber);
    return { flight, round, entry: await this.entries.getEntry(round.roundId, holeNumber) };
  }
}
