import { ORGANISER, PLAYER, STAFF } from '../callerGroups.ts';

export default {
  dispatchMarshal: STAFF,
  sendSkipRequest: STAFF,
  sendCourseBroadcast: STAFF,
  delayCourseFlights: STAFF,
  listCourseDelays: STAFF,
  shortenCourseDelay: STAFF,
  sendEventBroadcast: ORGANISER,
  delayEventFlights: ORGANISER,
  listEventDelays: ORGANISER,
  shortenEventDelay: ORGANISER,
  acknowledgeMessage: PLAYER,
  sendReply: PLAYER,
  answerSkipRequest: PLAYER,
  sendMessage: [...STAFF, ...ORGANISER],
  markRepliesRead: [...STAFF, ...ORGANISER],
  listInterventions: [...STAFF, ...ORGANISER],
  listMessages: [...PLAYER, ...STAFF, ...ORGANISER],
};
