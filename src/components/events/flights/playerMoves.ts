import type { Participant } from '@/api/generated';
import type { ConfirmOptions } from '@/components/common';
import type { AssignmentPlan } from '@/hooks/events/useStartSheet';

export interface PlayerMove extends AssignmentPlan {
  successMessage: string;
  /** Set when the move does more than moving back would undo. */
  confirmation?: ConfirmOptions;
}

function createLeaveConfirmation({ name, accountName }: Participant): ConfirmOptions | undefined {
  if (accountName === null) return undefined;
  return {
    title: `Take ${name} out of the flight?`,
    message: 'They have joined in the app, and will have to join again if they get another flight.',
    confirmLabel: 'Take out',
    isDestructive: true,
  };
}

/** A null `flightId` takes the player out of their flight. */
export function planMove(player: Participant, flightId: string | null): PlayerMove {
  const assignments = [{ participantId: player.id, flightId }];
  if (flightId !== null) return { assignments, successMessage: `${player.name} moved` };
  return {
    assignments,
    successMessage: `${player.name} taken out of the flight`,
    confirmation: createLeaveConfirmation(player),
  };
}

/** A card with scores must stay in a flight, so its player is marked as withdrawn instead. */
function planReplacement(player: Participant, substitute: Participant): PlayerMove {
  const substituteAssignment = { participantId: substitute.id, flightId: player.flightId };
  const successMessage = `${substitute.name} replaces ${player.name}`;
  if (!player.hasScores) {
    return {
      assignments: [substituteAssignment, { participantId: player.id, flightId: null }],
      successMessage,
      confirmation: createLeaveConfirmation(player),
    };
  }
  if (player.status !== 'active') return { assignments: [substituteAssignment], successMessage };
  return {
    assignments: [substituteAssignment],
    withdrawnParticipantId: player.id,
    successMessage,
    confirmation: {
      title: `Replace ${player.name}?`,
      message: `Their scores stay on record, marked as withdrawn. ${substitute.name} joins the flight with a new card.`,
      confirmLabel: 'Withdraw and replace',
    },
  };
}

/** Swaps two players' flights. A player without a flight replaces the other one. */
export function planSwap(first: Participant, second: Participant): PlayerMove {
  if (second.flightId === null) return planReplacement(first, second);
  if (first.flightId === null) return planReplacement(second, first);
  return {
    assignments: [
      { participantId: first.id, flightId: second.flightId },
      { participantId: second.id, flightId: first.flightId },
    ],
    successMessage: `${first.name} and ${second.name} swapped`,
  };
}

/** Returns the players of `move` to the flights that they have in `previousParticipants`. */
export function planUndo(move: PlayerMove, previousParticipants: Participant[]): AssignmentPlan {
  return {
    assignments: previousParticipants
      .filter(({ id }) => move.assignments.some(({ participantId }) => participantId === id))
      .map(({ id, flightId }) => ({ participantId: id, flightId })),
  };
}
