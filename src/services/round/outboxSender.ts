import { MAX_FIX_AGE_MS, MS_PER_SECOND } from '@fairpace/domain';
import { Mutex, random } from 'es-toolkit';

import { getErrorCode, getErrorResponse, isRejectedRequest } from '@/api/errors';
import { getServerTime } from '@/stores/clockStore';

import { runExclusive } from '../runExclusive';
import type { Batch, Rejection } from './operations';
import type { Outbox } from './outbox';
import type { RoundStore } from './roundStore';
import { isOrderIndependent, selectBatch } from './selectBatch';

const INITIAL_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 30 * MS_PER_SECOND;
/** An order-independent entry then becomes a dead letter, which is queued again later. */
const MAX_INTERNAL_ERROR_COUNT = 3;

function isInternalError(error: unknown): boolean {
  return getErrorCode(error) === 'internal_error';
}

/** Sends the outbox one request at a time, with exponential backoff after a retryable failure. */
export class OutboxSender {
  private readonly mutex = new Mutex();
  private readonly internalErrorCountsBySequence = new Map<number, number>();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly store: RoundStore,
    private readonly outbox: Outbox,
    private readonly sendBatch: (batch: Batch) => Promise<Rejection | void>,
    private readonly handleError: (error: unknown) => void,
  ) {}

  /** Sends now, even during a backoff. Resolves when the outbox is empty or a request has failed. */
  flushOutbox(): Promise<void> {
    return runExclusive(this.mutex, () => this.sendEntries());
  }

  /** Sends now, unless a retry is already scheduled. */
  requestFlush(): void {
    void runExclusive(this.mutex, async () => {
      if (this.failureCount === 0) await this.sendEntries();
    });
  }

  /** Resolves when no request is in progress. */
  waitUntilIdle(): Promise<void> {
    return runExclusive(this.mutex, () => Promise.resolve());
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async sendEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    // Order matters only within a flight, so a server fault on one flight blocks no other.
    const blockedFlightIds = new Set<string>();
    while (!this.isStopped) {
      const entries = this.store
        .getState()
        .entries.filter(({ flightId }) => !blockedFlightIds.has(flightId));
      const batch = selectBatch(entries, getServerTime());
      if (!batch) break;
      try {
        await this.deliverBatch(batch);
        this.failureCount = 0;
      } catch (error) {
        this.handleError(error);
        if (!isInternalError(error)) return this.scheduleRetry();
        blockedFlightIds.add(batch[0].flightId);
      }
    }
    if (blockedFlightIds.size > 0) this.scheduleRetry();
    else this.failureCount = 0;
  }

  private async deliverBatch(batch: Batch): Promise<void> {
    const rejection = await this.sendBatch(batch).catch((error: unknown) => {
      const isFinal = isInternalError(error)
        ? this.recordInternalError(batch)
        : isRejectedRequest(error);
      if (!isFinal) throw error;
      return getErrorResponse(error);
    });
    if (rejection) await this.outbox.rejectBatch(batch, rejection);
    else await this.outbox.removeEntries(batch);
  }

  /** Returns true when the batch must become a dead letter. */
  private recordInternalError([entry]: Batch): boolean {
    // It cannot be sent after later entries, so it stays queued until it is too old for the server.
    if (!isOrderIndependent(entry)) return getServerTime() - entry.at > MAX_FIX_AGE_MS;
    const errorCount = (this.internalErrorCountsBySequence.get(entry.sequence) ?? 0) + 1;
    this.internalErrorCountsBySequence.set(entry.sequence, errorCount);
    return errorCount >= MAX_INTERNAL_ERROR_COUNT;
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // The jitter spreads the retries of all phones after a server outage.
    this.retryTimer = setTimeout(() => void this.flushOutbox(), random(delayMs / 2, delayMs));
  }
}
