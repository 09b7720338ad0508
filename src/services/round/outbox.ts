import { difference, dropRight, keyBy, maxBy, Mutex, partition, sortBy } from 'es-toolkit';

import { runExclusive } from '../runExclusive';
import type { UserStorage } from '../storage/userStorage';
import type { Batch, DeadLetter, Operation, OutboxEntry, Rejection } from './operations';
import {
  appendEntry,
  reconcileRound,
  replayOutbox,
  type RoundState,
  type RoundStore,
} from './roundStore';

/** One value for each entry, so that no write grows with the length of the queue. */
const COLLECTION = 'outbox';
const MAX_DEAD_LETTER_COUNT = 200;

function isDeadLetter(entry: OutboxEntry): entry is DeadLetter {
  return 'rejection' in entry;
}

export async function readOutbox(
  storage: UserStorage,
): Promise<Pick<RoundState, 'entries' | 'deadLetters'>> {
  const values = await storage.readValues<Record<string, OutboxEntry>>(COLLECTION);
  const stored = sortBy(Object.values(values), ['sequence']);
  return {
    entries: stored.filter((entry) => !isDeadLetter(entry)),
    deadLetters: stored.filter(isDeadLetter),
  };
}

/** The persisted queue of one user's writes. Each change is on disk before it is in the store. */
export class Outbox {
  private readonly mutex = new Mutex();
  private lastSequence: number;

  constructor(
    private readonly store: RoundStore,
    private readonly storage: UserStorage,
    private readonly requestFlush: () => void,
  ) {
    const { entries, deadLetters } = store.getState();
    this.lastSequence =
      maxBy([...entries, ...deadLetters], ({ sequence }) => sequence)?.sequence ?? 0;
  }

  addOperation(operation: Operation): Promise<void> {
    return runExclusive(this.mutex, async () => {
      this.lastSequence += 1;
      const entry = { ...operation, sequence: this.lastSequence };
      await this.storage.writeValues(COLLECTION, { [entry.sequence]: entry });
      appendEntry(this.store, entry);
      this.requestFlush();
    });
  }

  /** Removes pending entries or dead letters. */
  removeEntries(removedEntries: OutboxEntry[]): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const { entries, deadLetters } = this.store.getState();
      await this.removeStoredEntries(removedEntries);
      reconcileRound(this.store, {
        entries: difference(entries, removedEntries),
        deadLetters: deadLetters.filter((deadLetter) => !removedEntries.includes(deadLetter)),
      });
    });
  }

  /** A batch of fixes becomes a single dead letter. */
  rejectBatch(batch: Batch, rejection: Rejection): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const state = this.store.getState();
      const [first, ...otherEntries] = batch;
      const deadLetter = { ...first, rejection };
      const deadLetters = [...state.deadLetters, deadLetter];
      await this.storage.writeValues(COLLECTION, { [first.sequence]: deadLetter });
      await this.removeStoredEntries([
        ...otherEntries,
        ...dropRight(deadLetters, MAX_DEAD_LETTER_COUNT),
      ]);
      replayOutbox(this.store, {
        entries: difference(state.entries, batch),
        deadLetters: deadLetters.slice(-MAX_DEAD_LETTER_COUNT),
      });
      this.store.setState({ lastRejection: deadLetter });
    });
  }

  /** Queues the scores that arrived after their event closed again: its organiser can apply them. */
  requeueLateScores(): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const state = this.store.getState();
      const [lateScores, deadLetters] = partition(
        state.deadLetters,
        ({ rejection }) => rejection === 'late_score',
      );
      if (lateScores.length === 0) return;
      const entries = lateScores.map((deadLetter) => ({ ...deadLetter, rejection: undefined }));
      await this.storage.writeValues(
        COLLECTION,
        keyBy(entries, ({ sequence }) => sequence),
      );
      reconcileRound(this.store, {
        entries: sortBy([...entries, ...state.entries], ['sequence']),
        deadLetters,
      });
      this.requestFlush();
    });
  }

  private removeStoredEntries(entries: OutboxEntry[]): Promise<void> {
    return this.storage.removeValues(
      COLLECTION,
      entries.map(({ sequence }) => String(sequence)),
    );
  }
}
