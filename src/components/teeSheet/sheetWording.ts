import { GUEST_NAME } from '@fairpace/domain';

import type { TeeSheet, TeeSheetGroup } from '@/api/generated';
import {
  formatClockTime,
  formatCount,
  formatHoleTitle,
  formatOrdinal,
  formatShotgunHole,
  joinDetails,
} from '@/utils';

const MAX_UNBROKEN_NAME_LENGTH = 20;

type Route = Pick<TeeSheetGroup, 'courseId' | 'startHole'>;

function findStartHoleLabel(
  { courses }: Pick<TeeSheet, 'courses'>,
  { courseId, startHole }: Route,
): string {
  return (
    courses.find(({ id }) => id === courseId)?.holes[startHole - 1]?.label ?? String(startHole)
  );
}

/** "10th tee", or "Red 1" on a named nine. */
export function formatTeeName(sheet: Pick<TeeSheet, 'courses'>, route: Route): string {
  const label = findStartHoleLabel(sheet, route);
  return /^\d+$/.test(label) ? `${formatOrdinal(Number(label))} tee` : label;
}

/** "Hole 7A", or "Red 4 (13A)" on a named nine. Null outside a shotgun start. */
export function formatShotgunStart(
  sheet: Pick<TeeSheet, 'courses'>,
  group: Route & Pick<TeeSheetGroup, 'shotgunLabel'>,
): string | null {
  if (group.shotgunLabel === null) return null;
  return formatHoleTitle(formatShotgunHole(findStartHoleLabel(sheet, group), group.shotgunLabel));
}

/** Empty at a club whose sheet has one course. */
export function formatCourseName({ courses }: Pick<TeeSheet, 'courses'>, courseId: string): string {
  return (courses.length > 1 && courses.find(({ id }) => id === courseId)?.name) || '';
}

export function formatTeeTime({
  teeTime,
  utcOffsetMinutes,
}: Pick<TeeSheetGroup, 'teeTime' | 'utcOffsetMinutes'>): string {
  return formatClockTime(teeTime, utcOffsetMinutes);
}

/** "the 10:50", or "7A" in a shotgun start, whose flights share a time. */
export function formatGroupName(group: TeeSheetGroup): string {
  return group.shotgunLabel === null
    ? `the ${formatTeeTime(group)}`
    : `flight ${group.shotgunLabel}`;
}

/** "Kim Dahl, Guest", or "4 golfers" when nobody is named. */
export function formatNames(names: string[]): string {
  return names.every((name) => name === GUEST_NAME)
    ? formatCount(names.length, 'golfer')
    : names.join(', ');
}

/** A line breaks between names, and not within one. */
export function formatPlayers({ players }: TeeSheetGroup): string {
  return formatNames(
    players.map(({ name }) =>
      name.length > MAX_UNBROKEN_NAME_LENGTH ? name : name.replaceAll(' ', '\u00A0'),
    ),
  );
}

/** What sets a group apart from a full round of the sheet's one course. Usually empty. */
export function describeRound(sheet: TeeSheet, group: TeeSheetGroup): string {
  const course = sheet.courses.find(({ id }) => id === group.courseId);
  return joinDetails(
    group.eventName,
    formatShotgunStart(sheet, group),
    formatCourseName(sheet, group.courseId),
    group.holeCount !== course?.holes.length && `${group.holeCount} holes`,
  );
}
