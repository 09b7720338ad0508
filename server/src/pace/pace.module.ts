import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { CourseSnapshotsService } from './courseSnapshots.service.ts';
import { HoleTimesRepository } from './holeTimes.repository.ts';
import { HoleTimesService } from './holeTimes.service.ts';
import { LiveFlightsRepository } from './liveFlights.repository.ts';
import { LiveFlightsService } from './liveFlights.service.ts';
import { PaceController } from './pace.controller.ts';
import { PaceRepository } from './pace.repository.ts';
import { PaceService } from './pace.service.ts';
import { PlayingTimesRepository } from './playingTimes.repository.ts';

@Module({
  imports: [CoursesModule],
  controllers: [PaceController],
  providers: [
    CourseSnapshotsService,
    HoleTimesRepository,
    HoleTimesService,
    LiveFlightsRepository,
    LiveFlightsService,
    PaceRepository,
    PaceService,
    PlayingTimesRepository,
  ],
  exports: [LiveFlightsService, PaceRepository, PaceService],
})
export class PaceModule {}
