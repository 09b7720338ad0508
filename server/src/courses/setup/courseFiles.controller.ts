import { MAX_IMPORT_FILE_BYTES } from '@fairpace/domain';
import {
  Controller,
  Get,
  Header,
  HttpCode,
  HttpStatus,
  Post,
  type StreamableFile,
} from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import * as z from 'zod';

import { AllowRoles } from '../../access/accessRules.ts';
import { IdParam } from '../../http/decorators.ts';
import { AcceptsFile, FileContent } from '../../http/uploads.ts';
import { CourseFilesService, GEOJSON_MEDIA_TYPE } from './courseFiles.service.ts';
import { importedCourseSchema } from '../courseSetup.schemas.ts';

@Controller()
export class CourseFilesController {
  constructor(private readonly files: CourseFilesService) {}

  @Post('clubs/:clubId/course-previews')
  @AllowRoles('club', ['admin'])
  @AcceptsFile()
  @HttpCode(HttpStatus.OK)
  @Header('Content-Type', 'application/json')
  @ApiResponse({ status: HttpStatus.OK, standardSchema: z.array(importedCourseSchema) })
  previewCourseFile(
    @IdParam('clubId') _clubId: string,
    @FileContent(MAX_IMPORT_FILE_BYTES) content: Buffer,
  ): Promise<string> {
    return this.files.previewFile(content);
  }

  @Get('courses/:courseId/geojson')
  @AllowRoles('course', ['admin'])
  @ApiResponse({
    status: HttpStatus.OK,
    content: { [GEOJSON_MEDIA_TYPE]: { schema: { type: 'string', format: 'binary' } } },
  })
  exportCourseFile(@IdParam('courseId') courseId: string): Promise<StreamableFile> {
    return this.files.exportFile(courseId);
  }
}
