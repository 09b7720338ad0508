import { getHoleLabel, type ScoreChanges } from '@fairpace/domain';
import { compact, groupBy } from 'es-toolkit';

import { getResponseMessage } from '@/api/errors';
import type { IconName } from '@/components/common';
import { HELP_APPEARANCES } from '@/components/help/helpWording';
import { FAIRWAY_APPEARANCES } from '@/components/scorecard/scoreWording';
import type { ActiveFlight } from '@/hooks/activeFlight/useActiveFlight';
import type { DeadLetter, QueuedOperation } from '@/services/flight/outbox/operations';
import { formatCount, formatHoleName, formatHoleTitle, formatLocalDate } from '@/utils';

export interface SyncRow {
  key: number;
  icon: IconName;
  title: string;
  detail?: string;
}

type ScoreOperation = QueuedOperation & { type: 'score' };

function describeChanges({
  strokes,
  putts,
  fairway,
  penalties,
  contestMeters,
}: ScoreChanges): string {
  const parts = compact([
    strokes === 'picked_up' && 'picked up',
    typeof strokes === 'number' && formatCount(strokes, 'stroke'),
    typeof putts === 'number' && formatCount(putts, 'putt'),
    fairway && fairway !== 'na' && FAIRWAY_APPEARANCES[fairway].description,
    typeof penalties === 'number' && formatCount(penalties, 'penalty stroke'),
    typeof contestMeters === 'number' && 'contest entry',
  ]);
  return parts.length > 0 ? parts.join(', ') : 'cleared';
}

/** One line for each player, with the latest value of each field. */
function describeScores(scores: ScoreOperation[]): string {
  const mergedScores = new Map<string, ScoreOperation>();
  for (const score of scores) {
    const changes = { ...mergedScores.get(score.roundId)?.changes, ...score.changes };
    mergedScores.set(score.roundId, { ...score, changes });
  }
  return Array.from(
    mergedScores.values(),
    ({ playerName, changes }) => `${playerName}: ${describeChanges(changes)}`,
  ).join('\n');
}

function describeGroup(
  operation: QueuedOperation,
  group: QueuedOperation[],
  activeFlight: ActiveFlight | null,
): Omit<SyncRow, 'key'> {
  // The phone has only the open flight's course.
  const getLabel = (holeNumber: number): string =>
    getHoleLabel(
      activeFlight?.flight.id === operation.flightId ? activeFlight.course : {},
      holeNumber,
    );
  switch (operation.type) {
    case 'score': {
      const detail = describeScores(group.filter((member) => member.type === 'score'));
      return { icon: 'pencil', title: formatHoleTitle(getLabel(operation.holeNumber)), detail };
    }
    case 'fix':
      return { icon: 'map-marker-path', title: 'Your progress on the course' };
    case 'tee_off':
      return { icon: 'golf-tee', title: 'Teed off' };
    case 'set_hole':
      return { icon: 'golf', title: `Moved to ${formatHoleName(getLabel(operation.holeNumber))}` };
    case 'finish':
      return { icon: 'flag-checkered', title: 'Finished the round' };
    case 'resume':
      return { icon: 'play', title: 'Resumed the round' };
    case 'return_to_waiting':
      return { icon: 'timer-sand', title: 'Went back to waiting' };
    case 'undo_command':
      return { icon: 'undo', title: 'Undid a change' };
    case 'confirm_card':
      return { icon: 'check', title: 'Confirmed a card', detail: operation.playerName };
    case 'leave':
      return { icon: 'exit-run', title: 'Left the flight' };
    case 'call_for_help':
      return {
        icon: 'lifebuoy',
        title: 'Your call for help',
        detail: HELP_APPEARANCES[operation.reason].label,
      };
    case 'cancel_help_call':
      return { icon: 'undo', title: 'Cancelled a call for help' };
    case 'reply':
      return { icon: 'message-text', title: 'Your message', detail: operation.body };
    case 'acknowledge_message':
      return { icon: 'check', title: 'Acknowledged a message' };
    case 'acknowledge_suspension':
      return { icon: 'check', title: 'Acknowledged the suspension of play' };
    case 'set_flag':
      return {
        icon: 'flag',
        title: `The flag of ${formatHoleName(operation.holeLabel ?? String(operation.holeNumber))}`,
        detail: formatLocalDate(operation.date),
      };
    case 'mark_group':
      return { icon: 'golf-tee', title: `Your change to ${operation.groupName}` };
    case 'set_sighting': {
      const subject = operation.sighting ? 'Your sighting' : 'The removal of a sighting';
      return { icon: 'eye-outline', title: `${subject} of the ${operation.groupLabel}` };
    }
    case 'end_duty':
      return { icon: 'bell-off', title: 'The end of your duty' };
    case 'log_visit':
      return {
        icon: 'clipboard-check-outline',
        title: 'Your visit to a flight',
        detail: operation.visit.note || undefined,
      };
    case 'undo_visit':
      return { icon: 'undo', title: 'The removal of a visit' };
    case 'answer_skip': {
      const verb = operation.answer === 'accepted' ? 'Agreed' : 'Declined';
      return {
        icon: 'skip-next',
        title: `${verb} to skip ${formatHoleName(getLabel(operation.holeNumber))}`,
      };
    }
  }
}

function getGroupKey(operation: QueuedOperation): string {
  if (operation.type === 'score') return `score:${operation.flightId}:${operation.holeNumber}`;
  return operation.type === 'fix' ? 'fix' : `operation:${operation.sequence}`;
}

/** One row for all fixes, one for each hole's scores, and one for each other operation. */
export function listSyncRows(
  queuedOperations: QueuedOperation[],
  activeFlight: ActiveFlight | null = null,
): SyncRow[] {
  return Object.values(groupBy(queuedOperations, getGroupKey)).flatMap((group) =>
    group[0] ? [{ key: group[0].sequence, ...describeGroup(group[0], group, activeFlight) }] : [],
  );
}

export function describeRejection(deadLetter: DeadLetter): string {
  const { rejection } = deadLetter;
  if (rejection === 'late_score')
    return 'The event had already closed. The organiser has these scores and decides whether they count.';
  if (rejection.code === 'forbidden' && deadLetter.flightId !== null)
    return 'You are no longer in this flight.';
  return getResponseMessage(rejection);
}

export function groupDeadLetters(
  deadLetters: DeadLetter[],
  activeFlight: ActiveFlight | null,
): { reason: string; rows: SyncRow[] }[] {
  const groups = groupBy(deadLetters, describeRejection);
  return Object.entries(groups).map(([reason, group]) => ({
    reason,
    rows: listSyncRows(group, activeFlight),
  }));
}
