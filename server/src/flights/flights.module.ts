import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { ActiveFlightsService } from './activeFlights.service.ts';
import { FlightCardsRepository } from './cards/flightCards.repository.ts';
import { FlightCardsService } from './cards/flightCards.service.ts';
import { FlightCommandsController } from './commands/flightCommands.controller.ts';
import { FlightCommandsService } from './commands/flightCommands.service.ts';
import { PlanChangesService } from './commands/planChanges.service.ts';
import { FlightCreationService } from './flightCreation.service.ts';
import { FlightDetailsService } from './flightDetails.service.ts';
import { FlightJoiningService } from './flightJoining.service.ts';
import { FlightPlayersController } from './flightPlayers.controller.ts';
import { FlightPlayersRepository } from './flightPlayers.repository.ts';
import { FlightPlayersService } from './flightPlayers.service.ts';
import { FlightProgressService } from './flightProgress.service.ts';
import { FlightsController } from './flights.controller.ts';
import { FlightsNotifier } from './flights.notifier.ts';
import { FlightsRepository } from './flights.repository.ts';
import { FlightsService } from './flights.service.ts';
import { FlightSchedulingService } from './flightScheduling.service.ts';
import { FlightStatesRepository } from './flightStates.repository.ts';
import { FlightWritesRepository } from './flightWrites.repository.ts';
import { FlightInputsRepository } from './record/flightInputs.repository.ts';
import { FlightRecordService } from './record/flightRecord.service.ts';
import { PositionRetentionRepository } from './record/positionRetention.repository.ts';
import { RoundWritesRepository } from './roundWrites.repository.ts';

@Module({
  imports: [CoursesModule, PaceModule],
  controllers: [FlightCommandsController, FlightPlayersController, FlightsController],
  providers: [
    ActiveFlightsService,
    FlightCardsRepository,
    FlightCardsService,
    FlightCommandsService,
    FlightCreationService,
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
    PlanChangesService,
    PositionRetentionRepository,
    RoundWritesRepository,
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
  ],
})
export class FlightsModule {}
