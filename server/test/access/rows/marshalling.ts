import { PLAYER, STAFF } from '../callerGroups.ts';

export default {
  startDuty: STAFF,
  reportDuty: STAFF,
  endDuty: STAFF,
  getMarshallingStatus: STAFF,
  claimHelpCall: STAFF,
  logVisit: STAFF,
  deleteVisit: STAFF,
  getHelpStatus: PLAYER,
  callForHelp: PLAYER,
  cancelHelpCall: PLAYER,
};
