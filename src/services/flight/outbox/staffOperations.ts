import { deleteVisit, logVisit, setFlags } from '@/api/generated';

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
