const HOURS_WEST = new Date().getUTCHours() - 12;

/** A zone in which it is now about noon, so that no test's round or event crosses midnight. */
export const MIDDAY_TIME_ZONE = `Etc/GMT${HOURS_WEST < 0 ? '' : '+'}${HOURS_WEST}`;
