import { Injectable } from '@nestjs/common';

import { WorkerPool } from '../workers/workerPool.ts';
import { isWorkbook, readSheetFile } from './files/readSheetFile.ts';
import type { FileOptions, SheetFile } from './sheets.schemas.ts';

/** About 2,000 players. Text of this size is read in less time than the parser thread takes to start. */
const MAX_MAIN_THREAD_BYTES = 100_000;

@Injectable()
export class SheetReader {
  constructor(private readonly workers: WorkerPool) {}

  /** A workbook is compressed, so its size does not bound the time to read it. */
  readFile(content: Buffer, options: FileOptions): Promise<SheetFile> {
    return content.length <= MAX_MAIN_THREAD_BYTES && !isWorkbook(content)
      ? readSheetFile(content, options)
      : this.workers.parseFile('readSheetFile', content, options);
  }
}
