import { ORGANISER, PLAYER } from '../callerGroups.ts';

export default {
  listLateScores: ORGANISER,
  resolveLateScores: ORGANISER,
  confirmCard: PLAYER,
  unlockScore: ORGANISER,
  savePaperCards: ORGANISER,
  correctScore: ORGANISER,
  saveScore: PLAYER,
  getScorecard: [...PLAYER, ...ORGANISER],
  getPlayerCard: [...PLAYER, ...ORGANISER],
};
