import { ADMIN, ANY_SESSION, EVENT_CREATORS, SIGNED_IN } from '../callerGroups.ts';

export default {
  searchCourses: SIGNED_IN,
  getCourse: ANY_SESSION,
  getFlags: ANY_SESSION,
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
