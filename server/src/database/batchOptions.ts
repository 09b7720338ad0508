import type DataLoader from 'dataloader';

/** Lets the requests of one event loop iteration share a query. */
export const BATCH_OPTIONS = {
  cache: false,
  batchScheduleFn: (dispatch: () => void) => setImmediate(dispatch),
  // With all requests in one batch, the process and PostgreSQL would each wait for the other.
  maxBatchSize: 32,
} satisfies DataLoader.Options<unknown, unknown>;
