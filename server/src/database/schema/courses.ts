import type { Area, HalfwayBreak, Hazard, LatLng, TeePoint, TeeSet } from '@fairpace/domain';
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
  uuid,
} from 'drizzle-orm/pg-core';

import { clubs } from './clubs.ts';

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
    halfwayBreak: jsonb().$type<HalfwayBreak>(),
    proShopPhone: text(),
    attribution: text(),
    isPublished: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
  },
  (table) => [index().on(table.clubId)],
);

export const holes = pgTable(
  'holes',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    number: integer().notNull(),
    par: integer(),
    strokeIndex: integer(),
    parTimeMin: doublePrecision(),
    tee: jsonb().$type<LatLng>(),
    teePoints: jsonb().$type<TeePoint[]>().notNull(),
    teeBoxes: jsonb().$type<LatLng[][]>().notNull(),
    centreLine: jsonb().$type<LatLng[]>(),
    greenCentre: jsonb().$type<LatLng>(),
    greenPolygon: jsonb().$type<LatLng[]>(),
    fairways: jsonb().$type<Area[]>().notNull(),
    hazards: jsonb().$type<Hazard[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.number] })],
);

export const flagPositions = pgTable(
  'flag_positions',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    holeNumber: integer().notNull(),
    point: jsonb().$type<LatLng>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.courseId, table.date, table.holeNumber] })],
);
