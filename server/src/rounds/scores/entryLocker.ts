import { Injectable } from '@nestjs/common';

import { type CardFlight, type LockedCard, RoundsRepository } from '../rounds.repository.ts';
import { selectEntry, type StoredScoreEntry } from './scoreEntries.repository.ts';
import { requireRound, requireScorableHole } from './scoreRules.ts';

/** Locks a card until the caller's transaction ends. For a member of a one-ball team, that is the team's card. */
@Injectable()
export class EntryLocker {
  constructor(private readonly rounds: RoundsRepository) {}

  async lockCard(roundId: string, holeNumber?: number): Promise<LockedCard> {
    return requireRound(await this.rounds.lockCard(roundId, holeNumber), roundId);
  }

  async lockEntry(
    roundId: string,
    holeNumber: number,
  ): Promise<{ flight: CardFlight; entry: StoredScoreEntry }> {
    const { flight, round, entries } = await this.lockCard(roundId, holeNumber);
    requireScorableHole(flight, round, holeNumber);
    return { flight, entry: selectEntry(entries, round.roundId, holeNumber) };
  }
}
