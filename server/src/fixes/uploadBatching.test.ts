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

it('starts an upload at once when the previous one has finished', () => {
  const batcher = createBusyBatcher();
  const startUpload = vi.fn();

  batcher.finishUpload();
  batcher.scheduleUpload(startUpload);

  expect(startUpload).toHaveBeenCalledOnce();
});

it('starts overlapping uploads together when the batch is full', () => {
  const batcher = createBusyBatcher();
  const startUpload = vi.fn();

  const startedCounts = range(8).map(() => {
    batcher.scheduleUpload(startUpload);
    return startUpload.mock.calls.length;
  });

  expect(startedCounts).toEqual([0, 0, 0, 0, 0, 0, 0, 8]);
});

it('starts an incomplete batch after 40 ms', () => {
  const startUpload = vi.fn();
  createBusyBatcher().scheduleUpload(startUpload);

  vi.advanceTimersByTime(40);

  expect(startUpload).toHaveBeenCalledOnce();
});

function createBatcherAfterBatch(batchSize) {
  const batcher = createBusyBatcher();
  range(batchSize).forEach(() => batcher.scheduleUpload(() => {}));
  vi.advanceTimersByTime(40);
  range(batchSize + 1).forEach(() => batcher.finishUpload());
  return batcher;
}

it('delays an upload that follows a batch of several', () => {
  const startUpload = vi.fn();

  createBatcherAfterBatch(2).scheduleUpload(startUpload);

  expect(startUpload).not.toHaveBeenCalled();
});

it('starts an upload at once after a batch of one', () => {
  const startUpload = vi.fn();

  createBatcherAfterBatch(1).scheduleUpload(startUpload);

  expect(startUpload).toHaveBeenCalledOnce();
});
