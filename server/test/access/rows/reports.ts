import { ADMIN, EVERYONE, STAFF } from '../callerGroups.ts';

export default {
  searchGolfers: STAFF,
  getGolferRounds: STAFF,
  comparePeriods: STAFF,
  getWeeklyReport: STAFF,
  getReportSubscription: ADMIN,
  setReportSubscription: ADMIN,
  cancelReportSubscription: EVERYONE,
};
