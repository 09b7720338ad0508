import {
  type Area,
  type CourseCards,
  type HalfwayBreak,
  type Hazard,
  HOLE_CONDITION_TYPES,
  type HoleTees,
  type LatLng,
  type ParTimeFactors,
  type SceneryShape,
  TeePoint,
  UnassignedShape,
  type TeeSet,
} from '@fairpace/domain';
import {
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

import { clubs } from './clubs.ts';
import { instant } from './columns.ts';

export const courses = pgTable(
  'courses',
  {
    id: uuid().primaryKey().defaultRandom(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    name: text().notNull(),
    town: text().notNull(),
    /** Name and town in lower case without accents. */
    searchText: text().notNull(),
    centre: jsonb().$type<LatLng>(),
    timeZone: text().notNull(),
    holeCount: integer().$type<9 | 18>().notNull(),
    teeIntervalMin: integer().notNull(),
    teeSets: jsonb().$type<TeeSet[]>().notNull(),
    parTimeFactors: jsonb().$type<ParTimeFactors>(),
    halfwayBreak: jsonb().$type<HalfwayBreak>(),
    proShopPhone: text(),
    attribution: text(),
    scenery: jsonb().$type<SceneryShape[]>().notNull().default([]),
    unassignedShapes: jsonb().$type<UnassignedShape[]>().notNull().default([]),
    isPublished: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.clubId)],
);

export const nines = pgTable(
  'nines',
  {
    id: uuid().primaryKey(),
    clubId: uuid()
      .notNull()
      .references(() => clubs.id),
    name: text().notNull(),
  },
  (table) => [index().on(table.clubId)],
);

/** The physical holes. */
export const holes = pgTable(
  'holes',
  {
    id: uuid().primaryKey(),
    nineId: uuid()
      .notNull()
      .references(() => nines.id, { onDelete: 'cascade' }),
    /** From 1 to 9. */
    numberInNine: integer().notNull(),
    tee: jsonb().$type<LatLng>(),
    /** For the tee sets of every course that plays the hole. */
    teePoints: jsonb().$type<TeePoint[]>().notNull(),
    teeBoxes: jsonb().$type<LatLng[][]>().notNull(),
    centreLine: jsonb().$type<LatLng[]>(),
    greenCentre: jsonb().$type<LatLng>(),
    greenPolygon: jsonb().$type<LatLng[]>(),
    fairways: jsonb().$type<Area[]>().notNull(),
    hazards: jsonb().$type<Hazard[]>().notNull(),
  },
  (table) => [unique('holes_position_unique').on(table.nineId, table.numberInNine)],
);

/** A physical hole at its position on a course. */
export const courseHoles = pgTable(
  'course_holes',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    holeId: uuid()
      .notNull()
      .references(() => holes.id),
    par: integer(),
    strokeIndex: integer(),
    parTimeMin: doublePrecision(),
    /** Replaces the physical hole's tees, as on a second loop. */
    ownTees: jsonb().$type<HoleTees>(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.number] }), index().on(table.holeId)],
);

/** The cards that a course had until an edit, for the flights that had started by then. */
export const replacedCards = pgTable(
  'replaced_cards',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    revision: integer().notNull(),
    replacedAt: instant().notNull(),
    cards: jsonb().$type<CourseCards>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.revision] })],
);

export const holeConditions = pgTable(
  'hole_conditions',
  {
    /** Chosen by the client, so that a repeated request stores one condition. */
    id: uuid().primaryKey(),
    holeId: uuid()
      .notNull()
      .references(() => holes.id, { onDelete: 'cascade' }),
    type: text({ enum: HOLE_CONDITION_TYPES }).notNull(),
    firstDate: date().notNull(),
    lastDate: date().notNull(),
    greenCentre: jsonb().$type<LatLng>(),
  },
  (table) => [index().on(table.holeId)],
);

export const flagPositions = pgTable(
  'flag_positions',
  {
    holeId: uuid()
      .notNull()
      .references(() => holes.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    point: jsonb().$type<LatLng>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.holeId, table.date] })],
);
