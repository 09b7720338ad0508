import type { Gender, ParticipantStatus } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { eq, getTableColumns, sql } from 'drizzle-orm';

import { omit } from 'es-toolkit';
import { matchAnyValue } from '../database/conditions.ts';
import { Database } from '../database/database.ts';
import {
  courses,
  eventParticipants,
  events,
  flights,
  rounds,
  users,
} from '../database/schema/index.ts';
import type { FlightRow } from '../flights/state/flights.repository.ts';
import { PLAYER_NAME } from '../pace/pace.sql.ts';
import type { PlayerCard } from './scores.schemas.ts';

export interface CardRound extends Omit<PlayerCard, 'entries' | 'teamNumber' | 'teammateRoundIds'> {
  flightId: string;
  cardRoundId: string | null;
  handicap: number | null;
  gender: Gender | null;
  playerNumber: number | null;
  team: string | null;
}

const EVENT_COLUMNS = omit(getTableColumns(events), ['cards']);

export interface CardFlight extends Pick<FlightRow, 'id' | 'status' | 'teeTime' | 'finishedAt'> {
  courseName: string;
  event: Omit<typeof events.$inferSelect, 'cards'> | null;
}

export const HAS_LEFT = sql<boolean>`${rounds.leftAt} is not null`;

const ID = sql.placeholder('id');
const FLIGHT_ID_OF_ROUND = sql`(select ${rounds.flightId} from ${rounds} where ${rounds.id} = ${ID})`;

/** Selects a flight by its own id, or by the id of one of its rounds. */
const FLIGHT_CONDITIONS = { flight: eq(flights.id, ID), round: eq(flights.id, FLIGHT_ID_OF_ROUND) };

type IdType = keyof typeof FLIGHT_CONDITIONS;

@Injectable()
export class RoundsRepository {
  constructor(private readonly database: Database) {}

  /** Locks the flight against other score writes, and its event against closing, until the transaction ends. */
  lockFlight(flightId: string): Promise<CardFlight | undefined> {
    return this.lockFlightBy('flight', flightId);
  }

  /** Each statement resolves the flight again, since the round can move until its event is locked. */
  lockFlightOfRound(roundId: string): Promise<CardFlight | undefined> {
    return this.lockFlightBy('round', roundId);
  }

  findFlight(flightId: string): Promise<CardFlight | undefined> {
    return this.findFlightBy('flight', flightId);
  }

  findFlightOfRound(roundId: string): Promise<CardFlight | undefined> {
    return this.findFlightBy('round', roundId);
  }

  /** In the order in which the players joined. Includes those who left. */
  listRounds(filter: { flightId: string } | { roundIds: string[] }): Promise<CardRound[]> {
    const [name, condition] =
      'flightId' in filter
        ? ['select_flight_rounds', eq(rounds.flightId, sql.placeholder('flightId'))]
        : ['select_rounds', matchAnyValue(rounds.id, 'roundIds')];
    return this.database.runPreparedQuery(name, filter, (client) =>
      client
        .select({
          roundId: rounds.id,
          flightId: rounds.flightId,
          userId: rounds.userId,
          name: PLAYER_NAME,
          teeSetName: rounds.teeSetName,
          playingHandicap: rounds.playingHandicap,
          holes: rounds.holes,
          hasLeft: HAS_LEFT,
          courseHandicap: rounds.courseHandicap,
          cardRoundId: rounds.cardRoundId,
          confirmedAt: rounds.confirmedAt,
          handicap: rounds.handicap,
          gender: rounds.gender,
          playerNumber: eventParticipants.playerNumber,
          team: eventParticipants.team,
          division: eventParticipants.division,
          status: sql<ParticipantStatus>`coalesce(${eventParticipants.status}, 'active')`,
        })
        .from(rounds)
        .leftJoin(users, eq(users.id, rounds.userId))
        .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
        .where(condition)
        .orderBy(rounds.sequenceNumber),
    );
  }

  async listEventFlightIds(eventId: string): Promise<string[]> {
    const [event] = await this.database.runPreparedQuery(
      'select_event_flight_ids',
      { id: eventId },
      (client) =>
        client
          .select({ flightIds: sql<string[] | null>`json_agg(${flights.id})` })
          .from(flights)
          .where(eq(flights.eventId, ID)),
    );
    return event?.flightIds ?? [];
  }

  /** The event comes first, as in the organiser's writes. */
  private async lockFlightBy(idType: IdType, id: string): Promise<CardFlight | undefined> {
    const isFlight = FLIGHT_CONDITIONS[idType];
    await this.database.runPreparedQuery(`lock_event_by_${idType}`, { id }, (client) => {
      const eventId = client.select({ id: flights.eventId }).from(flights).where(isFlight);
      return client
        .select({ id: events.id })
        .from(events)
        .where(eq(events.id, eventId))
        .for('share');
    });
    await this.database.runPreparedQuery(`lock_flight_by_${idType}`, { id }, (client) =>
      client.select({ id: flights.id }).from(flights).where(isFlight).for('no key update'),
    );
    return this.findFlightBy(idType, id);
  }

  private async findFlightBy(idType: IdType, id: string): Promise<CardFlight | undefined> {
    const [flight] = await this.database.runPreparedQuery(
      `select_card_flight_by_${idType}`,
      { id },
      (client) =>
        client
          .select({
            id: flights.id,
            status: flights.status,
            teeTime: flights.teeTime,
            finishedAt: flights.finishedAt,
            courseName: courses.name,
            event: EVENT_COLUMNS,
          })
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .leftJoin(events, eq(events.id, flights.eventId))
          .where(FLIGHT_CONDITIONS[idType]),
    );
    return flight;
  }
}
