import { mean, uniq } from 'es-toolkit';
import type { Gender } from '../course/index.ts';
import type { Members } from './teams.ts';
import type { DivisionRule } from './types.ts';

export interface DivisionSettings {
  divisionRule: DivisionRule;
  /** The highest handicap index of each division but the last, in ascending order. */
  divisionHandicapLimits: number[];
}

export interface DivisionMember {
  handicap: number | null;
  /** Stands in for `handicap` when a start list gave no index. */
  courseHandicap: number | null;
  gender: Gender | null;
  division: string | null;
}

const DIVISION_LETTERS = 'ABCDEF';
export const MAX_DIVISION_LIMIT_COUNT = DIVISION_LETTERS.length - 1;
const MAX_DIVISION_CODE_LENGTH = 2;

/** "Division A" for `index` 0. */
export function formatHandicapDivision(index: number): string {
  return `Division ${DIVISION_LETTERS[index]}`;
}

/** A team uses the mean index. Without a handicap, a competitor gets no strokes, like scratch. */
function getHandicapDivision(members: DivisionMember[], limits: number[]): string {
  const handicap = mean(members.map((member) => member.handicap ?? member.courseHandicap ?? 0));
  return formatHandicapDivision(limits.filter((limit) => handicap > limit).length);
}

/** A player without a gender plays the men's card. */
function getGenderDivision(members: DivisionMember[]): string {
  const [gender, ...otherGenders] = uniq(members.map((member) => member.gender ?? 'men'));
  if (otherGenders.length > 0) return 'Mixed';
  return gender === 'women' ? 'Women' : 'Men';
}

function getColumnDivision(members: DivisionMember[]): string | null {
  const division = members.find((member) => member.division !== null)?.division;
  if (!division) return null;
  return division.length <= MAX_DIVISION_CODE_LENGTH
    ? `Division ${division.toUpperCase()}`
    : division;
}

const DIVISION_GETTERS: Record<
  DivisionRule,
  (members: DivisionMember[], limits: number[]) => string | null
> = {
  none: () => null,
  handicap: getHandicapDivision,
  gender: getGenderDivision,
  column: getColumnDivision,
};

/** The name of a competitor's division. Null for one who is only in the overall standings. */
export function getDivision(
  members: Members<DivisionMember>,
  settings: DivisionSettings,
): string | null {
  return DIVISION_GETTERS[settings.divisionRule](members, settings.divisionHandicapLimits);
}
