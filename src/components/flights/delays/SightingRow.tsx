import type { ReactElement } from 'react';

import { Column, Row, Text } from '@/components/common';
import { useLastSighting } from '@/hooks/pace/useSightings';
import { formatClockTime, formatHoleName, joinDetails } from '@/utils';

import SeenControls from './SeenControls';
import type { UntrackedGroup } from './untrackedGroups';

interface SightingRowProps {
  group: UntrackedGroup;
  utcOffsetMinutes: number;
}

export default function SightingRow({ group, utcOffsetMinutes }: SightingRowProps): ReactElement {
  const { label, playersText, estimate } = group;
  const sighting = useLastSighting(group.id, estimate);

  return (
    <Row>
      <Column flex={1}>
        <Text variant="headlineSmall">{label}</Text>
        <Text variant="bodySmall" numberOfLines={1}>
          {playersText}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          About {formatHoleName(estimate.holeLabel)}
        </Text>
        {sighting && (
          <Text variant="bodySmall" color="onSurfaceVariant">
            {joinDetails(
              `Seen ${formatClockTime(sighting.at, utcOffsetMinutes)}`,
              sighting.isUnsent && 'unsent',
            )}
          </Text>
        )}
      </Column>
      <SeenControls group={group} />
    </Row>
  );
}
