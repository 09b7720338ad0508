export const EVENT_FORMATS = [
  'stroke',
  'stableford',
  'four_ball',
  'foursomes',
  'scramble',
  'fairway',
] as const;
export type EventFormat = (typeof EVENT_FORMATS)[number];

export const FOUR_BALL_SCORING_METHODS = ['points', 'strokes'] as const;
export type FourBallScoringMethod = (typeof FOUR_BALL_SCORING_METHODS)[number];

/** Whether handicap strokes count in a ranking. A fairway challenge ignores it. */
export const RANKING_BASES = ['gross', 'net'] as const;
export type RankingBasis = (typeof RANKING_BASES)[number];

/** The part of the course that an event plays. */
export const HOLE_SELECTIONS = ['all', 'front_nine', 'back_nine'] as const;
export type HoleSelection = (typeof HOLE_SELECTIONS)[number];

/** `column` uses the division that each participant was given. */
export const DIVISION_RULES = ['none', 'handicap', 'gender', 'column'] as const;
export type DivisionRule = (typeof DIVISION_RULES)[number];

export const CONTEST_TYPES = ['nearest_pin', 'longest_drive'] as const;
export type ContestType = (typeof CONTEST_TYPES)[number];

export const EVENT_STATUSES = ['draft', 'live', 'closed'] as const;
export type EventStatus = (typeof EVENT_STATUSES)[number];

/** In leaderboard order. */
export const PARTICIPANT_STATUSES = ['active', 'withdrawn', 'disqualified', 'no_show'] as const;
export type ParticipantStatus = (typeof PARTICIPANT_STATUSES)[number];

export const START_TYPES = ['one_tee', 'two_tees', 'shotgun'] as const;
export type StartType = (typeof START_TYPES)[number];

export const DRAW_ORDERS = ['random', 'handicap', 'name'] as const;
export type DrawOrder = (typeof DRAW_ORDERS)[number];
