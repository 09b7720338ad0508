import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { PaceModule } from '../pace/pace.module.ts';
import { ActiveFlightsService } from './activeFlights.service.ts';
import { FlightCommandsController } from './flightCommands.controller.ts';
import { FlightCommandsService } from './flightCommands.service.ts';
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
import { FlightStatesRepository } from './flightStates.repository.ts';
import { FlightWritesRepository } from './flightWrites.repository.ts';

@Module({
  imports: [CoursesModule, PaceModule],
  controllers: [FlightCommandsController, FlightPlayersController, FlightsController],
  providers: [
    ActiveFlightsService,
    FlightCommandsService,
    FlightCreationService,
    FlightDetailsService,
    FlightJoiningService,
    FlightPlayersRepository,
    FlightPlayersService,
    FlightProgressService,
    FlightsNotifier,
    FlightsRepository,
    FlightsService,
    FlightStatesRepository,
    FlightWritesRepository,
  ],
  exports: [
    ActiveFlightsService,
    FlightDetailsService,
    FlightJoiningService,
    FlightPlayersRepository,
    FlightPlayersService,
    FlightProgressService,
    FlightsNotifier,
    FlightsService,
    FlightStatesRepository,
    FlightWritesRepository,
  ],
})
export class FlightsModule {}
