import { createStep } from './step.ts';

export const SCORE_STEPS = [
  createStep('saveScore', 'player', () => ({
    body: { strokes: 5, putts: 2, fairway: 'hit', penalties: 0, editedAt: Date.now() },
  })),
  createStep('correctScore', 'organiser', () => ({ body: { strokes: 6 } })),
  createStep('unlockScore', 'organiser'),
  createStep('savePaperCards', 'organiser', ({ values }) => ({
    body: {
      scores: [{ roundId: values.roundId, holeNumber: 2, strokes: 5 }],
      confirmedRoundIds: [],
    },
  })),
  createStep('confirmCard', 'player', () => ({ body: { confirmedAt: Date.now() } })),
  createStep('getScorecard', 'player'),
  createStep('getPlayerCard', 'player'),
  createStep('getRoundSummary', 'player'),
  createStep('listPastRounds', 'player', () => ({ query: { limit: 20 } })),
  createStep('getGolferStatistics', 'player'),
];
