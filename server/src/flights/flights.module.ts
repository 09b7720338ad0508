import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { ActiveFlightsService } from './players/activeFlights.service.ts';
import { FlightCardsRepository } from './cards/flightCards.repository.ts';
import { FlightCardsService } from './cards/flightCards.service.ts';
import { FlightCommandsController } from './commands/flightCommands.controller.ts';
import { FlightCommandsService } from './commands/flightCommands.service.ts';
import { PlanChangesService } from './commands/planChanges.service.ts';
import { StartHoleChanges } from './commands/startHoleChanges.ts';
import { FlightCreationService } from './creation/flightCreation.service.ts';
import { FlightDetailsRepository } from './details/flightDetails.repository.ts';
import { FlightDetailsService } from './details/flightDetails.service.ts';
import { FlightJoiningService } from './players/flightJoining.service.ts';
import { FlightPlayersController } from './players/flightPlayers.controller.ts';
import { FlightPlayersRepository } from './state/flightPlayers.repository.ts';
import { FlightPlayersService } from './players/flightPlayers.service.ts';
import { FlightProgressService } from './record/flightProgress.service.ts';
import { FlightsController } from './creation/flights.controller.ts';
import { FlightsNotifier } from './state/flights.notifier.ts';
import { FlightsRepository } from './state/flights.repository.ts';
import { FlightsService } from './scheduling/flights.service.ts';
import { FlightSchedulingService } from './scheduling/flightScheduling.service.ts';
import { FlightStatesRepository } from './state/flightStates.repository.ts';
import { FlightWritesRepository } from './state/flightWrites.repository.ts';
import { FlightInputsRepository } from './record/flightInputs.repository.ts';
import { FlightRecordService } from './record/flightRecord.service.ts';
import { PositionRetentionRepository } from './record/positionRetention.repository.ts';
import { RoundWritesRepository } from './cards/roundWrites.repository.ts';
import { HoleTimesRepository } from './holeTimes/holeTimes.repository.ts';
import { HoleTimesService } from './holeTimes/holeTimes.service.ts';

@Module({
  imports: [CoursesModule, PaceModule],
  controllers: [FlightCommandsController, FlightPlayersController, FlightsController],
  providers: [
    ActiveFlightsService,
    FlightCardsRepository,
    FlightCardsService,
    FlightCommandsService,
    FlightCreationService,
    FlightDetailsRepository,
    FlightDetailsService,
    FlightInputsRepository,
    FlightJoiningService,
    FlightPlayersRepository,
    FlightPlayersService,
    FlightProgressService,
    FlightRecordService,
    FlightSchedulingService,
    FlightsNotifier,
    FlightsRepository,
    FlightsService,
    FlightStatesRepository,
    FlightWritesRepository,
    HoleTimesRepository,
    HoleTimesService,
    PlanChangesService,
    PositionRetentionRepository,
    RoundWritesRepository,
    StartHoleChanges,
  ],
  exports: [
    ActiveFlightsService,
    FlightDetailsService,
    FlightJoiningService,
    FlightPlayersRepository,
    FlightPlayersService,
    FlightProgressService,
    FlightRecordService,
    FlightSchedulingService,
    FlightsNotifier,
    FlightsService,
    FlightStatesRepository,
    FlightWritesRepository,
    RoundWritesRepository,
    StartHoleChanges,
  ],
})
export class FlightsModule {}
