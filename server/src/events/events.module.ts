import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { FlightsModule } from '../flights/flights.module.ts';
import { RoundsModule } from '../rounds/rounds.module.ts';
import { SponsorsModule } from '../sponsors/sponsors.module.ts';
import { StartDelaysModule } from '../startDelays/startDelays.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { SheetsModule } from '../sheets/sheets.module.ts';
import { ContestsController } from './leaderboard/contests.controller.ts';
import { ContestsService } from './leaderboard/contests.service.ts';
import { ContestWinnersRepository } from './leaderboard/contestWinners.repository.ts';
import { CodeLookupService } from './joining/codeLookup.service.ts';
import { JoiningController } from './joining/joining.controller.ts';
import { JoiningService } from './joining/joining.service.ts';
import { EventCardsUpdater } from './eventCardsUpdater.ts';
import { EventEditor } from './eventEditor.ts';
import { EventsController } from './events.controller.ts';
import { EventsRepository } from './events.repository.ts';
import { EventsService } from './events.service.ts';
import { AssignmentsService } from './flights/assignments.service.ts';
import { EventFlightsRepository } from './flights/eventFlights.repository.ts';
import { EventFlightsService } from './flights/eventFlights.service.ts';
import { HoleClosuresService } from './flights/holeClosures.service.ts';
import { StartSheetController } from './flights/startSheet.controller.ts';
import { StartSheetService } from './flights/startSheet.service.ts';
import { LateScoresController } from './lateScores/lateScores.controller.ts';
import { LateScoresService } from './lateScores/lateScores.service.ts';
import { ClubhouseService } from './leaderboard/clubhouse.service.ts';
import { LeaderboardController } from './leaderboard/leaderboard.controller.ts';
import { LeaderboardRepository } from './leaderboard/leaderboard.repository.ts';
import { LeaderboardService } from './leaderboard/leaderboard.service.ts';
import { StandingsService } from './leaderboard/standings.service.ts';
import { CardTransfersService } from './participants/cardTransfers.service.ts';
import { ParticipantErasureService } from './participants/participantErasure.service.ts';
import { ParticipantsController } from './participants/participants.controller.ts';
import { ParticipantsRepository } from './state/participants.repository.ts';
import { ParticipantsService } from './participants/participants.service.ts';
import { StartListController } from './startList/startList.controller.ts';
import { StartListService } from './startList/startList.service.ts';

@Module({
  imports: [
    CoursesModule,
    FlightsModule,
    RoundsModule,
    SponsorsModule,
    StartDelaysModule,
    UsersModule,
    SheetsModule,
  ],
  controllers: [
    ContestsController,
    JoiningController,
    EventsController,
    LateScoresController,
    LeaderboardController,
    ParticipantsController,
    StartListController,
    StartSheetController,
  ],
  providers: [
    AssignmentsService,
    CardTransfersService,
    ClubhouseService,
    CodeLookupService,
    ContestsService,
    ContestWinnersRepository,
    JoiningService,
    EventCardsUpdater,
    EventEditor,
    EventFlightsRepository,
    EventFlightsService,
    EventsRepository,
    EventsService,
    HoleClosuresService,
    LateScoresService,
    LeaderboardRepository,
    LeaderboardService,
    ParticipantErasureService,
    ParticipantsRepository,
    ParticipantsService,
    StandingsService,
    StartListService,
    StartSheetService,
  ],
  exports: [EventsRepository, ParticipantErasureService],
})
export class EventsModule {}
