import { clamp, sumBy } from 'es-toolkit';

import { calculateOverParMinutes, type HoleVisit } from '../traffic/groups.ts';

/** A loss at this rate is a section however few groups can be in it. */
const RAPID_LOSS = { holeCount: 4, minOverParMinutes: 9, minExcessMinutes: 7.5 };

/** For a slower loss. Fitted to the days of three simulators. docs/pace.md has the results. */
const LOG_ODDS = {
  prior: -9.6,
  perExcessMinute: 0.46,
  perOverParMinute: 0.19,
  perSlackMinute: 0.08,
  /** A slow group ahead takes several holes to use up the spacing of the groups behind it. */
  perHole: 0.12,
  /** Each possible group in front makes a slow one more likely, and absorbs part of its delay. */
  perLogGroupCount: 0.9,
};
/** The limits apply to each hole, so that one ball search does not decide. */
const OVER_PAR = { holeCount: 6, minMinutes: -3, maxMinutes: 5 };
const MAX_SLACK_MINUTES = 25;
const MAX_GROUP_COUNT = 8;

/** The state of a flight behind possible untracked groups, on the last of `visits`. */
interface SectionInput {
  visits: readonly HoleVisit[];
  excessMinutes: number;
  slackMinutes: number;
  possibleGroupCount: number;
}

function hasRapidLoss({ visits, excessMinutes }: SectionInput): boolean {
  const { holeCount, minOverParMinutes, minExcessMinutes } = RAPID_LOSS;
  return (
    excessMinutes >= minExcessMinutes &&
    sumBy(visits.slice(-holeCount), calculateOverParMinutes) >= minOverParMinutes
  );
}

function calculateSectionLogOdds(input: SectionInput): number {
  const { visits, excessMinutes, slackMinutes, possibleGroupCount } = input;
  const overParMinutes = sumBy(visits.slice(-OVER_PAR.holeCount), (visit) =>
    clamp(calculateOverParMinutes(visit), OVER_PAR.minMinutes, OVER_PAR.maxMinutes),
  );
  return (
    LOG_ODDS.prior +
    LOG_ODDS.perExcessMinute * excessMinutes +
    LOG_ODDS.perOverParMinute * overParMinutes +
    LOG_ODDS.perSlackMinute * clamp(slackMinutes, 0, MAX_SLACK_MINUTES) +
    LOG_ODDS.perHole * visits.length +
    LOG_ODDS.perLogGroupCount * Math.log(clamp(possibleGroupCount, 1, MAX_GROUP_COUNT))
  );
}

/** True when the flight's lost time speaks for a slow group between it and the tracked flight ahead. */
export function hasSectionEvidence(input: SectionInput): boolean {
  return hasRapidLoss(input) || calculateSectionLogOdds(input) >= 0;
}
