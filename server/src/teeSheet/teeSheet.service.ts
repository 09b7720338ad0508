import { CLEARANCE_DURATION_MS, MS_PER_DAY, SHEET_NAME_RETENTION_DAYS } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { groupBy } from 'es-toolkit';

import { generateCode } from '../access/tokens.ts';
import { getLocalDate } from '../courses/localTime.ts';
import { Database } from '../database/database.ts';
import { BookingWritesRepository } from './bookingWrites.repository.ts';
import { describeGroup } from './describeGroup.ts';
import { SheetLoader } from './sheetLoader.ts';
import type { Poster, TeeSheet, TeeSheetQuery } from './teeSheet.schemas.ts';

@Injectable()
export class TeeSheetService {
  constructor(
    private readonly database: Database,
    private readonly loader: SheetLoader,
    private readonly bookings: BookingWritesRepository,
  ) {}

  async getTeeSheet(courseId: string, query: TeeSheetQuery): Promise<TeeSheet> {
    const now = Date.now();
    const scope = await this.loader.loadScope(courseId);
    const { timeZone, teeIntervalMin } = scope.course;
    const date = query.date ?? getLocalDate(now, timeZone);
    const startedSince = query.scope === 'tee' ? now - CLEARANCE_DURATION_MS : null;
    const flights = await this.loader.listDayFlights(scope, date, startedSince);
    const mergedFlights = groupBy(flights, ({ mergedIntoFlightId }) => mergedIntoFlightId ?? '');
    return {
      date,
      teeIntervalMin,
      suspendedAt: flights
        .flatMap(({ state }) => state.suspensions)
        .find(({ endedAt }) => endedAt === null)?.startedAt,
      courses: scope.courses,
      groups: flights
        .filter(({ removalReason }) => removalReason !== 'merged')
        .map((flight) => describeGroup(flight, mergedFlights[flight.id] ?? [], now))
        .filter(({ players }) => players.length > 0),
    };
  }

  /** Creates the club's code on first use. A repeated request returns the same code. */
  async issuePoster(clubId: string, replacedCode: string | undefined): Promise<Poster> {
    let code = generateCode();
    while (await this.bookings.isCodeInUse(code)) code = generateCode();
    return { code: await this.bookings.upsertPoster(clubId, code, replacedCode) };
  }

  @Cron(CronExpression.EVERY_DAY_AT_3AM, { waitForCompletion: true })
  anonymizeExpiredBookings(): Promise<void> {
    const firstKeptDate = getLocalDate(Date.now() - SHEET_NAME_RETENTION_DAYS * MS_PER_DAY, 'UTC');
    return this.database.runInTransaction(() =>
      this.bookings.anonymizeBookingsBefore(firstKeptDate),
    );
  }
}
