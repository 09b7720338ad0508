import type { HoleLog } from '@fairpace/domain';
import { sql } from 'drizzle-orm';

import { toEpochMs } from '../database/epochTime.ts';
import { flights, holeLogs } from '../database/schema/index.ts';

type HoleLogRow = Omit<HoleLog, 'absences' | 'isAtTurn' | 'stageTimes'> &
  Pick<typeof holeLogs.$inferSelect, 'absences' | 'isAtTurn' | 'stageTimes'>;

function toHoleLog({ absences, isAtTurn, stageTimes, ...holeLog }: HoleLogRow): HoleLog {
  return {
    ...holeLog,
    ...(absences && { absences }),
    ...(isAtTurn && { isAtTurn }),
    ...(stageTimes && { stageTimes }),
  };
}

export const HOLE_LOGS = sql`to_json(array(
  select json_build_object(
    'holeId', ${holeLogs.holeId},
    'holeNumber', ${holeLogs.holeNumber},
    'enteredAt', ${toEpochMs(holeLogs.enteredAt)},
    'leftAt', ${toEpochMs(holeLogs.leftAt)},
    'parTimeMin', ${holeLogs.parTimeMin},
    'source', ${holeLogs.source},
    'isEstimated', ${holeLogs.isEstimated},
    'breakEndsAt', ${toEpochMs(holeLogs.breakEndsAt)},
    'absences', ${holeLogs.absences},
    'isAtTurn', ${holeLogs.isAtTurn},
    'stageTimes', ${holeLogs.stageTimes})
  from ${holeLogs}
  where ${holeLogs.flightId} = ${flights.id}
  order by ${holeLogs.sequenceIndex}))`.mapWith((rows: HoleLogRow[]) => rows.map(toHoleLog));
