export const FLIGHTS_ERROR_STATUSES = {};
