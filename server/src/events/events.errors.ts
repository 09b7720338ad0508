export const EVENTS_ERROR_STATUSES = {};
