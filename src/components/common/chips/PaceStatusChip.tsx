import type { ReactElement } from 'react';

import Chip from './Chip';
import { PACE_APPEARANCES, type PaceDisplayStatus } from '../paceAppearances';

interface PaceStatusChipProps {
  status: PaceDisplayStatus;
  /** Replaces the status's name, for example with "+3 min". */
  label?: string;
}

export default function PaceStatusChip({ status, label }: PaceStatusChipProps): ReactElement {
  const appearance = PACE_APPEARANCES[status];
  return <Chip {...appearance} label={label ?? appearance.label} />;
}
