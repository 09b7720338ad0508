import { clamp } from 'es-toolkit';

import { MIN_PLAYED_PAR_TIME_RATIO } from '../delta.ts';
import type { Group, RouteStep } from './groups.ts';
import { fromPlayMinute, type PlayClock, toPlayMinute } from '../playClock.ts';
import { getPlayingMinutes, type PlayingNorms } from './playingNorms.ts';
import { getHeadwayMinutes } from './queueModel.ts';
import type { GroupEstimate, Sighting } from '../types.ts';

/** A tracked flight that started further away says little about a group's position. */
const MAX_NEIGHBOUR_DISTANCE_MINUTES = 60;

export interface EstimateContext {
  schedulesByHole: ReadonlyMap<string, readonly RouteStep[]>;
  norms: PlayingNorms;
  clock: PlayClock;
}

interface Neighbour {
  /** Infinite while the neighbour is on the hole. */
  exitMinute: number;
  /** The distance on the schedule. */
  distanceMinutes: number;
  /** The least time between its exit and the group's, with the groups in between. */
  spacingMinutes: number;
}

/** The nearest flight that a phone showed on the hole, ahead (-1) or behind (1) on the schedule. */
function findNeighbour(
  step: RouteStep,
  direction: -1 | 1,
  { schedulesByHole }: EstimateContext,
): Neighbour | null {
  const schedule = schedulesByHole.get(step.hole.id) ?? [];
  let spacingMinutes = 0;
  for (let index = step.scheduleIndex + direction; ; index += direction) {
    const other = schedule[index];
    const distanceMinutes = Math.abs((other?.scheduledMinute ?? Infinity) - step.scheduledMinute);
    if (!other || distanceMinutes > MAX_NEIGHBOUR_DISTANCE_MINUTES) return null;
    if (other.group.isPlaced) spacingMinutes += getHeadwayMinutes(step.hole.par);
    if (other.visit?.isObserved)
      return { exitMinute: other.visit.exitMinute ?? Infinity, distanceMinutes, spacingMinutes };
  }
}

/** The exit of a group that plays normally and waits only for the groups ahead. */
export function calculateNormalExitMinute(
  step: RouteStep,
  entryMinute: number,
  context: EstimateContext,
): number {
  const ahead = findNeighbour(step, -1, context);
  return Math.max(
    entryMinute + getPlayingMinutes(step.hole, context.norms),
    ahead ? ahead.exitMinute + ahead.spacingMinutes : -Infinity,
  );
}

/** Between two tracked flights, a group keeps its share of the time between them. */
function estimateExitMinute(
  step: RouteStep,
  entryMinute: number,
  hasBeenSeen: boolean,
  context: EstimateContext,
): number {
  const behind = findNeighbour(step, 1, context);
  if (!behind || behind.exitMinute === Infinity)
    return calculateNormalExitMinute(step, entryMinute, context);

  const ahead = findNeighbour(step, -1, context);
  const earliestMinute = entryMinute + step.hole.parTimeMin * MIN_PLAYED_PAR_TIME_RATIO;
  let exitMinute = behind.exitMinute - behind.distanceMinutes;
  if (hasBeenSeen) {
    const normalExitMinute = calculateNormalExitMinute(step, entryMinute, context);
    exitMinute = Math.min(normalExitMinute, behind.exitMinute - behind.spacingMinutes);
  } else if (ahead && ahead.exitMinute < behind.exitMinute) {
    const share = ahead.distanceMinutes / (ahead.distanceMinutes + behind.distanceMinutes || 1);
    exitMinute = ahead.exitMinute + (behind.exitMinute - ahead.exitMinute) * share;
  }
  return Math.max(earliestMinute, exitMinute);
}

/** A later sighting on an earlier hole shows that one further on was a mistake. */
function findSighting({ group, hole }: RouteStep): Sighting | undefined {
  const holeNumbers = group.route.map((step) => step.hole.number);
  const sighting = group.sightings.filter(({ holeNumber }) => holeNumber === hole.number).at(-1);
  const lastHoleIndex = holeNumbers.indexOf(group.sightings.at(-1)?.holeNumber ?? 0);
  return holeNumbers.indexOf(hole.number) <= lastHoleIndex ? sighting : undefined;
}

/** A hole change gives the entry itself. A sighting is taken to be in the middle of the hole. */
function findKnownEntryMinute(step: RouteStep, { clock, norms }: EstimateContext): number | null {
  const { group, hole, visit } = step;
  const sighting = group.sightings.length > 0 ? findSighting(step) : undefined;
  if (sighting) return toPlayMinute(sighting.at, clock) - getPlayingMinutes(hole, norms) / 2;
  return visit && (!visit.holeLog.isEstimated || visit.exitMinute === null)
    ? visit.entryMinute
    : null;
}

/** The entry to each hole of the route, followed by the finish. */
function estimateEntryMinutes({ route, flight }: Group, context: EstimateContext): number[] {
  const entryMinutes: number[] = [];
  let minute = route[0]?.scheduledMinute ?? 0;
  let lastKnownIndex = 0;
  for (const [index, step] of route.entries()) {
    const knownMinute = findKnownEntryMinute(step, context);
    if (knownMinute !== null) {
      // The holes since the last known entry share the time up to this one.
      const fromMinute = Math.min(entryMinutes[lastKnownIndex] ?? knownMinute, knownMinute);
      for (let between = lastKnownIndex; between < index; between += 1) {
        const share = (between - lastKnownIndex) / (index - lastKnownIndex);
        entryMinutes[between] = fromMinute + (knownMinute - fromMinute) * share;
      }
      minute = knownMinute;
      lastKnownIndex = index;
    }
    entryMinutes.push(minute);
    const { halfwayBreak } = flight.course;
    if (halfwayBreak && route[index - 1]?.hole.number === halfwayBreak.afterHole)
      minute += halfwayBreak.maxMinutes / 2;
    minute = estimateExitMinute(step, minute, lastKnownIndex > 0, context);
  }
  return [...entryMinutes, minute];
}

/** The holes of a group without a phone up to now. Null before its start. */
export function estimateGroup(group: Group, context: EstimateContext): GroupEstimate | null {
  const entryMinutes = estimateEntryMinutes(group, context);
  // During a suspension, every later tee time is minute 0 of the play clock.
  const isSuspended = context.clock.suspensions.some(({ endedAt }) => endedAt === null);
  if (isSuspended && entryMinutes[0] === 0) return null;

  const holes: GroupEstimate['holes'] = [];
  let holeProgress = 1;
  for (const [index, { hole }] of group.route.entries()) {
    const entryMinute = entryMinutes[index] ?? Infinity;
    const exitMinute = entryMinutes[index + 1] ?? Infinity;
    if (entryMinute > 0) break;
    holes.push({
      holeNumber: hole.number,
      enteredAt: fromPlayMinute(entryMinute, context.clock),
      leftAt: exitMinute > 0 ? null : fromPlayMinute(exitMinute, context.clock),
    });
    holeProgress = clamp(-entryMinute / (exitMinute - entryMinute || 1), 0, 1);
  }
  if (holes.length === 0) return null;
  return { holes, holeProgress, lastSighting: group.sightings.at(-1) ?? null };
}
