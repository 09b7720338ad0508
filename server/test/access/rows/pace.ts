import { ORGANISER, PLAYER, STAFF } from '../callerGroups.ts';

export default {
  getCourseLiveFlights: STAFF,
  getEventLiveFlights: ORGANISER,
  getFlightsAhead: PLAYER,
  saveSighting: STAFF,
  deleteSighting: STAFF,
};
