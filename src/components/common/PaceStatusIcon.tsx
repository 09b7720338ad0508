import type { ReactElement } from 'react';

import IconCircle from './IconCircle';
import { PACE_APPEARANCES, type PaceDisplayStatus } from './paceAppearances';

interface PaceStatusIconProps {
  status: PaceDisplayStatus;
  size?: number;
}

export default function PaceStatusIcon({ status, size }: PaceStatusIconProps): ReactElement {
  return <IconCircle {...PACE_APPEARANCES[status]} size={size} />;
}
