import { formatHoleName } from '@/utils/holeName';
import type { ReactElement } from 'react';

import { Column, Row, Text } from '@/components/common';
import { joinDetails } from '@/utils';

import { describeSighting } from '../flightWording';
import SeenControls from './SeenControls';
import type { UntrackedGroup } from './untrackedGroups';

interface SightingRowProps {
  group: UntrackedGroup;
  utcOffsetMinutes: number;
}

export default function SightingRow({ group, utcOffsetMinutes }: SightingRowProps): ReactElement {
  const { label, playersText, estimate } = group;

  return (
    <Row>
      <Column flex={1}>
        <Text variant="headlineSmall">{label}</Text>
        <Text variant="bodySmall" numberOfLines={1}>
          {playersText}
        </Text>
        <Text variant="bodySmall" color="onSurfaceVariant">
          {joinDetails(
            `about ${formatHoleName(estimate.holeLabel)}`,
            describeSighting(estimate, utcOffsetMinutes),
          )}
        </Text>
      </Column>
      <SeenControls group={group} />
    </Row>
  );
}
