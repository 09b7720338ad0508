export const EVENT_FORMATS = ['stroke', 'fairway'] as const;
export type EventFormat = (typeof EVENT_FORMATS)[number];

/** The score that ranks a stroke event. A fairway challenge ignores it. */
export const RANKING_BASES = ['gross', 'net'] as const;
export type RankingBasis = (typeof RANKING_BASES)[number];

export const EVENT_STATUSES = ['draft', 'live', 'closed'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** In leaderboard order. */
export const PARTICIPANT_STATUSES = ['active', 'withdrawn', 'disqualified', 'no_show'] as const;
export type ParticipantStatus = (typeof PARTICIPANT_STATUSES)[number];

export const START_TYPES = ['one_tee', 'two_tees', 'shotgun'] as const;
export type StartType = (typeof START_TYPES)[number];

export const DRAW_ORDERS = ['random', 'handicap', 'name'] as const;
export type DrawOrder = (typeof DRAW_ORDERS)[number];
