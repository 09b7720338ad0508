import { MS_PER_SECOND } from '@fairpace/domain';
import { Mutex, random } from 'es-toolkit';

import { getErrorCode, getErrorResponse, isRejectedRequest } from '@/api/errors';
import { getServerTime } from '@/stores/clockStore';
import type { RoundStore } from '@/stores/roundStore';

import { runExclusive } from '../runExclusive';
import type { Batch, Rejection } from './operations';
import type { Outbox } from './outbox';
import { isOrderIndependent, selectBatch } from './selectBatch';

const INITIAL_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 30 * MS_PER_SECOND;
// An entry that always makes the server fail would block every entry behind it. An order-independent
// dead letter is queued again later, so it gets fewer attempts than one that is dropped.
const MAX_INTERNAL_ERROR_COUNTS = { orderIndependent: 3, orderDependent: 20 };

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

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimer);
  }

  private async sendEntries(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (!this.isStopped) {
        const batch = selectBatch(this.store.getState().entries, getServerTime());
        if (batch) await this.deliverBatch(batch);
        this.failureCount = 0;
        if (!batch) return;
      }
    } catch (error) {
      this.handleError(error);
      this.scheduleRetry();
    }
  }

  private async deliverBatch(batch: Batch): Promise<void> {
    const rejection = await this.sendBatch(batch).catch((error: unknown) => {
      const isFinal =
        getErrorCode(error) === 'internal_error'
          ? this.recordInternalError(batch)
          : isRejectedRequest(error);
      if (!isFinal) throw error;
      return getErrorResponse(error);
    });
    if (rejection) await this.outbox.rejectBatch(batch, rejection);
    else await this.outbox.removeEntries(batch);
  }

  /** Returns true once the batch has reached its limit of internal errors. */
  private recordInternalError([entry]: Batch): boolean {
    const errorCount = (this.internalErrorCountsBySequence.get(entry.sequence) ?? 0) + 1;
    this.internalErrorCountsBySequence.set(entry.sequence, errorCount);
    const { orderIndependent, orderDependent } = MAX_INTERNAL_ERROR_COUNTS;
    return errorCount >= (isOrderIndependent(entry) ? orderIndependent : orderDependent);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    // The jitter spreads the retries of all phones after a server outage.
    this.retryTimer = setTimeout(() => void this.flushOutbox(), random(delayMs / 2, delayMs));
  }
}
