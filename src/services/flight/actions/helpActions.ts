import { randomUUID } from 'expo-crypto';

import type { HelpRequest } from '@/api/generated';

import { addFlightOperation } from './flightActions';
import type { FlightClient } from '../flightClient';
import type { FlightState } from '../flightStore';
import type { QueuedOperation } from '../outbox/operations';

export type QueuedHelpCall = QueuedOperation & { type: 'call_for_help' };

/** The open flight's latest call that has not reached the server. */
export function findQueuedHelpCall(state: FlightState): QueuedHelpCall | undefined {
  return state.queuedOperations
    .filter((operation) => operation.type === 'call_for_help')
    .findLast(({ flightId }) => flightId === state.cachedFlight?.flight.id);
}

/** Resolves once the call is on disk. It is sent at once, even during a backoff. */
export async function callForHelp(
  client: FlightClient,
  request: Pick<HelpRequest, 'reason' | 'position'>,
): Promise<void> {
  await addFlightOperation(client, { type: 'call_for_help', callId: randomUUID(), ...request });
  void client.sender.flushOutbox();
}

/** Also tells the server of a call that is still queued, since only its response may have been lost. */
export async function cancelHelpCall(client: FlightClient, callId: string): Promise<void> {
  await addFlightOperation(client, { type: 'cancel_help_call', callId });
  await client.outbox.removeOperations(
    client.store
      .getState()
      .queuedOperations.filter(
        (operation) => operation.type === 'call_for_help' && operation.callId === callId,
      ),
  );
}
