import { ORGANISER, PLAYER, STAFF } from '../callerGroups.ts';

export default {
  getCourseLiveFlights: STAFF,
  getEventLiveFlights: ORGANISER,
  getLiveFlight: STAFF,
  getFlightsAhead: PLAYER,
  saveSighting: STAFF,
  deleteSighting: STAFF,
};
