import type { ReactElement } from 'react';

import { useActiveRound } from '@/hooks/useActiveRound';

import PromptCard from './PromptCard';
import { useFlightCommands } from './useFlightCommands';

interface BrowsingPromptProps {
  viewedHoleNumber: number;
  onViewHole: (holeNumber: number) => void;
}

/** Returns to the flight's hole, or moves the flight to the hole on the screen. */
export default function BrowsingPrompt({
  viewedHoleNumber,
  onViewHole,
}: BrowsingPromptProps): ReactElement {
  const { currentHole, progress } = useActiveRound();
  const { moveFlight } = useFlightCommands();
  const moveAction = {
    label: `Play hole ${viewedHoleNumber}`,
    onPress: () => moveFlight(viewedHoleNumber),
  };

  return (
    <PromptCard
      primaryAction={{
        label: `Back to hole ${currentHole.number}`,
        onPress: () => onViewHole(currentHole.number),
      }}
      secondaryAction={progress.status === 'finished' ? undefined : moveAction}
    />
  );
}
