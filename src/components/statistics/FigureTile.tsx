import type { ReactElement } from 'react';

import { StatTile } from '@/components/common';
import { formatNumber, joinDetails, MISSING_VALUE } from '@/utils';

import { formatFlightCount, INSUFFICIENT_DATA_MESSAGE } from './wording';

interface FigureTileProps {
  label: string;
  value: number | null;
  formatValue: (value: number) => string;
  detail: string | undefined;
  flightCount: number;
  /** The sample of the previous period, when `detail` compares with it. */
  previousFlightCount?: number;
}

export default function FigureTile({
  label,
  value,
  formatValue,
  detail,
  flightCount,
  previousFlightCount,
}: FigureTileProps): ReactElement {
  return (
    <StatTile
      label={label}
      value={value === null ? MISSING_VALUE : formatValue(value)}
      detail={value === null ? INSUFFICIENT_DATA_MESSAGE : detail}
      footnote={joinDetails(
        formatFlightCount(flightCount),
        previousFlightCount !== undefined && `${formatNumber(previousFlightCount)} before`,
      )}
    />
  );
}
