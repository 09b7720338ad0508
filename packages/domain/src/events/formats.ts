import type { EventFormat, FourBallScoringMethod } from './types.ts';

/** What a card counts: strokes to par, Stableford points, or fairways hit. */
export type ScoringMethod = FourBallScoringMethod | 'fairways';

interface FormatRules {
  /** 1 for an individual format. */
  maxTeamSize: number;
  /** True when a team plays one ball, and so has one card and one playing handicap. */
  hasSharedBall: boolean;
  /** Null when the event chooses it. */
  scoringMethod: ScoringMethod | null;
  defaultAllowancePercent: number;
  /**
   * By team size, the percentage of each course handicap that counts before the allowance, lowest
   * handicap first. Without an entry, each counts in full.
   */
  handicapPercentsByTeamSize?: Record<number, number[]>;
}

const INDIVIDUAL = { maxTeamSize: 1, hasSharedBall: false, defaultAllowancePercent: 95 };

/** The allowances are those of the Rules of Handicapping, appendix C. */
export const FORMAT_RULES: Record<EventFormat, FormatRules> = {
  stroke: { ...INDIVIDUAL, scoringMethod: 'strokes' },
  stableford: { ...INDIVIDUAL, scoringMethod: 'points' },
  fairway: { ...INDIVIDUAL, scoringMethod: 'fairways' },
  four_ball: {
    maxTeamSize: 2,
    hasSharedBall: false,
    scoringMethod: null,
    defaultAllowancePercent: 85,
  },
  foursomes: {
    maxTeamSize: 2,
    hasSharedBall: true,
    scoringMethod: 'strokes',
    defaultAllowancePercent: 50,
  },
  scramble: {
    maxTeamSize: 4,
    hasSharedBall: true,
    scoringMethod: 'strokes',
    defaultAllowancePercent: 100,
    handicapPercentsByTeamSize: { 1: [35], 2: [35, 15], 3: [30, 20, 10], 4: [25, 20, 15, 10] },
  },
};

/** The settings of an event that decide what a card scores. */
export interface ScoringSettings {
  format: EventFormat;
  fourBallScoringMethod: FourBallScoringMethod;
  /** Rule 21.2: in stroke play, a pick-up counts as net double bogey and the card stays ranked. */
  isMaximumScore: boolean;
}

export function isTeamFormat(format: EventFormat): boolean {
  return FORMAT_RULES[format].maxTeamSize > 1;
}

export function getScoringMethod(settings: Omit<ScoringSettings, 'isMaximumScore'>): ScoringMethod {
  return FORMAT_RULES[settings.format].scoringMethod ?? settings.fourBallScoringMethod;
}

/** Rule 3.3c: in stroke play, a hole that is not holed out has no score. */
export function isHolingOutRequired(settings: ScoringSettings): boolean {
  return getScoringMethod(settings) === 'strokes' && !settings.isMaximumScore;
}
