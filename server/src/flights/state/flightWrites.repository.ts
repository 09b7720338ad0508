import { getFixBucket } from '@fairpace/domain';
import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { Database, type DrizzleClient, type PreparableQuery } from '../../database/database.ts';
import { IS_REQUESTED_FLIGHT } from './flightState.sql.ts';
import type { FlightWrite } from './flightState.ts';

// A locked row is skipped and reported as a conflict. The statement therefore never waits for a
// flight, and batches cannot deadlock with each other or with a transaction.
const UPDATE_FLIGHTS = sql`
  update flights
  set version = input.version,
    change_version = input."changeVersion",
    status = input.status,
    placement = input.placement,
    started_at = to_timestamp(input."startedAt" / 1000),
    finished_at = to_timestamp(input."finishedAt" / 1000),
    last_fix = input."lastFix",
    last_fix_user_id = input."lastFixUserId",
    detector = input.detector,
    tracking = input.tracking,
    is_baseline_pending = input."isBaselinePending",
    primary_device = input."primaryDevice",
    is_position_unavailable = input."isPositionUnavailable"
  from jsonb_to_recordset(${sql.placeholder('flights')}) as input (
    id uuid, version int, "changeVersion" int, status text, placement text, "startedAt" float8,
    "finishedAt" float8, "lastFix" jsonb, "lastFixUserId" uuid, detector jsonb, tracking jsonb,
    "isBaselinePending" boolean, "primaryDevice" jsonb, "isPositionUnavailable" boolean,
    "firstDeletedIndex" int)
  where flights.id = input.id
    and flights.version = input.version - 1
    and flights.id = any(array(
      select id from flights
      where ${IS_REQUESTED_FLIGHT}
      for no key update skip locked))
  returning flights.id, input."firstDeletedIndex"`;

const DELETE_HOLE_LOGS = sql`
  delete from hole_logs using updated
  where flight_id = any(array(select id from updated where "firstDeletedIndex" is not null))
    and flight_id = updated.id
    and sequence_index >= updated."firstDeletedIndex"`;

const UPSERT_HOLE_LOGS = sql`
  insert into hole_logs (flight_id, sequence_index, hole_id, hole_number, entered_at, left_at,
    par_time_min, source, is_estimated, break_ends_at, absences, is_at_turn, stage_times)
  select id, "sequenceIndex", "holeId", "holeNumber", to_timestamp("enteredAt" / 1000),
    to_timestamp("leftAt" / 1000), "parTimeMin", source, "isEstimated",
    to_timestamp("breakEndsAt" / 1000), absences, "isAtTurn" is true, "stageTimes"
  from jsonb_to_recordset(${sql.placeholder('holeLogs')}) as input (
    id uuid, "sequenceIndex" int, "holeId" uuid, "holeNumber" int, "enteredAt" float8,
    "leftAt" float8, "parTimeMin" float8, source text, "isEstimated" boolean, "breakEndsAt" float8,
    absences jsonb, "isAtTurn" boolean, "stageTimes" jsonb)
  join updated using (id)
  on conflict (flight_id, sequence_index) do update
  set hole_id = excluded.hole_id,
    hole_number = excluded.hole_number,
    entered_at = excluded.entered_at,
    left_at = excluded.left_at,
    par_time_min = excluded.par_time_min,
    source = excluded.source,
    is_estimated = excluded.is_estimated,
    break_ends_at = excluded.break_ends_at,
    absences = excluded.absences,
    is_at_turn = excluded.is_at_turn,
    stage_times = excluded.stage_times,
    elapsed_minutes = null,
    wait_minutes = null`;

const INSERT_FIXES = sql`
  insert into fixes (flight_id, bucket, device_id, user_id, recorded_at, lat, lng, accuracy_meters)
  select id, bucket, "deviceId", "userId", to_timestamp(at / 1000), lat, lng, "accuracyMeters"
  from jsonb_to_recordset(${sql.placeholder('fixes')}) as input (
    id uuid, bucket int, "deviceId" uuid, "userId" uuid, at float8, lat float8, lng float8,
    "accuracyMeters" float8)
  join updated using (id)
  on conflict do nothing`;

function buildWriteQuery(client: DrizzleClient): PreparableQuery<{ id: string }[]> {
  const updated = client.$with('updated', { id: sql<string>`id`.as('id') }).as(UPDATE_FLIGHTS);
  return client
    .with(
      updated,
      client.$with('deleted_hole_logs', {}).as(DELETE_HOLE_LOGS),
      client.$with('upserted_hole_logs', {}).as(UPSERT_HOLE_LOGS),
      client.$with('inserted_fixes', {}).as(INSERT_FIXES),
    )
    .select()
    .from(updated);
}

function toFlightRecord({ before, after }: FlightWrite): object {
  const { status, placement, holeLogs, finishedAt, lastFix, detector } = after.progress;
  return {
    id: after.id,
    status,
    placement,
    finishedAt,
    lastFix,
    detector,
    tracking: after.tracking,
    isBaselinePending: after.isBaselinePending,
    version: after.version,
    changeVersion: after.changeVersion,
    startedAt: holeLogs[0]?.enteredAt,
    lastFixUserId: after.lastFixUserId,
    primaryDevice: after.primaryDevice,
    isPositionUnavailable: after.isPositionUnavailable,
    firstDeletedIndex: holeLogs.length < before.progress.holeLogs.length ? holeLogs.length : null,
  };
}

function listChangedHoleLogs({ before, after }: FlightWrite): object[] {
  return after.progress.holeLogs.flatMap((holeLog, sequenceIndex) =>
    isEqual(holeLog, before.progress.holeLogs[sequenceIndex])
      ? []
      : [{ ...holeLog, id: after.id, sequenceIndex }],
  );
}

function listFixRecords({ after, fixes }: FlightWrite): object[] {
  return fixes.map((fix) => ({ id: after.id, bucket: getFixBucket(fix.at), ...fix }));
}

@Injectable()
export class FlightWritesRepository {
  constructor(private readonly database: Database) {}

  /**
   * Stores flights, hole logs and fixes in one statement, given at most one write per flight.
   * Returns the ids of the flights that still had the version that was read.
   */
  async writeFlights(writes: readonly FlightWrite[]): Promise<Set<string>> {
    if (writes.length === 0) return new Set();
    const parameters = {
      flightIds: writes.map((write) => write.after.id),
      flights: JSON.stringify(writes.map(toFlightRecord)),
      holeLogs: JSON.stringify(writes.flatMap(listChangedHoleLogs)),
      fixes: JSON.stringify(writes.flatMap(listFixRecords)),
    };
    const rows = await this.database.runPreparedQuery('write_flights', parameters, buildWriteQuery);
    return new Set(rows.map((row) => row.id));
  }
}
