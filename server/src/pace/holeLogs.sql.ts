import type { HoleLog } from '@fairpace/domain';
import { type SQL, sql } from 'drizzle-orm';

import { toEpochMs } from '../database/epochTime.ts';
import { flights, holeLogs } from '../database/schema/index.ts';

type HoleLogRow = Omit<HoleLog, 'absences' | 'isAtTurn' | 'stageTimes'> &
  Pick<typeof holeLogs.$inferSelect, 'absences' | 'isAtTurn' | 'stageTimes'>;

function toHoleLog(row: HoleLogRow): HoleLog {
  const holeLog: HoleLog = {
    holeId: row.holeId,
    holeNumber: row.holeNumber,
    enteredAt: row.enteredAt,
    leftAt: row.leftAt,
    parTimeMin: row.parTimeMin,
    source: row.source,
    isEstimated: row.isEstimated,
    breakEndsAt: row.breakEndsAt,
  };
  if (row.absences) holeLog.absences = row.absences;
  if (row.isAtTurn) holeLog.isAtTurn = true;
  if (row.stageTimes) holeLog.stageTimes = row.stageTimes;
  return holeLog;
}

function toHoleLogs(rows: HoleLogRow[]): HoleLog[] {
  return rows.map(toHoleLog);
}

const HOLE_LOGS = sql`to_json(array(
  select hole_log from (
    select
      ${holeLogs.holeId} as "holeId",
      ${holeLogs.holeNumber} as "holeNumber",
      ${toEpochMs(holeLogs.enteredAt)} as "enteredAt",
      ${toEpochMs(holeLogs.leftAt)} as "leftAt",
      ${holeLogs.parTimeMin} as "parTimeMin",
      ${holeLogs.source} as "source",
      ${holeLogs.isEstimated} as "isEstimated",
      ${toEpochMs(holeLogs.breakEndsAt)} as "breakEndsAt",
      ${holeLogs.absences} as "absences",
      ${holeLogs.isAtTurn} as "isAtTurn",
      ${holeLogs.stageTimes} as "stageTimes"
    from ${holeLogs}
    where ${holeLogs.flightId} = ${flights.id}
    order by ${holeLogs.sequenceIndex}) hole_log))`;

/** Null for a flight that meets `condition`. */
export function selectHoleLogsUnless(condition: SQL): SQL<HoleLog[] | null> {
  return sql`case when ${condition} then null else ${HOLE_LOGS} end`.mapWith(toHoleLogs);
}
