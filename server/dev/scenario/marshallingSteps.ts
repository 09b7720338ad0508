import { randomUUID } from 'node:crypto';

import type { OperationInput } from './operations.ts';
import { getPlayerPosition } from './playSteps.ts';
import type { Scenario } from './scenario.ts';
import { createStep } from './step.ts';

const VISIT_ID = randomUUID();

function selectCall({ values }: Scenario): OperationInput {
  return { path: { callId: values.flightId } };
}

export const MARSHALLING_STEPS = [
  createStep('startDuty', 'marshal'),
  createStep('callForHelp', 'player', (scenario) => ({
    ...selectCall(scenario),
    body: { reason: 'cart', position: getPlayerPosition(scenario) },
  })),
  createStep('reportDuty', 'marshal', ({ course }) => ({
    body: { position: course.centre, isOffCourse: false },
  })),
  createStep('getMarshallingStatus', 'marshal'),
  createStep('claimHelpCall', 'marshal', (scenario) => ({
    ...selectCall(scenario),
    body: { isTaken: true },
  })),
  createStep('getHelpStatus', 'player'),
  createStep('cancelHelpCall', 'player', selectCall),
  createStep('logVisit', 'marshal', () => ({
    body: { id: VISIT_ID, outcome: 'friendly_word', note: 'Two beginners' },
  })),
  createStep('deleteVisit', 'marshal', () => ({ path: { visitId: VISIT_ID } })),
  createStep('endDuty', 'marshal'),
];
