import type { BookingPlayer, Timestamp } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, gte, inArray, isNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { matchAnyValue } from '../database/conditions.ts';
import { Database, type PreparableQuery } from '../database/database.ts';
import { toJsonObject } from '../database/jsonRows.ts';
import {
  bookingPlayers,
  bookings,
  eventParticipants,
  events,
  flightMerges,
  flights,
  type RemovalReason,
  rounds,
  users,
} from '../database/schema/index.ts';
import { PLAYER_NAME } from '../pace/pace.sql.ts';

/** What the tee sheet knows of a flight in addition to its `FlightState`. */
export interface SheetRow {
  id: string;
  code: string;
  shotgunLabel: string | null;
  groupSize: number | null;
  removalReason: RemovalReason | null;
  eventName: string | null;
  isBooking: boolean;
  reference: string | null;
  listedTeeTime: Timestamp | null;
  listedStartHole: number | null;
  mergedIntoFlightId: string | null;
  bookedPlayers: BookingPlayer[];
  cardNames: string[];
}

const STARTED_SINCE = sql`${sql.placeholder('startedSince')}::timestamptz`;

const BOOKED_PLAYERS = sql<BookingPlayer[]>`to_json(array(
  select json_build_object(
    'name', ${bookingPlayers.name},
    'email', ${bookingPlayers.email},
    'handicap', ${bookingPlayers.handicap})
  from ${bookingPlayers}
  where ${bookingPlayers.flightId} = ${flights.id}
  order by ${bookingPlayers.sequenceIndex}))`;

const CARD_NAMES = sql<string[]>`array(
  select ${PLAYER_NAME}
  from ${rounds}
  left join ${users} on ${users.id} = ${rounds.userId}
  left join ${eventParticipants} on ${eventParticipants.id} = ${rounds.participantId}
  where ${rounds.flightId} = ${flights.id}
    and ${rounds.leftAt} is null
    and coalesce(${eventParticipants.status}, 'active') = 'active'
  order by ${rounds.sequenceNumber})`;

const SHEET_ROW: SQL<SheetRow> = toJsonObject({
  id: flights.id,
  code: flights.code,
  shotgunLabel: flights.shotgunLabel,
  groupSize: flights.groupSize,
  removalReason: flights.removalReason,
  eventName: events.name,
  isBooking: sql<boolean>`${bookings.flightId} is not null`,
  reference: bookings.reference,
  listedTeeTime: bookings.listedTeeTime,
  listedStartHole: bookings.listedStartHole,
  mergedIntoFlightId: flightMerges.keptFlightId,
  bookedPlayers: BOOKED_PLAYERS,
  cardNames: CARD_NAMES,
});

@Injectable()
export class TeeSheetRepository {
  constructor(private readonly database: Database) {}

  /** Serialises the changes to a club's sheets until the transaction ends. */
  async lockSheets(clubId: string): Promise<void> {
    await this.database.client.execute(
      sql`select pg_advisory_xact_lock(hashtext('tee_sheet' || ${clubId}))`,
    );
  }

  /** With `startedSince`, only the flights that started since then, and those merged into one. */
  async listDayRows(
    courseIds: string[],
    date: string,
    startedSince: Timestamp | null,
  ): Promise<SheetRow[]> {
    const parameters = { courseIds, date, startedSince: startedSince && new Date(startedSince) };
    const rows = await this.database.runPreparedQuery('select_sheet_rows', parameters, () =>
      this.selectRows(
        and(
          matchAnyValue(flights.courseId, 'courseIds'),
          eq(flights.playDate, sql.placeholder('date')),
          or(isNull(flights.removalReason), ne(flights.removalReason, 'removed')),
          or(
            isNull(STARTED_SINCE),
            gte(flights.startedAt, STARTED_SINCE),
            eq(flights.removalReason, 'merged'),
          ),
        ),
      ),
    );
    return rows.map(({ row }) => row);
  }

  /** Leaves out an id that belongs to another course. */
  async listRowsById(courseIds: string[], flightIds: string[]): Promise<SheetRow[]> {
    const rows = await this.selectRows(
      and(inArray(flights.courseId, courseIds), inArray(flights.id, flightIds)),
    );
    return rows.map(({ row }) => row);
  }

  private selectRows(
    condition: SQL | undefined,
  ): Promise<{ row: SheetRow }[]> & PreparableQuery<{ row: SheetRow }[]> {
    return this.database.client
      .select({ row: SHEET_ROW })
      .from(flights)
      .leftJoin(events, eq(events.id, flights.eventId))
      .leftJoin(bookings, eq(bookings.flightId, flights.id))
      .leftJoin(flightMerges, eq(flightMerges.mergedFlightId, flights.id))
      .where(condition)
      .orderBy(flights.teeTime, flights.startHole, flights.code);
  }
}
