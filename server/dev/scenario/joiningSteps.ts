import { selectOpenFlight } from './playSteps.ts';
import { createStep } from './step.ts';

export const JOINING_STEPS = [
  createStep('lookUpCode', 'visitor', ({ values }) => ({
    body: { code: values.openFlightCode },
  })),
  createStep('getStoreLinks', 'visitor'),
  createStep('getTeeTimeOffer', 'visitor', ({ values }) => ({
    body: { code: values.openFlightCode },
  })),
  createStep('listComingTeeTimes', 'visitor'),
  createStep('listOwnBookings', 'visitor'),
  createStep('startGuestSession', 'visitor', ({ values }) => ({
    body: { code: values.openFlightCode, requestKey: values.guestRequestKey },
  })),
  createStep('joinFlight', 'visitor', ({ values }) => ({ body: { code: values.openFlightCode } })),
  createStep('joinBooking', 'visitor', ({ values }) => ({ body: { code: values.openFlightCode } })),
  createStep('leaveFlight', 'visitor', selectOpenFlight),
];
