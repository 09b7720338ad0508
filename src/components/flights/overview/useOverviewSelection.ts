import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { LiveFlights } from '@/api/generated';

interface SelectionOptions {
  live: LiveFlights;
  /** The open flight, which the route holds. */
  flightId: string | undefined;
  onOpenFlight: (flightId: string) => void;
  onCloseFlight: () => void;
}

interface OverviewSelection {
  /** The id of the delay section or inferred group that is open. */
  subjectId: string | undefined;
  openSubject: (id: string) => void;
  /** Opens a flight or an inferred group. */
  openGroup: (groupId: string) => void;
  closeSubject: () => void;
  closePanel: () => void;
}

/** The overview has one flight, delay section or inferred group open at a time. */
export function useOverviewSelection({
  live,
  flightId,
  onOpenFlight,
  onCloseFlight,
}: SelectionOptions): OverviewSelection {
  const [subjectId, setSubjectId] = useState<string>();
  const closePanel = useLatestCallback(onCloseFlight);
  const openSubject = useLatestCallback((id: string) => {
    setSubjectId(id);
    closePanel();
  });
  const openGroup = useLatestCallback((groupId: string) => {
    if (live.inferredGroups.some(({ id }) => id === groupId)) return openSubject(groupId);
    setSubjectId(undefined);
    onOpenFlight(groupId);
  });

  return {
    // A flight can also be opened from outside, as by an alert.
    subjectId: flightId === undefined ? subjectId : undefined,
    openSubject,
    openGroup,
    closeSubject: () => setSubjectId(undefined),
    closePanel,
  };
}
