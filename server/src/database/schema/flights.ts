import {
  createFlightProgress,
  type DetectorState,
  type FlightPlacement,
  type FlightStatus,
  GENDERS,
  type Hole,
  type HoleLogSource,
  INITIAL_TRACKING_STATE,
  type StageTimes,
  type Suspension,
  type TimedPosition,
  type Timestamp,
  type TrackingState,
  type WaitCause,
} from '@fairpace/domain';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts.ts';
import { instant, NOW } from './columns.ts';
import { courses, holes } from './courses.ts';
import { eventParticipants, events } from './events.ts';
import { createLowerNameIndex, createNameSuffixIndex } from './nameIndexes.ts';

/** The device that uploads a flight's fixes. A session identifies a device. */
export interface PrimaryDevice {
  sessionId: string;
  userId: string;
  assignedAt: Timestamp;
  /** When its last fix arrived, or `assignedAt` before the first one. */
  lastUploadAt: Timestamp;
}

export const REMOVAL_REASONS = ['removed', 'no_show', 'cancelled', 'merged'] as const;
export type RemovalReason = (typeof REMOVAL_REASONS)[number];

export const flights = pgTable(
  'flights',
  {
    id: uuid().primaryKey().defaultRandom(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id),
    eventId: uuid().references(() => events.id),
    code: text().notNull().unique(),
    /** The course's local date of `teeTime`. */
    playDate: date().notNull(),
    teeTime: instant().notNull(),
    startHole: integer().notNull(),
    holeCount: integer().$type<9 | 18>().notNull(),
    teeSetId: text(),
    /** "7A" or "7B" in a shotgun start, otherwise null. */
    shotgunLabel: text(),
    /** The stated number of players, for a group in which not all of them keep a card. */
    groupSize: integer(),
    usesCarts: boolean().notNull().default(false),
    closedHoleNumbers: integer().array().notNull().default([]),
    status: text().$type<FlightStatus>().notNull().default('waiting'),
    placement: text().$type<FlightPlacement>().notNull().default('none'),
    /** The golfer who created the flight. Null when staff or an organiser scheduled it. */
    createdByUserId: uuid().references(() => users.id),
    /** Set while staff have taken the flight off the course. Its players keep their cards. */
    removalReason: text({ enum: REMOVAL_REASONS }),
    startedAt: instant(),
    finishedAt: instant(),
    lastFix: jsonb().$type<TimedPosition>(),
    lastFixUserId: uuid(),
    detector: jsonb()
      .$type<DetectorState>()
      .notNull()
      .$default(() => createFlightProgress().detector),
    tracking: jsonb().$type<TrackingState>().notNull().default(INITIAL_TRACKING_STATE),
    /**
     * True when the stored inputs no longer reproduce the progress, as after fixes were deleted.
     * The next input first saves the progress as the flight's baseline.
     */
    isBaselinePending: boolean().notNull().default(true),
    primaryDevice: jsonb().$type<PrimaryDevice>(),
    /** True for a group without a phone, or whose phones cannot provide a position. */
    isPositionUnavailable: boolean().notNull().default(false),
    /** Increases with every write. Writers compare it, and clients order socket events by it. */
    version: integer().notNull().default(1),
    /** The `version` of the last write that changed more than the position. */
    changeVersion: integer().notNull().default(1),
  },
  (table) => [
    index().on(table.courseId, table.playDate),
    index().on(table.eventId),
    index().on(table.createdByUserId, table.playDate),
    index('flights_active_index')
      .on(table.status, table.teeTime)
      .where(sql`status in ('waiting', 'playing')`),
  ],
);

export const holeLogs = pgTable(
  'hole_logs',
  {
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    /** The hole's index in the flight's playing order, from 0. */
    sequenceIndex: integer().notNull(),
    holeNumber: integer().notNull(),
    holeId: uuid()
      .notNull()
      .references(() => holes.id),
    enteredAt: instant().notNull(),
    leftAt: instant(),
    parTimeMin: doublePrecision().notNull(),
    source: text().$type<HoleLogSource>().notNull(),
    isEstimated: boolean().notNull().default(false),
    breakEndsAt: instant(),
    absences: jsonb().$type<Suspension[]>(),
    isAtTurn: boolean().notNull().default(false),
    stageTimes: jsonb().$type<StageTimes>(),
    /** The time on the hole without suspensions and the halfway break. Null until calculated. */
    elapsedMinutes: doublePrecision(),
    /** The part of `elapsedMinutes` that the groups ahead caused. Null until calculated. */
    waitMinutes: doublePrecision(),
    /** True when the course changed after the round, so that its times must not be recalculated. */
    isTimeFinal: boolean().notNull().default(false),
    // The other fields of `HoleTime`, which are calculated with the minutes.
    unattributedMinutes: doublePrecision().notNull().default(0),
    isWaitMeasured: boolean().notNull().default(true),
    untrackedAheadCount: integer().notNull().default(0),
    gapAheadMin: doublePrecision(),
    isSlow: boolean().notNull().default(false),
    waitCause: jsonb().$type<WaitCause>(),
  },
  (table) => [
    primaryKey({ columns: [table.flightId, table.sequenceIndex] }),
    index().on(table.holeId),
    index('hole_logs_uncalculated_index')
      .on(table.leftAt, table.enteredAt)
      .where(sql`elapsed_minutes is null`),
    // Statistics read only this index. In the table, a flight's logs are spread over many pages.
    index('hole_logs_measured_index')
      .on(
        table.flightId,
        table.holeId,
        table.elapsedMinutes,
        table.waitMinutes,
        table.isWaitMeasured,
        table.parTimeMin,
      )
      .where(sql`elapsed_minutes is not null and source <> 'skipped' and not is_estimated`),
  ],
);

/** One player's column on a flight's card. */
export const rounds = pgTable(
  'rounds',
  {
    id: uuid().primaryKey().defaultRandom(),
    flightId: uuid()
      .notNull()
      .references(() => flights.id, { onDelete: 'cascade' }),
    userId: uuid().references(() => users.id),
    guestName: text(),
    participantId: uuid()
      .unique('rounds_participant_id_unique')
      .references(() => eventParticipants.id, { onDelete: 'cascade' }),
    teeSetId: text(),
    teeSetName: text(),
    gender: text({ enum: GENDERS }),
    handicap: doublePrecision(),
    playingHandicap: integer(),
    /** Without the event's allowance. Null when it is `playingHandicap`. */
    courseHandicap: integer(),
    /** In a one-ball team, the member's round that holds the team's scores. Otherwise null. */
    cardRoundId: uuid(),
    /** When a player confirmed the card. A later change of strokes clears it. */
    confirmedAt: instant(),
    /** The holes in playing order, as they were when the round was played. */
    holes: jsonb().$type<Pick<Hole, 'number' | 'par' | 'strokeIndex'>[]>().notNull(),
    joinedAt: instant().notNull().default(NOW),
    /** Orders a flight's players. `joinedAt` can be equal, and changes when a name is claimed. */
    sequenceNumber: bigint({ mode: 'number' }).generatedByDefaultAsIdentity({
      name: 'rounds_sequence_number_seq',
    }),
    leftAt: instant(),
  },
  (table) => [
    unique('rounds_player_unique').on(table.flightId, table.userId),
    index().on(table.userId, table.joinedAt),
    createNameSuffixIndex('rounds', 'guest_name'),
    createLowerNameIndex('rounds', 'guest_name'),
  ],
);
