import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { WorkerPool } from '../../src/workers/workerPool.ts';

const BUILD_DIRECTORY = path.join(import.meta.dirname, '../../dist');
/** Allocates 800 MB. The real parsers refuse a file long before it needs that much. */
const PARSER_SOURCE =
  'exports.allocateArrays = () => Array.from({ length: 100 }, () => Array(1e6).fill(0.5)).length;';

describe('a parser that exceeds the memory limit', () => {
  const pool = new WorkerPool();
  let parserDirectory, error;

  beforeAll(async () => {
    parserDirectory = mkdtempSync(path.join(tmpdir(), 'fairpace-parser-'));
    writeFileSync(path.join(parserDirectory, 'allocateArrays.js'), PARSER_SOURCE);
    const modulePath = path.relative(BUILD_DIRECTORY, path.join(parserDirectory, 'allocateArrays'));
    error = await pool.parseFile(modulePath, Buffer.alloc(0)).catch((reason) => reason);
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
    const { rows } = await pool.parseFile('sheets/files/readSheetFile', Buffer.from('Name'), {});

    expect(rows).toEqual([{ rowNumber: 1, cells: ['Name'] }]);
  });
});
