import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { EventsModule } from '../events/events.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { ClubOnboardingService } from './clubOnboarding.service.ts';
import { ClubsRepository } from './clubs.repository.ts';
import { ClubsService } from './clubs.service.ts';
import { InvitationsController } from './invitations.controller.ts';
import { InvitationsRepository } from './invitations.repository.ts';
import { InvitationsService } from './invitations.service.ts';
import { StaffController } from './staff.controller.ts';

@Module({
  imports: [AuthModule, EventsModule, UsersModule],
  controllers: [InvitationsController, StaffController],
  providers: [
    ClubOnboardingService,
    ClubsRepository,
    ClubsService,
    InvitationsRepository,
    InvitationsService,
  ],
  exports: [ClubsService, InvitationsRepository],
})
export class ClubsModule {}
