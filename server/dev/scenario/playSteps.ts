import { type LatLng, movePoint } from '@fairpace/domain';

import type { OperationInput } from './operations.ts';
import type { Scenario } from './scenario.ts';
import { createStep } from './step.ts';

/** On the first tee, but at no point of the course's own geometry. */
export function getPlayerPosition({ course }: Scenario): LatLng {
  return movePoint(course.holes[0]?.tee ?? course.centre, 7, 41);
}

export function selectOpenFlight({ values }: Scenario): OperationInput {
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
  createStep('updateGuest', 'openPlayer', (scenario) => ({
    ...selectOpenFlight(scenario),
    body: { name: 'Joe Guest', handicap: 21 },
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
  createStep('sendFlightCommand', 'player', () => ({ body: { type: 'set_hole', holeNumber: 3 } }), {
    commandId: 'lastCommand.id',
  }),
  createStep('undoFlightCommand', 'player'),
  createStep('changeFlightPlan', 'marshal', () => ({ body: { startHole: 1 } })),
  createStep('removeFlight', 'marshal'),
  createStep('restoreFlight', 'marshal'),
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
  createStep('getLiveFlight', 'marshal'),
];
