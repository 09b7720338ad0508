import { randomUUID } from 'node:crypto';

import { type LatLng, movePoint } from '@fairpace/domain';

import type { OperationInput } from './operations.ts';
import type { Scenario } from './scenario.ts';
import { createStep } from './step.ts';

/** On the first tee, but at no point of the course's own geometry. */
export function getPlayerPosition({ course }: Scenario): LatLng {
  return movePoint(course.holes[0]?.tee ?? course.centre, 7, 41);
}

function selectOpenFlight({ values }: Scenario): OperationInput {
  return { path: { flightId: values.openFlightId, roundId: values.guestRoundId } };
}

export const PLAY_STEPS = [
  createStep(
    'createFlight',
    'openPlayer',
    ({ values }) => ({
      body: {
        id: values.openFlightId,
        courseId: values.courseId,
        teeTime: Date.now(),
        startHole: 10,
        holeCount: 9,
      },
    }),
    { openFlightCode: 'code' },
  ),
  createStep('addGuest', 'openPlayer', (scenario) => ({
    ...selectOpenFlight(scenario),
    body: { roundId: scenario.values.guestRoundId, name: 'Jo Guest', handicap: 20 },
  })),
  createStep('removeGuest', 'openPlayer', selectOpenFlight),

  createStep('uploadFixes', 'player', (scenario) => ({
    body: {
      flightId: scenario.values.flightId,
      fixes: [{ ...getPlayerPosition(scenario), at: Date.now(), accuracyMeters: 5 }],
    },
  })),
  createStep('getFlight', 'player', undefined, {
    roundId: 'players.0.roundId',
    flightCode: 'code',
    startTime: 'progress.holeLogs.0.enteredAt',
  }),
  createStep('getActiveFlight', 'player'),
  createStep('claimPrimaryDevice', 'player'),
  createStep('correctStartTime', 'marshal', ({ values }) => ({
    body: { startedAt: Number(values.startTime) },
  })),
  createStep('sendFlightCommand', 'player', () => ({
    body: { type: 'set_hole', holeNumber: 2, at: Date.now() },
  })),
  createStep('getFlightsAhead', 'player', ({ values }) => ({
    query: { flightId: values.flightId },
  })),
  createStep('sendFlightCommand', 'otherPlayer', ({ values }) => ({
    path: { flightId: values.otherFlightId },
    body: { type: 'tee_off' },
  })),
  createStep('getFlightsAhead', 'otherPlayer', ({ values }) => ({
    query: { flightId: values.otherFlightId },
  })),
  createStep('getFlight', 'otherPlayer', ({ values }) => ({
    path: { flightId: values.otherFlightId },
  })),
  createStep('getCourseLiveFlights', 'marshal'),

  createStep('saveScore', 'player', () => ({
    body: { strokes: 5, putts: 2, fairway: 'hit', penalties: 0, editedAt: Date.now() },
  })),
  createStep('correctScore', 'organiser', () => ({ body: { strokes: 6 } })),
  createStep('getScorecard', 'player'),
  createStep('getPlayerCard', 'player'),
  createStep('getRoundSummary', 'player'),
  createStep('listPastRounds', 'player', () => ({ query: { limit: 20 } })),
  createStep('getGolferStatistics', 'player'),

  createStep('sendMessage', 'marshal', ({ values }) => ({
    body: { id: values.messageId, body: 'Please close the gap' },
  })),
  createStep('acknowledgeMessage', 'player', () => ({ body: { at: Date.now() } })),
  createStep('sendReply', 'player', () => ({
    body: { id: randomUUID(), body: 'Looking for a ball', sentAt: Date.now() },
  })),
  createStep('listMessages', 'player'),
  createStep('markRepliesRead', 'marshal'),
  createStep('dispatchMarshal', 'marshal', () => ({ body: { id: randomUUID() } })),
  createStep('sendSkipRequest', 'marshal', ({ values }) => ({
    body: { id: values.skipRequestId, holeNumber: 2 },
  })),
  createStep('answerSkipRequest', 'player', ({ values }) => ({
    path: { messageId: values.skipRequestId },
    body: { answer: 'accepted', at: Date.now() },
  })),
  createStep('listInterventions', 'marshal'),

  createStep('createUntrackedFlight', 'marshal', () => ({
    body: { id: randomUUID(), playerNames: ['Mika Laine'], currentHole: 4 },
  })),
  createStep('sendCourseBroadcast', 'marshal', () => ({
    body: { id: randomUUID(), body: 'Buggies on paths only' },
  })),
  createStep('delayCourseFlights', 'marshal', () => ({ body: { id: randomUUID(), minutes: 5 } })),
  createStep('suspendPlay', 'marshal', ({ values }) => ({
    body: { id: values.suspensionId, reason: 'Lightning' },
  })),
  createStep('getSuspensionAcknowledgements', 'marshal'),
  createStep('acknowledgeSuspension', 'player', () => ({ body: { at: Date.now() } })),
  createStep('resumePlay', 'marshal'),

  createStep('lookUpCode', 'visitor', ({ values }) => ({
    body: { code: values.openFlightCode },
  })),
  createStep('joinFlight', 'visitor', ({ values }) => ({ body: { code: values.openFlightCode } })),
  createStep('leaveFlight', 'visitor', selectOpenFlight),
];
