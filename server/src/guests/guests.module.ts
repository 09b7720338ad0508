import { Module } from '@nestjs/common';

import { AccountDeletionModule } from '../accountDeletion/accountDeletion.module.ts';
import { AuthModule } from '../auth/auth.module.ts';
import { BookingsModule } from '../bookings/bookings.module.ts';
import { FlightsModule } from '../flights/flights.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { GuestAccountsService } from './guestAccounts.service.ts';
import { GuestsController } from './guests.controller.ts';
import { GuestsRepository } from './guests.repository.ts';
import { GuestSessionsService } from './guestSessions.service.ts';

/** Users who play one round without an account. */
@Module({
  imports: [AccountDeletionModule, AuthModule, BookingsModule, FlightsModule, UsersModule],
  controllers: [GuestsController],
  providers: [GuestAccountsService, GuestSessionsService, GuestsRepository],
})
export class GuestsModule {}
