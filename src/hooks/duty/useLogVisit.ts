import { difference } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Intervention, VisitRequest } from '@/api/generated';
import type { StaffOperation } from '@/services/flight/outbox/operations';

import { useOutboxClient, useOutboxState, useStaffOperation } from '../outbox/useOutboxClient';

/** Each action resolves once it is on disk, and needs no connection. */
interface VisitActions {
  logVisit: (visit: Omit<VisitRequest, 'at'>) => Promise<void>;
  undoVisit: (visitId: string) => Promise<void>;
}

export function useLogVisit(visitedFlightId: string): VisitActions {
  const addOperation = useStaffOperation();
  return {
    logVisit: (visit) => addOperation({ type: 'log_visit', visitedFlightId, visit }),
    undoVisit: (visitId) => addOperation({ type: 'undo_visit', visitedFlightId, visitId }),
  };
}

/** The visits to the flight, and their removals, that are still in the outbox. */
export function useUnsentVisits(flightId: string): StaffOperation[] {
  return useOutboxState(
    useShallow(({ queuedOperations }) =>
      queuedOperations
        .filter((queuedOperation) => 'visitedFlightId' in queuedOperation)
        .filter((queuedOperation) => queuedOperation.visitedFlightId === flightId),
    ),
  );
}

/** Calls `listener` when a visit or its removal leaves the outbox, which the socket may not report. */
export function useVisitSentListener(listener: () => unknown): void {
  const store = useOutboxClient()?.store;
  const handleSent = useEffectEvent(listener);
  useEffect(
    () =>
      store?.subscribe(({ queuedOperations }, previous) => {
        if (
          difference(previous.queuedOperations, queuedOperations).some(
            (queuedOperation) => 'visitedFlightId' in queuedOperation,
          )
        )
          handleSent();
      }),
    [store],
  );
}

export function applyVisitOperation(
  interventions: Intervention[],
  operation: StaffOperation,
): Intervention[] {
  if (operation.type === 'undo_visit')
    return interventions.filter(({ id }) => id !== operation.visitId);
  if (operation.type !== 'log_visit') return interventions;
  const { id, outcome, note } = operation.visit;
  if (interventions.some((intervention) => intervention.id === id)) return interventions;
  const author = { staffName: 'You, not sent yet', marshalName: null };
  return [
    ...interventions,
    {
      id,
      type: 'visit',
      outcome,
      note: note || null,
      holeNumber: null,
      at: operation.at,
      ...author,
    },
  ];
}
