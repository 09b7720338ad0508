export const MESSAGES_ERROR_STATUSES = {};
