import type { ReactElement } from 'react';

import Chip from './Chip';

interface LeaderChipProps {
  label: string;
}

export default function LeaderChip({ label }: LeaderChipProps): ReactElement {
  return <Chip label={label} tone="leader" icon="crown" isSolid />;
}
