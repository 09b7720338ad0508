import { MS_PER_HOUR, MS_PER_MINUTE, type Timestamp } from '@fairpace/domain';
import { intersection, minBy } from 'es-toolkit';

/** Beyond this, a started group's names in a file are the same players' next round. */
const MAX_STARTED_GROUP_OFFSET_MS = 2 * MS_PER_HOUR;

export interface ListedGroup {
  teeTime: Timestamp;
  /** Equal for groups that start from the same tee. */
  teeKey: string;
  /** Identifies the named players. Guests have no key. */
  playerKeys: string[];
  reference: string | null;
}

export interface StoredGroup extends ListedGroup {
  id: string;
  /** The time in the last imported file. `teeTime` includes later delays and swaps. */
  listedTeeTime: Timestamp;
  delayMinutes: number;
  hasStarted: boolean;
  /** False keeps the group at its start, so that players who leave it get another flight. */
  canMove: boolean;
}

export interface GroupMatch<Stored> {
  /** Undefined for a new group. */
  stored: Stored | undefined;
  /** The stored time if the file has not changed it, and otherwise the file's, with the delay. */
  teeTime: Timestamp;
  /** The stored group whose delays a new group shares. */
  neighbourId: string | undefined;
}

type MatchRule = (listed: ListedGroup, stored: StoredGroup) => boolean;

function countSharedPlayers(listed: ListedGroup, stored: StoredGroup): number {
  return intersection(listed.playerKeys, stored.playerKeys).length;
}

function hasSameTime(listed: ListedGroup, stored: StoredGroup): boolean {
  return listed.teeTime === stored.listedTeeTime || listed.teeTime === stored.teeTime;
}

function canBeSameBooking(listed: ListedGroup, stored: StoredGroup): boolean {
  const hasOtherReference =
    listed.reference && stored.reference && listed.reference !== stored.reference;
  return listed.teeKey === stored.teeKey && !hasOtherReference;
}

/** Best evidence first. */
const MATCH_RULES: MatchRule[] = [
  (listed, stored) =>
    listed.teeKey === stored.teeKey &&
    hasSameTime(listed, stored) &&
    countSharedPlayers(listed, stored) > stored.playerKeys.length / 2,
  (listed, stored) => listed.reference !== null && listed.reference === stored.reference,
  (listed, stored) =>
    stored.canMove &&
    countSharedPlayers(listed, stored) > stored.playerKeys.length / 2 &&
    (!stored.hasStarted || Math.abs(listed.teeTime - stored.teeTime) < MAX_STARTED_GROUP_OFFSET_MS),
  (listed, stored) => canBeSameBooking(listed, stored) && listed.teeTime === stored.listedTeeTime,
  (listed, stored) => canBeSameBooking(listed, stored) && listed.teeTime === stored.teeTime,
];

function pairGroups<Stored extends StoredGroup>(
  listedGroups: ListedGroup[],
  storedGroups: Stored[],
): Map<ListedGroup, Stored> {
  const pairs = new Map<ListedGroup, Stored>();
  let candidates = storedGroups;
  for (const isMatch of MATCH_RULES) {
    for (const listed of listedGroups.filter((group) => !pairs.has(group))) {
      const stored = candidates.find((candidate) => isMatch(listed, candidate));
      if (!stored) continue;
      pairs.set(listed, stored);
      candidates = candidates.filter((candidate) => candidate !== stored);
    }
  }
  return pairs;
}

/** True if the file's source was delayed too, so that its times include the delay. */
function includesDelay(pairs: Map<ListedGroup, StoredGroup>): boolean {
  const delayedPairs = [...pairs].filter(([, stored]) => stored.delayMinutes > 0);
  const currentPairs = delayedPairs.filter(([listed, stored]) => listed.teeTime === stored.teeTime);
  return currentPairs.length > delayedPairs.length / 2;
}

/** Finds the stored flight of each group of a file, so that it keeps its code and its delays. */
export function matchGroups<Listed extends ListedGroup, Stored extends StoredGroup>(
  listedGroups: Listed[],
  storedGroups: Stored[],
): (GroupMatch<Stored> & { listed: Listed })[] {
  const pairs = pairGroups(listedGroups, storedGroups);
  const isFileDelayed = includesDelay(pairs);
  return listedGroups.map((listed) => {
    const stored = pairs.get(listed);
    const neighbour =
      stored ??
      minBy(storedGroups, (group) =>
        Math.abs((isFileDelayed ? group.teeTime : group.listedTeeTime) - listed.teeTime),
      );
    const delayMs = isFileDelayed ? 0 : (neighbour?.delayMinutes ?? 0) * MS_PER_MINUTE;
    const isUnchanged =
      stored &&
      (listed.teeTime === stored.listedTeeTime ||
        (listed.teeTime === stored.teeTime && delayMs === 0));
    const teeTime = isUnchanged ? stored.teeTime : listed.teeTime + delayMs;
    return { listed, stored, teeTime, neighbourId: neighbour?.id };
  });
}
