import { MAX_FIX_AGE_MS, MS_PER_SECOND } from '@fairpace/domain';
import { Mutex, random } from 'es-toolkit';

import { getErrorCode, getErrorResponse, isRejectedRequest } from '@/api/errors';
import { getServerTime } from '@/stores/clockStore';

import { runExclusive } from '../../runExclusive';
import type { Batch, Rejection } from './operations';
import type { Outbox } from './outbox';
import type { FlightStore } from '../flightStore';
import { getOrderingKey, isOrderIndependent, selectBatch } from './selectBatch';

const INITIAL_RETRY_DELAY_MS = 2 * MS_PER_SECOND;
const MAX_RETRY_DELAY_MS = 30 * MS_PER_SECOND;

function isInternalError(error: unknown): boolean {
  return getErrorCode(error) === 'internal_error';
}

/** Such an operation is too old for the server, and would hold back later ones for ever. */
function isBlockingAndExpired([operation]: Batch): boolean {
  return !isOrderIndependent(operation) && getServerTime() - operation.at > MAX_FIX_AGE_MS;
}

/** Sends the outbox one request at a time, with exponential backoff after a retryable failure. */
export class OutboxSender {
  private readonly mutex = new Mutex();
  private failureCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(
    private readonly store: FlightStore,
    private readonly outbox: Outbox,
    private readonly sendBatch: (batch: Batch) => Promise<Rejection | void>,
    private readonly handleError: (error: unknown) => void,
  ) {}

  /** Sends now, even during a backoff. Resolves when the outbox is empty or a request has failed. */
  flushOutbox(): Promise<void> {
    return runExclusive(this.mutex, () => this.sendOperations());
  }

  /** Sends now, unless a retry is already scheduled. */
  requestFlush(): void {
    void runExclusive(this.mutex, async () => {
      if (this.failureCount === 0) await this.sendOperations();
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

  private async sendOperations(): Promise<void> {
    clearTimeout(this.retryTimer);
    // A server fault on one operation holds back only those that must follow it.
    const blockedKeys = new Set<string>();
    while (!this.isStopped) {
      const queuedOperations = this.store
        .getState()
        .queuedOperations.filter((operation) => !blockedKeys.has(getOrderingKey(operation)));
      const batch = selectBatch(queuedOperations, getServerTime());
      if (!batch) break;
      try {
        await this.deliverBatch(batch);
        this.failureCount = 0;
      } catch (error) {
        this.handleError(error);
        if (!isInternalError(error)) return this.scheduleRetry();
        blockedKeys.add(getOrderingKey(batch[0]));
      }
    }
    if (blockedKeys.size > 0) return this.scheduleRetry();
    this.failureCount = 0;
    if (this.store.getState().isRetrying) this.store.setState({ isRetrying: false });
  }

  private async deliverBatch(batch: Batch): Promise<void> {
    const rejection = await this.sendBatch(batch).catch((error: unknown) => {
      const isFinal = isInternalError(error)
        ? isBlockingAndExpired(batch)
        : isRejectedRequest(error);
      if (!isFinal) throw error;
      return getErrorResponse(error);
    });
    if (rejection) await this.outbox.rejectBatch(batch, rejection);
    else await this.outbox.removeOperations(batch);
  }

  private scheduleRetry(): void {
    if (this.isStopped) return;
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.store.setState({ isRetrying: true });
    // The jitter spreads the retries of all phones after a server outage.
    this.retryTimer = setTimeout(() => void this.flushOutbox(), random(delayMs / 2, delayMs));
  }
}
