import { difference, dropRight, keyBy, maxBy, Mutex, partition, sortBy } from 'es-toolkit';

import { runExclusive } from '../../runExclusive';
import type { UserStorage } from '../../storage/userStorage';
import type { Batch, DeadLetter, Operation, QueuedOperation, Rejection } from './operations';
import {
  appendOperation,
  reconcileFlight,
  replayOutbox,
  type FlightState,
  type FlightStore,
} from '../flightStore';

/** One value for each operation, so that no write grows with the length of the queue. */
const COLLECTION = 'outbox';
const MAX_DEAD_LETTER_COUNT = 200;

function isDeadLetter(queuedOperation: QueuedOperation): queuedOperation is DeadLetter {
  return 'rejection' in queuedOperation;
}

export async function readOutbox(
  storage: UserStorage,
): Promise<Pick<FlightState, 'queuedOperations' | 'deadLetters'>> {
  const values = await storage.readValues<Record<string, QueuedOperation>>(COLLECTION);
  const stored = sortBy(Object.values(values), ['sequence']);
  return {
    queuedOperations: stored.filter((queuedOperation) => !isDeadLetter(queuedOperation)),
    deadLetters: stored.filter(isDeadLetter),
  };
}

/** The persisted queue of one user's writes. Each change is on disk before it is in the store. */
export class Outbox {
  private readonly mutex = new Mutex();
  private lastSequence: number;

  constructor(
    private readonly store: FlightStore,
    private readonly storage: UserStorage,
    private readonly requestFlush: () => void,
  ) {
    const { queuedOperations, deadLetters } = store.getState();
    this.lastSequence =
      maxBy([...queuedOperations, ...deadLetters], ({ sequence }) => sequence)?.sequence ?? 0;
  }

  addOperation(operation: Operation): Promise<void> {
    return runExclusive(this.mutex, async () => {
      this.lastSequence += 1;
      const queuedOperation = { ...operation, sequence: this.lastSequence };
      await this.storage.writeValues(COLLECTION, { [queuedOperation.sequence]: queuedOperation });
      appendOperation(this.store, queuedOperation);
      this.requestFlush();
    });
  }

  /** Removes pending operations or dead letters. */
  removeOperations(removedOperations: QueuedOperation[]): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const { queuedOperations, deadLetters } = this.store.getState();
      await this.removeStoredOperations(removedOperations);
      reconcileFlight(this.store, {
        queuedOperations: difference(queuedOperations, removedOperations),
        deadLetters: deadLetters.filter((deadLetter) => !removedOperations.includes(deadLetter)),
      });
    });
  }

  /** A batch of fixes becomes a single dead letter. */
  rejectBatch(batch: Batch, rejection: Rejection): Promise<void> {
    return runExclusive(this.mutex, async () => {
      const state = this.store.getState();
      const [first, ...otherOperations] = batch;
      const deadLetter = { ...first, rejection };
      const deadLetters = [...state.deadLetters, deadLetter];
      await this.storage.writeValues(COLLECTION, { [first.sequence]: deadLetter });
      await this.removeStoredOperations([
        ...otherOperations,
        ...dropRight(deadLetters, MAX_DEAD_LETTER_COUNT),
      ]);
      replayOutbox(this.store, {
        queuedOperations: difference(state.queuedOperations, batch),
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
      const queuedOperations = lateScores.map((deadLetter) => ({
        ...deadLetter,
        rejection: undefined,
      }));
      await this.storage.writeValues(
        COLLECTION,
        keyBy(queuedOperations, ({ sequence }) => sequence),
      );
      reconcileFlight(this.store, {
        queuedOperations: sortBy([...queuedOperations, ...state.queuedOperations], ['sequence']),
        deadLetters,
      });
      this.requestFlush();
    });
  }

  private removeStoredOperations(queuedOperations: QueuedOperation[]): Promise<void> {
    return this.storage.removeValues(
      COLLECTION,
      queuedOperations.map(({ sequence }) => String(sequence)),
    );
  }
}
