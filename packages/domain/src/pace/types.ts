export const PACE_STATUSES = ['ok', 'warning', 'behind'] as const;
export type PaceStatus = (typeof PACE_STATUSES)[number];

export const DELAY_CAUSES = ['none', 'unknown', 'flight_ahead', 'own_pace'] as const;
export type DelayCause = (typeof DELAY_CAUSES)[number];
