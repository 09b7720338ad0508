import { range } from 'es-toolkit';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { UploadBatcher } from './uploadBatching.ts';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function createBusyBatcher() {
  const batcher = new UploadBatcher();
  batcher.scheduleUpload(() => {});
  return batcher;
}

function createBatcherAfterBatch(batchSize) {
  const batcher = createBusyBatcher();
  range(batchSize).forEach(() => batcher.scheduleUpload(() => {}));
  vi.advanceTimersByTime(150);
  range(batchSize + 1).forEach(() => batcher.finishUpload());
  return batcher;
}

/** Returns how many of the uploads started. */
function scheduleUploads(batcher, uploadCount, intervalMs = 2) {
  const startUpload = vi.fn();
  range(uploadCount).forEach(() => {
    vi.advanceTimersByTime(intervalMs);
    batcher.scheduleUpload(startUpload);
  });
  return startUpload.mock.calls.length;
}

it('starts an upload at once when the previous one has finished', () => {
  const batcher = createBusyBatcher();

  batcher.finishUpload();

  expect(scheduleUploads(batcher, 1)).toBe(1);
});

it('delays overlapping uploads until the batch is full', () => {
  expect(scheduleUploads(createBusyBatcher(), 31)).toBe(0);
});

it('starts a full batch at once', () => {
  expect(scheduleUploads(createBusyBatcher(), 32)).toBe(32);
});

it('starts 8 uploads that arrive within 10 ms', () => {
  expect(scheduleUploads(createBusyBatcher(), 8, 1)).toBe(8);
});

it('starts an incomplete batch after 150 ms', () => {
  const startUpload = vi.fn();
  createBusyBatcher().scheduleUpload(startUpload);

  vi.advanceTimersByTime(150);

  expect(startUpload).toHaveBeenCalledOnce();
});

it('waits for no more uploads than the last incomplete batch had', () => {
  expect(scheduleUploads(createBatcherAfterBatch(4), 4)).toBe(4);
});

it('waits for a full batch again once more uploads overlap', () => {
  const batcher = createBatcherAfterBatch(4);

  scheduleUploads(batcher, 4);

  expect(scheduleUploads(batcher, 4)).toBe(0);
});

it('starts an upload at once after a batch of one', () => {
  expect(scheduleUploads(createBatcherAfterBatch(1), 1)).toBe(1);
});
