import type { ReactElement } from 'react';

import { Card, IconCircle, ListRow } from '@/components/common';
import type { Tone } from '@/theme';

import type { SyncRow } from './syncRows';

interface SyncRowListProps {
  rows: SyncRow[];
  tone: Tone;
}

export default function SyncRowList({ rows, tone }: SyncRowListProps): ReactElement {
  return (
    <Card isFlush>
      {rows.map(({ key, icon, title, detail }, index) => (
        <ListRow
          key={key}
          title={title}
          subtitle={detail}
          leading={<IconCircle icon={icon} tone={tone} />}
          hasDivider={index > 0}
        />
      ))}
    </Card>
  );
}
