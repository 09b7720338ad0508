import { PLAYER, STAFF } from '../callerGroups.ts';

export default {
  suspendPlay: STAFF,
  resumePlay: STAFF,
  getSuspensionAcknowledgements: STAFF,
  acknowledgeSuspension: PLAYER,
};
