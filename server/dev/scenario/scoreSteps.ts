import { createStep } from './step.ts';

export const SCORE_STEPS = [
  createStep('saveScore', 'player', () => ({
    body: { strokes: 5, putts: 2, fairway: 'hit', penalties: 0, editedAt: Date.now() },
  })),
  createStep('correctScore', 'organiser', () => ({ body: { strokes: 6 } })),
  createStep('getScorecard', 'player'),
  createStep('getPlayerCard', 'player'),
  createStep('getRoundSummary', 'player'),
  createStep('listPastRounds', 'player', () => ({ query: { limit: 20 } })),
  createStep('getGolferStatistics', 'player'),
];
