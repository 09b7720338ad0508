import { ANY_SESSION, PLAYER } from '../callerGroups.ts';

export default {
  listPastRounds: ANY_SESSION,
  getGolferStatistics: ANY_SESSION,
  getRoundSummary: PLAYER,
};
