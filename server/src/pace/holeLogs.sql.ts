import type { HoleLog } from '@fairpace/domain';
import { sql } from 'drizzle-orm';

import { toEpochMs } from '../database/epochTime.ts';
import { flights, holeLogs } from '../database/schema/index.ts';

type StoredHoleLog = typeof holeLogs.$inferSelect;

type HoleLogTuple = [
  StoredHoleLog['holeId'],
  StoredHoleLog['holeNumber'],
  StoredHoleLog['enteredAt'],
  StoredHoleLog['leftAt'],
  StoredHoleLog['parTimeMin'],
  StoredHoleLog['source'],
  StoredHoleLog['isEstimated'],
  StoredHoleLog['breakEndsAt'],
  StoredHoleLog['absences'],
  StoredHoleLog['isAtTurn'],
  StoredHoleLog['stageTimes'],
];

function toHoleLog([
  holeId,
  holeNumber,
  enteredAt,
  leftAt,
  parTimeMin,
  source,
  isEstimated,
  breakEndsAt,
  absences,
  isAtTurn,
  stageTimes,
]: HoleLogTuple): HoleLog {
  const holeLog: HoleLog = {
    holeId,
    holeNumber,
    enteredAt,
    leftAt,
    parTimeMin,
    source,
    isEstimated,
    breakEndsAt,
  };
  if (absences) holeLog.absences = absences;
  if (isAtTurn) holeLog.isAtTurn = isAtTurn;
  if (stageTimes) holeLog.stageTimes = stageTimes;
  return holeLog;
}

/** Every fix reads all logs of its flight. Tuples cost less to build and parse than objects. */
export const HOLE_LOGS = sql`to_json(array(
  select json_build_array(
    ${holeLogs.holeId},
    ${holeLogs.holeNumber},
    ${toEpochMs(holeLogs.enteredAt)},
    ${toEpochMs(holeLogs.leftAt)},
    ${holeLogs.parTimeMin},
    ${holeLogs.source},
    ${holeLogs.isEstimated},
    ${toEpochMs(holeLogs.breakEndsAt)},
    ${holeLogs.absences},
    ${holeLogs.isAtTurn},
    ${holeLogs.stageTimes})
  from ${holeLogs}
  where ${holeLogs.flightId} = ${flights.id}
  order by ${holeLogs.sequenceIndex}))`.mapWith((tuples: HoleLogTuple[]) => tuples.map(toHoleLog));
