import type { Hole } from '@fairpace/domain';
import type { ReactElement } from 'react';

import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { formatHoleName } from '@/utils';

import PromptCard from './PromptCard';
import { useFlightCommands } from '../useFlightCommands';

interface BrowsingPromptProps {
  viewedHole: Hole;
  onViewHole: (holeNumber: number) => void;
}

/** Returns to the flight's hole, or moves the flight to the hole on the screen. */
export default function BrowsingPrompt({
  viewedHole,
  onViewHole,
}: BrowsingPromptProps): ReactElement {
  const { currentHole, progress } = useActiveFlight();
  const { moveFlight } = useFlightCommands();
  const moveAction = {
    label: `Play ${formatHoleName(viewedHole.label)}`,
    onPress: () => moveFlight(viewedHole),
  };

  return (
    <PromptCard
      primaryAction={{
        label: `Back to ${formatHoleName(currentHole.label)}`,
        onPress: () => onViewHole(currentHole.number),
      }}
      secondaryAction={progress.status === 'finished' ? undefined : moveAction}
    />
  );
}
