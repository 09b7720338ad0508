import { Module } from '@nestjs/common';

import { WorkersModule } from '../workers/workers.module.ts';
import { CardHistoryRepository } from './cardHistory.repository.ts';
import { ConditionsController } from './conditions/conditions.controller.ts';
import { ConditionsRepository } from './state/conditions.repository.ts';
import { ConditionsService } from './conditions/conditions.service.ts';
import { CourseChanges } from './courseChanges.ts';
import { CourseDirectoryRepository } from './directory/courseDirectory.repository.ts';
import { CourseDirectoryService } from './directory/courseDirectory.service.ts';
import { CourseFilesController } from './setup/courseFiles.controller.ts';
import { CourseFilesService } from './setup/courseFiles.service.ts';
import { CourseNotifier } from './courseNotifier.ts';
import { CoursesController } from './courses.controller.ts';
import { CoursesRepository } from './courses.repository.ts';
import { CoursesService } from './courses.service.ts';
import { CourseSetupController } from './setup/courseSetup.controller.ts';
import { CourseSetupService } from './setup/courseSetup.service.ts';
import { FlagPlacement } from './state/flagPlacement.ts';
import { FlagsController } from './flags/flags.controller.ts';
import { FlagsRepository } from './state/flags.repository.ts';
import { FlagsService } from './flags/flags.service.ts';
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
