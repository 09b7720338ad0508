export const COURSES_ERROR_STATUSES = {};
