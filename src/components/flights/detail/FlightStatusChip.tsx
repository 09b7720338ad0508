import type { ReactElement } from 'react';

import { Chip, PaceStatusChip } from '@/components/common';

import type { FlightSummary } from '../flightSummaries';

interface FlightStatusChipProps {
  summary: FlightSummary;
}

export default function FlightStatusChip({ summary }: FlightStatusChipProps): ReactElement {
  const { isEnded, description, status } = summary;
  return isEnded ? <Chip label={description} /> : <PaceStatusChip status={status} />;
}
