import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { changeMockPlan, flightRecords, undoMockCommand } from './flights';

export const correctionRecords = defineRecords<{ undoneCommandIds: string[] }>(() => ({
  undoneCommandIds: [],
}));

function updateMockFlight(changes: Partial<Api.Flight>): Api.Flight {
  const { flight } = flightRecords;
  flightRecords.flight = { ...flight, ...changes, version: flight.version + 1 };
  return flightRecords.flight;
}

export const flightCorrectionHandlers = [
  createHandler<Api.UndoFlightCommandData, Api.UndoFlightCommandResponse>(
    'delete',
    '/flights/{flightId}/commands/{commandId}',
    ({ path }) => {
      correctionRecords.undoneCommandIds.push(path.commandId);
      return undoMockCommand(path.commandId);
    },
  ),
  createHandler<Api.ChangeFlightPlanData, Api.ChangeFlightPlanResponse>(
    'patch',
    '/flights/{flightId}/plan',
    ({ body }) => changeMockPlan(body),
  ),
  createHandler<Api.RemoveFlightData, Api.RemoveFlightResponse>(
    'put',
    '/flights/{flightId}/removal',
    () => updateMockFlight({ removalReason: 'removed' }),
  ),
  createHandler<Api.RestoreFlightData, Api.RestoreFlightResponse>(
    'delete',
    '/flights/{flightId}/removal',
    () => updateMockFlight({ removalReason: null }),
  ),
];
