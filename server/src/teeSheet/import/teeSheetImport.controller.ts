import { MAX_IMPORT_FILE_BYTES } from '@fairpace/domain';
import { Body, Controller, Post, Query } from '@nestjs/common';

import { AllowRoles, STAFF_ROLES } from '../../access/accessRules.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import { AcceptsFile, FileContent } from '../../http/uploads.ts';
import { type FileOptions, fileOptionsSchema } from '../../sheets/sheets.schemas.ts';
import { ImportUndoService } from './importUndo.service.ts';
import { SheetFilesService } from './sheetFiles.service.ts';
import {
  type ImportPreview,
  importPreviewSchema,
  type ImportRequest,
  importRequestSchema,
  type ImportResult,
  importResultSchema,
  type ImportUndo,
  type ImportUndoResult,
  importUndoResultSchema,
  importUndoSchema,
  type PastedRows,
  pastedRowsSchema,
  type TeeSheetFile,
  teeSheetFileSchema,
} from './teeSheetImport.schemas.ts';
import { TeeSheetImportService } from './teeSheetImport.service.ts';

@Controller('courses/:courseId/tee-sheet')
export class TeeSheetImportController {
  constructor(
    private readonly files: SheetFilesService,
    private readonly imports: TeeSheetImportService,
    private readonly undos: ImportUndoService,
  ) {}

  @Post('file')
  @AllowRoles('course', STAFF_ROLES)
  @AcceptsFile()
  @Returns(teeSheetFileSchema)
  readTeeSheetFile(
    @IdParam('courseId') courseId: string,
    @Query({ schema: fileOptionsSchema }) options: FileOptions,
    @FileContent(MAX_IMPORT_FILE_BYTES) content: Buffer,
  ): Promise<TeeSheetFile> {
    return this.files.readFile(courseId, content, options);
  }

  @Post('text')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(teeSheetFileSchema)
  readTeeSheetText(
    @IdParam('courseId') courseId: string,
    @Body({ schema: pastedRowsSchema }) { text }: PastedRows,
  ): Promise<TeeSheetFile> {
    return this.files.readText(courseId, text);
  }

  @Post('preview')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(importPreviewSchema)
  previewTeeSheet(
    @IdParam('courseId') courseId: string,
    @Body({ schema: importRequestSchema }) request: ImportRequest,
  ): Promise<ImportPreview> {
    return this.imports.previewImport(courseId, request);
  }

  @Post('import')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(importResultSchema)
  importTeeSheet(
    @IdParam('courseId') courseId: string,
    @Body({ schema: importRequestSchema }) request: ImportRequest,
  ): Promise<ImportResult> {
    return this.imports.importSheet(courseId, request);
  }

  @Post('import/undo')
  @AllowRoles('course', STAFF_ROLES)
  @Returns(importUndoResultSchema)
  undoTeeSheetImport(
    @IdParam('courseId') courseId: string,
    @Body({ schema: importUndoSchema }) request: ImportUndo,
  ): Promise<ImportUndoResult> {
    return this.undos.undoImport(courseId, request);
  }
}
