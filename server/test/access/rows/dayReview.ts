import { PLAYER, STAFF } from '../callerGroups.ts';

export default {
  getDayReview: STAFF,
  listDayTracks: STAFF,
  getFlightDelay: PLAYER,
};
