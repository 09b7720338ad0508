import { MAX_IMPORT_FILE_BYTES } from '@fairpace/domain';
import { Body, Controller, Post, Query } from '@nestjs/common';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam, Returns } from '../../http/decorators.ts';
import { AcceptsFile, FileContent } from '../../http/uploads.ts';
import {
  type FileOptions,
  fileOptionsSchema,
  type SheetFile,
  sheetFileSchema,
} from '../../sheets/sheets.schemas.ts';
import {
  type StartListPreview,
  startListPreviewSchema,
  type StartListRequest,
  startListRequestSchema,
} from './startList.schemas.ts';
import { StartListService } from './startList.service.ts';

@Controller('events/:eventId/start-list')
export class StartListController {
  constructor(private readonly startList: StartListService) {}

  @Post('file')
  @AllowRoles('event', ['event_organiser'])
  @AcceptsFile()
  @Returns(sheetFileSchema)
  readStartListFile(
    @IdParam('eventId') _eventId: string,
    @Query({ schema: fileOptionsSchema }) options: FileOptions,
    @FileContent(MAX_IMPORT_FILE_BYTES) content: Buffer,
  ): Promise<SheetFile> {
    return this.startList.readFile(content, options);
  }

  @Post('preview')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startListPreviewSchema)
  previewStartList(
    @IdParam('eventId') eventId: string,
    @Body({ schema: startListRequestSchema }) request: StartListRequest,
  ): Promise<StartListPreview> {
    return this.startList.previewImport(eventId, request);
  }

  @Post('import')
  @AllowRoles('event', ['event_organiser'])
  @Returns(startListPreviewSchema)
  importStartList(
    @IdParam('eventId') eventId: string,
    @Body({ schema: startListRequestSchema }) request: StartListRequest,
  ): Promise<StartListPreview> {
    return this.startList.importStartList(eventId, request);
  }
}
