import { ADMIN, EVENT_CREATORS, SIGNED_IN } from '../callerGroups.ts';

export default {
  searchCourses: SIGNED_IN,
  getCourse: SIGNED_IN,
  getFlags: SIGNED_IN,
  previewCourseFile: ADMIN,
  exportCourseFile: ADMIN,
  createCourse: ADMIN,
  getCourseSetup: ADMIN,
  saveCourseSetup: ADMIN,
  publishCourse: ADMIN,
  unpublishCourse: ADMIN,
  updateParTimes: ADMIN,
  deleteCourse: ADMIN,
  saveHoleCondition: ADMIN,
  deleteHoleCondition: ADMIN,
  listUpcomingFlags: ADMIN,
  setFlags: ADMIN,
  listClubCourses: ['marshal', ...EVENT_CREATORS],
};
