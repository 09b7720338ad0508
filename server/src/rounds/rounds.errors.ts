export const ROUNDS_ERROR_STATUSES = {};
