import { ANY_SESSION, PLAYER } from '../callerGroups.ts';

export default {
  listPastRounds: ANY_SESSION,
  getGolferStatistics: ANY_SESSION,
  getGame: ANY_SESSION,
  listHoleAverages: ANY_SESSION,
  getRoundSummary: PLAYER,
};
