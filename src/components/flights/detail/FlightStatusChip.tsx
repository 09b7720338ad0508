import type { ReactElement } from 'react';

import { Chip, PaceStatusChip } from '@/components/common';

import type { FlightSummary } from '../flightSummaries';

interface FlightStatusChipProps {
  summary: FlightSummary;
}

export default function FlightStatusChip({ summary }: FlightStatusChipProps): ReactElement {
  const { isEnded, description, status, flight } = summary;
  if (flight.estimate && !isEnded) return <Chip label="Estimate" icon="help" />;
  return isEnded ? <Chip label={description} /> : <PaceStatusChip status={status} />;
}
