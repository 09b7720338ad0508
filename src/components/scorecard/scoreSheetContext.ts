import { createContext, use } from 'react';

interface ScoreSheetControls {
  isOpen: boolean;
  /** Without `holeNumber`, opens on the first hole that needs a score. */
  openScoreSheet: (holeNumber?: number) => void;
}

export const ScoreSheetContext = createContext<ScoreSheetControls | null>(null);

export function useScoreSheet(): ScoreSheetControls {
  const controls = use(ScoreSheetContext);
  if (!controls) throw new Error('useScoreSheet must be called inside ScoreSheetProvider');
  return controls;
}
