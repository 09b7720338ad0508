import { type DynamicModule, Module } from '@nestjs/common';

import { SERVER_CONFIG, type ServerConfig } from './config/serverConfig.ts';
import { AccessModule } from './access/access.module.ts';
import { AccountDeletionModule } from './accountDeletion/accountDeletion.module.ts';
import { AuthModule } from './auth/auth.module.ts';
import { BookingsModule } from './bookings/bookings.module.ts';
import { ClubsModule } from './clubs/clubs.module.ts';
import { ConsoleModule } from './console/console.module.ts';
import { CoursesModule } from './courses/courses.module.ts';
import { DatabaseModule } from './database/database.module.ts';
import { DayReviewModule } from './dayReview/dayReview.module.ts';
import { DomainEventsModule } from './domainEvents/domainEvents.module.ts';
import { EventsModule } from './events/events.module.ts';
import { FixesModule } from './fixes/fixes.module.ts';
import { FlightsModule } from './flights/flights.module.ts';
import { GuestsModule } from './guests/guests.module.ts';
import { GolfersModule } from './golfers/golfers.module.ts';
import { HealthModule } from './health/health.module.ts';
import { HttpModule } from './http/http.module.ts';
import { JobsModule } from './jobs/jobs.module.ts';
import { MailModule } from './mail/mail.module.ts';
import { MessagesModule } from './messages/messages.module.ts';
import { PaceModule } from './pace/pace.module.ts';
import { RateLimitsModule } from './rateLimits/rateLimits.module.ts';
import { RealtimeModule } from './realtime/realtime.module.ts';
import { ReportsModule } from './reports/reports.module.ts';
import { RoundsModule } from './rounds/rounds.module.ts';
import { SponsorsModule } from './sponsors/sponsors.module.ts';
import { StaffAlertsModule } from './staffAlerts/staffAlerts.module.ts';
import { StartDelaysModule } from './startDelays/startDelays.module.ts';
import { StatisticsModule } from './statistics/statistics.module.ts';
import { SuspensionsModule } from './suspensions/suspensions.module.ts';
import { TeeSheetModule } from './teeSheet/teeSheet.module.ts';
import { UsersModule } from './users/users.module.ts';

@Module({
  imports: [
    JobsModule,
    DatabaseModule,
    DomainEventsModule,
    HttpModule,
    AccessModule,
    MailModule,
    RateLimitsModule,
    RealtimeModule,
    HealthModule,
    AuthModule,
    TeeSheetModule,
    UsersModule,
    ClubsModule,
    CoursesModule,
    FlightsModule,
    FixesModule,
    PaceModule,
    MessagesModule,
    StaffAlertsModule,
    StartDelaysModule,
    SuspensionsModule,
    RoundsModule,
    EventsModule,
    SponsorsModule,
    StatisticsModule,
    DayReviewModule,
    ReportsModule,
    GolfersModule,
    AccountDeletionModule,
    BookingsModule,
    GuestsModule,
    ConsoleModule,
  ],
})
export class AppModule {
  static register(config: ServerConfig): DynamicModule {
    return {
      module: AppModule,
      global: true,
      providers: [{ provide: SERVER_CONFIG, useValue: config }],
      exports: [SERVER_CONFIG],
    };
  }
}
