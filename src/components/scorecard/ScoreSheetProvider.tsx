import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { useRouteRequestListener } from '@/hooks/navigation/useRouteRequestListener';
import { useActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import { useScorecard } from '@/hooks/activeFlight/useScorecard';

import { findHoleToScore } from './holeToScore';
import { listPlayerColumns } from './playerColumns';
import { ScoreSheetContext } from './scoreSheetContext';
import ScoreSheet from './sheet/ScoreSheet';

interface ScoreSheetProviderProps {
  children: ReactNode;
}

/** Gives the screens of the open flight one score sheet. */
export default function ScoreSheetProvider({ children }: ScoreSheetProviderProps): ReactElement {
  const { roundId, course, progress, currentHole } = useActiveFlight();
  const scorecard = useScorecard();
  const [holeNumber, setHoleNumber] = useState<number | null>(null);
  const openScoreSheet = useLatestCallback((requestedHoleNumber?: number) => {
    const columns = listPlayerColumns(scorecard, roundId);
    setHoleNumber(
      requestedHoleNumber ?? findHoleToScore(columns, progress.holeLogs, currentHole.number),
    );
  });
  const isOpen = holeNumber !== null;
  const controls = useMemo(() => ({ isOpen, openScoreSheet }), [isOpen, openScoreSheet]);

  // The sheet would cover the screen that an alert or a link opens. Its scores are already saved.
  useRouteRequestListener(() => setHoleNumber(null));

  return (
    <ScoreSheetContext value={controls}>
      {children}
      {holeNumber !== null && (
        <ScoreSheet
          scorecard={scorecard}
          ownRoundId={roundId}
          holeNumber={holeNumber}
          course={course}
          onHoleChange={setHoleNumber}
          onClose={() => setHoleNumber(null)}
        />
      )}
    </ScoreSheetContext>
  );
}
