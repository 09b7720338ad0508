import { ORGANISER, PLAYER } from '../callerGroups.ts';

export default {
  listLateScores: ORGANISER,
  resolveLateScores: ORGANISER,
  correctScore: ORGANISER,
  saveScore: PLAYER,
  getScorecard: [...PLAYER, ...ORGANISER],
  getPlayerCard: [...PLAYER, ...ORGANISER],
};
