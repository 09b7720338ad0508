import { STAFF } from '../callerGroups.ts';

export default {
  getHoleStatistics: STAFF,
  getRoundStatistics: STAFF,
  getTeeIntervalPlans: STAFF,
  listPastFlights: STAFF,
  exportStatisticsTable: STAFF,
};
