import { Injectable, StreamableFile } from '@nestjs/common';

import { WorkerPool } from '../../workers/workerPool.ts';
import { CourseSetupService } from './courseSetup.service.ts';
import { exportCourse } from './exportCourse.ts';
import { listSearchTerms } from '../searchText.ts';

export const GEOJSON_MEDIA_TYPE = 'application/geo+json';

@Injectable()
export class CourseFilesService {
  constructor(
    private readonly setup: CourseSetupService,
    private readonly workers: WorkerPool,
  ) {}

  /** The JSON text of the file's `ImportedCourse` list. Saves nothing. */
  previewFile(content: Buffer): Promise<string> {
    return this.workers.parseFile('previewCourseFile', content, undefined);
  }

  async exportFile(courseId: string): Promise<StreamableFile> {
    const { course } = await this.setup.getSetup(courseId);
    const baseName = encodeURIComponent(listSearchTerms(course.name).join('-')) || 'course';
    return new StreamableFile(Buffer.from(JSON.stringify(exportCourse(course))), {
      type: GEOJSON_MEDIA_TYPE,
      disposition: `attachment; filename="${baseName}.geojson"`,
    });
  }
}
