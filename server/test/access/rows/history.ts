import { PLAYER, SIGNED_IN } from '../callerGroups.ts';

export default {
  listPastRounds: SIGNED_IN,
  getGolferStatistics: SIGNED_IN,
  getRoundSummary: PLAYER,
};
