import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { WorkerPool } from '../../src/workers/workerPool.ts';

/** Allocates 800 MB. The real parsers refuse a file long before it needs that much. */
const WORKER_SOURCE =
  'module.exports = () => Array.from({ length: 100 }, () => Array(1e6).fill(0.5)).length;';

describe('a parser that exceeds the memory limit', () => {
  const pool = new WorkerPool();
  let parserDirectory, error;

  beforeAll(async () => {
    parserDirectory = mkdtempSync(path.join(tmpdir(), 'fairpace-parser-'));
    const { workerPath } = pool;
    pool.workerPath = path.join(parserDirectory, 'allocateArrays.js');
    writeFileSync(pool.workerPath, WORKER_SOURCE);
    error = await pool.parseFile('readSheetFile', Buffer.alloc(0), {}).catch((reason) => reason);
    pool.workerPath = workerPath;
  });

  afterAll(async () => {
    await pool.onApplicationShutdown();
    rmSync(parserDirectory, { recursive: true });
  });

  it('fails with an error that names the limit', () => {
    expect(error).toMatchObject({
      code: 'file_too_complex',
      message: 'Parsing file exceeded the memory limit of 512 MB',
    });
  });

  it('does not affect the next file', async () => {
    const { rows } = await pool.parseFile('readSheetFile', Buffer.from('Name'), {});

    expect(rows).toEqual([{ rowNumber: 1, cells: ['Name'] }]);
  });
});
