import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { ClubsModule } from '../clubs/clubs.module.ts';
import { DutyModule } from '../duty/duty.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { FlightsModule } from '../flights/flights.module.ts';
import { MessagesModule } from '../messages/messages.module.ts';
import { HelpCallsModule } from '../helpCalls/helpCalls.module.ts';
import { RoundsModule } from '../rounds/rounds.module.ts';
import { TeeSheetModule } from '../teeSheet/teeSheet.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountDeletionController } from './accountDeletion.controller.ts';
import { AccountDeletionRepository } from './accountDeletion.repository.ts';
import { AccountDeletionService } from './accountDeletion.service.ts';

@Module({
  imports: [
    DutyModule,
    HelpCallsModule,
    AuthModule,
    ClubsModule,
    EventsModule,
    FlightsModule,
    MessagesModule,
    RoundsModule,
    TeeSheetModule,
    UsersModule,
  ],
  controllers: [AccountDeletionController],
  providers: [AccountDeletionRepository, AccountDeletionService],
  exports: [AccountDeletionService],
})
export class AccountDeletionModule {}
