import { randomUUID } from 'node:crypto';

import {
  calculateCourseHandicap,
  calculateTeamHandicap,
  FORMAT_RULES,
  getCard,
  groupCompetitors,
  isActiveParticipant,
  type Members,
  type PlayingOrder,
} from '@fairpace/domain';

import { buildRoundValues } from '../../flights/cards/roundValues.ts';
import type { EventContext } from '../eventEditor.ts';
import type { StoredParticipant } from '../state/participants.repository.ts';
import type { NewRound } from '../../flights/cards/roundWrites.repository.ts';
import type { EventFlight } from './eventFlights.repository.ts';

export type AssignedParticipant = StoredParticipant & { flight: EventFlight };

function toPlayingOrder({
  startHole,
  holeCount,
  closedHoleNumbers,
  shotgunLabel,
}: EventFlight): PlayingOrder {
  return { startHole, holeCount, closedHoleNumbers, isShotgunStart: shotgunLabel !== null };
}

function buildPlayerRound(
  { event, cards }: EventContext,
  participant: AssignedParticipant,
): NewRound & { id: string } {
  const flight = toPlayingOrder(participant.flight);
  const settings = { ...participant, teeSetId: participant.teeSetId ?? event.teeSetId };
  return {
    ...buildRoundValues(cards, flight, {
      ...settings,
      allowancePercent: event.handicapAllowancePercent,
    }),
    id: participant.roundId ?? randomUUID(),
    flightId: participant.flight.id,
    participantId: participant.id,
    guestName: participant.name,
    courseHandicap: buildRoundValues(cards, flight, settings).playingHandicap,
    cardRoundId: null,
  };
}

function getCourseHandicap(
  { event, cards }: EventContext,
  { handicap, courseHandicap, teeSetId, gender, flight }: AssignedParticipant,
): number | null {
  if (handicap === null) return courseHandicap;
  return calculateCourseHandicap(
    handicap,
    getCard(cards, teeSetId ?? event.teeSetId, gender),
    toPlayingOrder(flight),
  );
}

/** The team's scores are on one member's round: the one that already has scores, or the first. */
function buildSharedBallRounds(
  context: EventContext,
  members: Members<AssignedParticipant>,
): NewRound[] {
  const { format, handicapAllowancePercent } = context.event;
  const rounds = members.map((member) => buildPlayerRound(context, member));
  const cardRoundId = members.find(({ hasScores }) => hasScores)?.roundId ?? rounds[0]?.id;
  const playingMembers = members.some(isActiveParticipant)
    ? members.filter(isActiveParticipant)
    : members;
  const playingHandicap = calculateTeamHandicap(
    playingMembers.map((member) => getCourseHandicap(context, member)),
    format,
    handicapAllowancePercent,
  );
  return rounds.map((round) => ({ ...round, cardRoundId, playingHandicap, courseHandicap: null }));
}

/** In a format with a shared ball, `participants` must hold whole teams. */
export function buildEventRounds(
  context: EventContext,
  participants: AssignedParticipant[],
): NewRound[] {
  const { format } = context.event;
  return FORMAT_RULES[format].hasSharedBall
    ? groupCompetitors(participants, format).flatMap((members) =>
        buildSharedBallRounds(context, members),
      )
    : participants.map((participant) => buildPlayerRound(context, participant));
}
