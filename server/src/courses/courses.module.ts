import { Module } from '@nestjs/common';

import { WorkersModule } from '../workers/workers.module.ts';
import { CardHistoryRepository } from './cardHistory.repository.ts';
import { ConditionsController } from './conditions.controller.ts';
import { ConditionsRepository } from './conditions.repository.ts';
import { ConditionsService } from './conditions.service.ts';
import { CourseChanges } from './courseChanges.ts';
import { CourseDirectoryRepository } from './courseDirectory.repository.ts';
import { CourseDirectoryService } from './courseDirectory.service.ts';
import { CourseFilesController } from './courseFiles.controller.ts';
import { CourseFilesService } from './courseFiles.service.ts';
import { CourseNotifier } from './courseNotifier.ts';
import { CoursesController } from './courses.controller.ts';
import { CoursesRepository } from './courses.repository.ts';
import { CoursesService } from './courses.service.ts';
import { CourseSetupController } from './courseSetup.controller.ts';
import { CourseSetupService } from './courseSetup.service.ts';
import { FlagPlacement } from './flagPlacement.ts';
import { FlagsController } from './flags.controller.ts';
import { FlagsRepository } from './flags.repository.ts';
import { FlagsService } from './flags.service.ts';
import { LayoutRepository } from './layout/layout.repository.ts';
import { LayoutService } from './layout/layout.service.ts';

@Module({
  imports: [WorkersModule],
  controllers: [
    ConditionsController,
    CourseFilesController,
    CoursesController,
    CourseSetupController,
    FlagsController,
  ],
  providers: [
    CardHistoryRepository,
    ConditionsRepository,
    ConditionsService,
    CourseChanges,
    CourseDirectoryRepository,
    CourseDirectoryService,
    CourseFilesService,
    CourseNotifier,
    CoursesRepository,
    CoursesService,
    CourseSetupService,
    FlagPlacement,
    FlagsRepository,
    FlagsService,
    LayoutRepository,
    LayoutService,
  ],
  exports: [CardHistoryRepository, CourseChanges, CourseNotifier, CoursesService],
})
export class CoursesModule {}
