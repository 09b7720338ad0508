import type { Timestamp } from '@fairpace/domain';
import { maxBy } from 'es-toolkit';
import { useShallow } from 'zustand/react/shallow';

import type { GroupEstimate } from '@/api/generated';
import type { SightingChange } from '@/services/flight/outbox/operations';

import { useLiveFlightsRefetch } from '../flights/useLiveFlights';
import { useOutboxState } from '../outbox/useOutboxClient';
import { type StaffWriteResult, useStaffWrite } from '../outbox/useStaffWrite';

export type { SightingChange };

interface SightingWriter {
  isPending: boolean;
  error: unknown;
  setSighting: (change: SightingChange) => Promise<StaffWriteResult>;
}

export interface LastSighting {
  id: string;
  holeNumber: number;
  at: Timestamp;
  isUnsent: boolean;
}

export function useSightingWriter(): SightingWriter {
  const { mutateAsync, isPending, error } = useStaffWrite(useLiveFlightsRefetch());
  return {
    isPending,
    error,
    setSighting: (change) => mutateAsync({ type: 'set_sighting', ...change }),
  };
}

/** The group's latest sighting, with the outbox applied. */
export function useLastSighting(groupId: string, estimate: GroupEstimate): LastSighting | null {
  const changes = useOutboxState(
    useShallow(({ queuedOperations }) =>
      queuedOperations
        .filter((operation) => operation.type === 'set_sighting')
        .filter((change) => change.groupId === groupId),
    ),
  );
  const sightings = new Map<string, LastSighting>();
  const { lastSighting } = estimate;
  if (lastSighting) sightings.set(lastSighting.id, { ...lastSighting, isUnsent: false });
  for (const { sightingId: id, sighting } of changes) {
    if (sighting) sightings.set(id, { ...sighting, id, isUnsent: true });
    else sightings.delete(id);
  }
  return maxBy([...sightings.values()], ({ at }) => at) ?? null;
}
