import { Module } from '@nestjs/common';

import { CoursesModule } from '../courses/courses.module.ts';
import { FlightsModule } from '../flights/flights.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { BookingJoiningService } from './bookingJoining.service.ts';
import { BookingsController } from './bookings.controller.ts';
import { BookingsRepository } from './bookings.repository.ts';
import { TeeTimesService } from './teeTimes.service.ts';

/** The golfer's side of the tee sheet. */
@Module({
  imports: [CoursesModule, FlightsModule, UsersModule],
  controllers: [BookingsController],
  providers: [BookingJoiningService, BookingsRepository, TeeTimesService],
  exports: [BookingJoiningService, TeeTimesService],
})
export class BookingsModule {}
