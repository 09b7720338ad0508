export const SPONSORS_ERROR_STATUSES = {};
