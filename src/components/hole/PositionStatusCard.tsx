import type { ReactElement } from 'react';

import { Column, IconCircle, Text } from '@/components/common';

import SidePanel, { SIDE_PANEL_MAX_FONT_SCALE } from './SidePanel';

const POSITION_STATUSES = {
  unavailable: {
    icon: 'satellite-variant',
    title: 'Waiting for GPS',
    message: 'It works best under open sky.',
  },
  off_course: {
    icon: 'map-marker-distance',
    title: 'Far from the course',
    message: 'Distances start when you arrive.',
  },
} as const;

export type PositionStatus = keyof typeof POSITION_STATUSES;

interface PositionStatusCardProps {
  status: PositionStatus;
  isCompact: boolean;
}

/** Replaces the distances while there is no position to measure them from. */
export default function PositionStatusCard({
  status,
  isCompact,
}: PositionStatusCardProps): ReactElement {
  const { icon, title, message } = POSITION_STATUSES[status];
  return (
    <SidePanel>
      <Column accessible role="status" gap="xs">
        <IconCircle icon={icon} tone="info" />
        <Text variant="titleLarge" maxFontSizeMultiplier={SIDE_PANEL_MAX_FONT_SCALE}>
          {title}
        </Text>
        {!isCompact && (
          <Text
            variant="bodySmall"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={SIDE_PANEL_MAX_FONT_SCALE}
          >
            {message}
          </Text>
        )}
      </Column>
    </SidePanel>
  );
}
