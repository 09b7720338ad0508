import { calculatePastDeltaMinutes, type Suspension } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { Notice, Strong } from '@/components/common';
import type { FlightSummary } from '@/components/flights/flightSummaries';
import { useInterventions } from '@/hooks/messages/useInterventions';
import { formatDelta, formatPaceDelta } from '@/utils';

import { VISIT_APPEARANCES } from './visitWording';

interface LastVisitNoticeProps {
  summary: FlightSummary;
  suspensions: readonly Suspension[];
}

export default function LastVisitNotice({
  summary,
  suspensions,
}: LastVisitNoticeProps): ReactElement | null {
  const { flight, deltaMin } = summary;
  const visit = useInterventions(flight.id).data?.findLast(({ outcome }) => outcome !== null);
  if (!visit?.outcome) return null;

  const { label, icon } = VISIT_APPEARANCES[visit.outcome];
  const pastDelta = calculatePastDeltaMinutes(flight.holeLogs, suspensions, visit.at);
  return (
    <Notice tone={visit.outcome === 'no_fault' ? 'neutral' : 'warning'} icon={icon}>
      <Strong>{label}</Strong> from {visit.staffName}
      {visit.note ? `: “${visit.note}”.` : '.'}
      {deltaMin !== null && (
        <>
          {' Since then '}
          <Strong>{`${formatPaceDelta(pastDelta)}\u00a0→\u00a0${formatDelta(deltaMin)}`}</Strong>.
        </>
      )}
    </Notice>
  );
}
