import { useQueryClient } from '@tanstack/react-query';

import { deleteVisit, logVisit, type VisitRequest } from '@/api/generated';
import { listInterventionsQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { refetchAfterChange } from '@/api/refetchAfterChange';

interface VisitActions {
  logVisit: (visit: VisitRequest) => Promise<void>;
  undoVisit: (visitId: string) => Promise<void>;
}

export function useLogVisit(flightId: string): VisitActions {
  const client = useQueryClient();
  const refetchVisits = (): Promise<void> =>
    refetchAfterChange(client, listInterventionsQueryKey({ path: { flightId } }));

  return {
    logVisit: (body) => logVisit({ path: { flightId }, body }).then(refetchVisits),
    undoVisit: (visitId) => deleteVisit({ path: { flightId, visitId } }).then(refetchVisits),
  };
}
