import { remove } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler } from '../../createHandler';
import { defineRecords } from '../../records';
import { accountRecords } from '../account/accounts';
import { liveFlightRecords } from '../flights/liveFlights';
import { addMockMessage, messageRecords } from './messages';

export const interventionRecords = defineRecords<{ interventions: Api.Intervention[] }>(() => ({
  interventions: [],
}));

function updateLiveFlight(flightId: string, changes: Partial<Api.LiveFlight>): void {
  liveFlightRecords.flights = liveFlightRecords.flights.map((flight) =>
    flight.id === flightId ? { ...flight, ...changes } : flight,
  );
}

export const interventionHandlers = [
  createHandler<Api.ListInterventionsData, Api.ListInterventionsResponse>(
    'get',
    '/flights/{flightId}/interventions',
    () => interventionRecords.interventions,
  ),
  createHandler<Api.DispatchMarshalData, Api.DispatchMarshalResponse>(
    'post',
    '/flights/{flightId}/dispatches',
    ({ path, body }) => {
      const intervention: Api.Intervention = {
        id: body.id,
        type: 'dispatched',
        staffName: accountRecords.user.displayName,
        marshalName: null,
        outcome: null,
        note: null,
        holeNumber: null,
        at: Date.now(),
      };
      interventionRecords.interventions.push(intervention);
      updateLiveFlight(path.flightId, { dispatchedAt: intervention.at });
      return intervention;
    },
  ),
  createHandler<Api.LogVisitData, void>('post', '/flights/{flightId}/visits', ({ body }) => {
    interventionRecords.interventions.push({
      id: body.id,
      type: 'visit',
      staffName: accountRecords.user.displayName,
      marshalName: null,
      outcome: body.outcome,
      note: body.note ?? null,
      holeNumber: null,
      at: body.at ?? Date.now(),
    });
  }),
  createHandler<Api.DeleteVisitData, void>(
    'delete',
    '/flights/{flightId}/visits/{visitId}',
    ({ path }) => {
      remove(interventionRecords.interventions, ({ id }) => id === path.visitId);
    },
  ),
  createHandler<Api.SendMessageData, Api.SendMessageResponse>(
    'post',
    '/flights/{flightId}/messages',
    ({ path, body }) => addMockMessage({ ...body, ...path, template: body.template ?? null }),
  ),
  createHandler<Api.SendSkipRequestData, Api.SendSkipRequestResponse>(
    'post',
    '/flights/{flightId}/skip-requests',
    ({ path, body: { id, holeNumber } }) =>
      addMockMessage({
        ...path,
        id,
        body: `Please skip the rest of hole ${holeNumber}.`,
        skipHoleNumber: holeNumber,
      }),
  ),
  createHandler<Api.MarkRepliesReadData, void>(
    'post',
    '/flights/{flightId}/replies/read',
    ({ path }) => {
      for (const message of messageRecords.messages) {
        if (message.senderRole === 'golfer') message.ackAt ??= Date.now();
      }
      updateLiveFlight(path.flightId, { unreadReplyCount: 0 });
    },
  ),
];
