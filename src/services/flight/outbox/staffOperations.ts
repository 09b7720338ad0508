import {
  deleteSighting,
  deleteVisit,
  endDuty,
  logVisit,
  saveSighting,
  setFlags,
} from '@/api/generated';

import { sendGroupMark } from './groupMarks';
import type { StaffOperation } from './operations';
import type { FlightStore } from '../flightStore';

export async function sendStaffOperation(
  store: FlightStore,
  operation: StaffOperation,
): Promise<void> {
  switch (operation.type) {
    case 'set_flag': {
      const { courseId, date, holeNumber, point } = operation;
      const { data } = await setFlags({
        path: { courseId },
        query: { date },
        body: { flags: [{ holeNumber, point }] },
      });
      return store.setState({ savedFlags: { ...data, courseId } });
    }
    case 'set_sighting': {
      const { courseId, groupId, sightingId, sighting } = operation;
      const path = { courseId, sightingId };
      if (sighting) await saveSighting({ path, body: { ...sighting, groupId } });
      else await deleteSighting({ path });
      return;
    }
    case 'end_duty':
      await endDuty({ path: { courseId: operation.courseId }, query: { endedAt: operation.at } });
      return;
    case 'mark_group':
      await sendGroupMark(operation);
      return;
    case 'log_visit': {
      const { visitedFlightId: flightId, visit, at } = operation;
      await logVisit({ path: { flightId }, body: { ...visit, at } });
      return;
    }
    case 'undo_visit':
      await deleteVisit({
        path: { flightId: operation.visitedFlightId, visitId: operation.visitId },
      });
  }
}
