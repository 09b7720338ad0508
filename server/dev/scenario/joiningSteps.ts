import { selectOpenFlight } from './playSteps.ts';
import { createStep } from './step.ts';

export const JOINING_STEPS = [
  createStep('lookUpCode', 'visitor', ({ values }) => ({
    body: { code: values.openFlightCode },
  })),
  createStep('joinFlight', 'visitor', ({ values }) => ({ body: { code: values.openFlightCode } })),
  createStep('leaveFlight', 'visitor', selectOpenFlight),
];
