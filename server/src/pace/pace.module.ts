import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { CoursePaceService } from './coursePace.service.ts';
import { CourseSnapshotsService } from './courseSnapshots.service.ts';
import { HoleHistoryRepository } from './holeHistory.repository.ts';
import { HoleLogsCache } from './holeLogs.cache.ts';
import { StoredTotalsRepository } from './storedTotals.repository.ts';
import { LiveFlightsRepository } from './liveFlights.repository.ts';
import { LiveFlightsService } from './liveFlights.service.ts';
import { PaceController } from './pace.controller.ts';
import { PaceRepository } from './pace.repository.ts';
import { PaceService } from './pace.service.ts';
import { SightingsController } from './sightings.controller.ts';
import { SightingsRepository } from './sightings.repository.ts';
import { SightingsService } from './sightings.service.ts';

@Module({
  imports: [CoursesModule],
  controllers: [PaceController, SightingsController],
  providers: [
    CoursePaceService,
    CourseSnapshotsService,
    HoleHistoryRepository,
    HoleLogsCache,
    LiveFlightsRepository,
    LiveFlightsService,
    PaceRepository,
    PaceService,
    SightingsRepository,
    SightingsService,
    StoredTotalsRepository,
  ],
  exports: [
    CourseSnapshotsService,
    CoursePaceService,
    HoleLogsCache,
    LiveFlightsService,
    PaceRepository,
    PaceService,
  ],
})
export class PaceModule {}
