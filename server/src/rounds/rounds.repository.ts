import type { Gender, ParticipantStatus } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, inArray, isNull, type SQL, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { Database, type DrizzleClient } from '../database/database.ts';
import {
  type RowQuery,
  selectJsonArray,
  selectJsonRow,
  toJsonObject,
} from '../database/jsonRows.ts';
import {
  courses,
  eventParticipants,
  events,
  flights,
  rounds,
  scoreEntries,
  users,
} from '../database/schema/index.ts';
import type { FlightRow } from '../flights/state/flights.repository.ts';
import { PLAYER_NAME } from '../pace/pace.sql.ts';
import { selectStoredEntries, type StoredScoreEntry } from './scores/scoreEntries.repository.ts';
import type { PlayerCard } from './scores/scores.schemas.ts';

export interface CardRound extends Omit<PlayerCard, 'entries' | 'teamNumber' | 'teammateRoundIds'> {
  flightId: string;
  cardRoundId: string | null;
  handicap: number | null;
  gender: Gender | null;
  playerNumber: number | null;
  team: string | null;
}

export interface CardFlight extends Pick<FlightRow, 'id' | 'status' | 'teeTime' | 'finishedAt'> {
  courseName: string;
  event: Omit<typeof events.$inferSelect, 'cards'> | null;
}

export const HAS_LEFT = sql<boolean>`${rounds.leftAt} is not null`;

interface FlightCards {
  flight: CardFlight;
  /** In the order in which the players joined. Includes those who left. */
  rounds: CardRound[];
}

export interface LockedCard {
  flight: CardFlight;
  round: CardRound;
  entries: StoredScoreEntry[];
}

const EVENT = toJsonObject(omit(getTableColumns(events), ['cards']));

const ROUND = toJsonObject({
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
  playerNumber: sql<number | null>`${eventParticipants.playerNumber}`,
  team: eventParticipants.team,
  division: eventParticipants.division,
  status: sql<ParticipantStatus>`coalesce(${eventParticipants.status}, 'active')`,
});

const ID = sql.placeholder('id');
const FLIGHT_ID_OF_ROUND = sql`(select ${rounds.flightId} from ${rounds} where ${rounds.id} = ${ID})`;

const CARD_ID_OF_ROUND = sql`(select coalesce(${rounds.cardRoundId}, ${rounds.id}) from ${rounds} where ${rounds.id} = ${ID})`;

/** By the type of the id: that of the flight, or that of one of its rounds. */
const FLIGHT_CONDITIONS = { flight: eq(flights.id, ID), round: eq(flights.id, FLIGHT_ID_OF_ROUND) };

type IdType = keyof typeof FLIGHT_CONDITIONS;

/** For a query of `flights` joined with `courses`. */
function selectFlight(client: DrizzleClient): SQL<CardFlight> {
  return toJsonObject({
    id: flights.id,
    status: flights.status,
    teeTime: flights.teeTime,
    finishedAt: flights.finishedAt,
    courseName: courses.name,
    event: selectJsonRow(
      client.select({ row: EVENT }).from(events).where(eq(events.id, flights.eventId)),
    ),
  });
}

function selectRounds(
  client: DrizzleClient,
  condition: SQL,
): RowQuery<CardRound> & Promise<{ row: CardRound }[]> {
  return client
    .select({ row: ROUND })
    .from(rounds)
    .leftJoin(users, eq(users.id, rounds.userId))
    .leftJoin(eventParticipants, eq(eventParticipants.id, rounds.participantId))
    .where(condition)
    .orderBy(rounds.sequenceNumber);
}

@Injectable()
export class RoundsRepository {
  constructor(private readonly database: Database) {}

  /** Locks the flight against other score writes, and its event against closing, until the transaction ends. */
  async lockFlight(flightId: string): Promise<FlightCards | undefined> {
    await this.lockFlightBy('flight', flightId);
    return this.findFlight(flightId);
  }

  /**
   * `lockFlight` for one card, which for a member of a one-ball team is the team's. Each statement
   * resolves the flight again, since the round can move until its event is locked. `holeNumber`
   * limits the entries to that hole's.
   */
  async lockCard(roundId: string, holeNumber?: number): Promise<LockedCard | undefined> {
    await this.lockFlightBy('round', roundId);
    const [card] = await this.database.runPreparedQuery(
      'select_card',
      { id: roundId, holeNumber },
      (client) =>
        client
          .select({
            flight: selectFlight(client),
            round: selectJsonRow(selectRounds(client, eq(rounds.id, CARD_ID_OF_ROUND))),
            entries: selectJsonArray(
              selectStoredEntries(client, eq(scoreEntries.roundId, CARD_ID_OF_ROUND)),
            ),
          })
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .where(FLIGHT_CONDITIONS.round),
    );
    return card?.round ? { ...card, round: card.round } : undefined;
  }

  findFlight(flightId: string): Promise<FlightCards | undefined> {
    return this.findFlightBy('flight', flightId);
  }

  findFlightOfRound(roundId: string): Promise<FlightCards | undefined> {
    return this.findFlightBy('round', roundId);
  }

  async listRounds(roundIds: string[]): Promise<CardRound[]> {
    const rows = await selectRounds(this.database.client, inArray(rounds.id, roundIds));
    return rows.map(({ row }) => row);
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

  /** An event comes first, as in the organiser's writes. */
  private async lockFlightBy(idType: IdType, id: string): Promise<void> {
    const isFlight = FLIGHT_CONDITIONS[idType];
    const lockFlights = (name: string, condition?: SQL): Promise<unknown[]> =>
      this.database.runPreparedQuery(`lock_${name}_by_${idType}`, { id }, (client) =>
        client
          .select({ id: flights.id })
          .from(flights)
          .where(and(isFlight, condition))
          .for('no key update'),
      );

    const [flightWithoutEvent] = await lockFlights('flight_without_event', isNull(flights.eventId));
    if (!flightWithoutEvent) {
      await this.database.runPreparedQuery(`lock_event_by_${idType}`, { id }, (client) => {
        const eventId = client.select({ id: flights.eventId }).from(flights).where(isFlight);
        return client
          .select({ id: events.id })
          .from(events)
          .where(eq(events.id, eventId))
          .for('share');
      });
      await lockFlights('flight');
    }
  }

  private async findFlightBy(idType: IdType, id: string): Promise<FlightCards | undefined> {
    const [cards] = await this.database.runPreparedQuery(
      `select_flight_cards_by_${idType}`,
      { id },
      (client) =>
        client
          .select({
            flight: selectFlight(client),
            rounds: selectJsonArray(selectRounds(client, eq(rounds.flightId, flights.id))),
          })
          .from(flights)
          .innerJoin(courses, eq(courses.id, flights.courseId))
          .where(FLIGHT_CONDITIONS[idType]),
    );
    return cards;
  }
}
