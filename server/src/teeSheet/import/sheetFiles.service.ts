import { createHash } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { sortBy } from 'es-toolkit';

import { CoursesService } from '../../courses/courses.service.ts';
import { readPastedRows } from '../../sheets/files/readPastedRows.ts';
import { HEADER_SEARCH_ROW_COUNT } from '../../sheets/mapping/headers.ts';
import { SheetReader } from '../../sheets/sheetReader.ts';
import {
  type FileOptions,
  mappingSchema,
  type SheetFile,
  type SheetRequest,
  type TableRow,
} from '../../sheets/sheets.schemas.ts';
import { SheetMappingsRepository } from './sheetMappings.repository.ts';
import type { TeeSheetFile } from './teeSheetImport.schemas.ts';

/** Identifies a layout by its header, or without one by its number of columns. */
function hashLayout(rows: TableRow[], headerRowNumber: number): string {
  const header = rows.find(({ rowNumber }) => rowNumber === headerRowNumber);
  const layout = header?.cells ?? Math.max(...rows.map(({ cells }) => cells.length));
  return createHash('sha256').update(JSON.stringify(layout)).digest('base64url');
}

/** Reads a tee sheet's rows, and proposes the mapping that the club last used for their layout. */
@Injectable()
export class SheetFilesService {
  constructor(
    private readonly sheets: SheetReader,
    private readonly repository: SheetMappingsRepository,
    private readonly courses: CoursesService,
  ) {}

  async readFile(courseId: string, content: Buffer, options: FileOptions): Promise<TeeSheetFile> {
    return this.recallMapping(courseId, await this.sheets.readFile(content, options));
  }

  async readText(courseId: string, text: string): Promise<TeeSheetFile> {
    return this.recallMapping(courseId, await readPastedRows(text));
  }

  rememberMapping(clubId: string, { rows, mapping, answers }: SheetRequest): Promise<void> {
    return this.repository.upsertMapping({
      clubId,
      layoutHash: hashLayout(rows, mapping.headerRowNumber),
      mapping,
      handicapKind: answers?.handicapKind ?? null,
    });
  }

  private async recallMapping(courseId: string, file: SheetFile): Promise<TeeSheetFile> {
    const { clubId } = await this.courses.getPublishedCourse(courseId);
    // The number of title rows can differ from day to day.
    const rowNumbers = file.rows
      .slice(0, HEADER_SEARCH_ROW_COUNT)
      .map(({ rowNumber }) => rowNumber);
    const headerRowNumbers = new Map(
      [...rowNumbers, file.mapping.headerRowNumber]
        .reverse()
        .map((number) => [hashLayout(file.rows, number), number]),
    );
    const storedRows = await this.repository.listMappings(clubId, [...headerRowNumbers.keys()]);
    const [stored] = sortBy(storedRows, [
      ({ layoutHash }) => -(headerRowNumbers.get(layoutHash) ?? 0),
    ]);
    const mapping = mappingSchema.safeParse(stored?.mapping).data;
    if (!stored || !mapping) return { ...file, isMappingRemembered: false };
    return {
      ...file,
      mapping: { ...mapping, headerRowNumber: headerRowNumbers.get(stored.layoutHash) ?? 0 },
      isMappingRemembered: true,
      answers: { handicapKind: stored.handicapKind ?? undefined },
    };
  }
}
