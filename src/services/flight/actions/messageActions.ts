import { messageBodyField } from '@fairpace/domain';
import { randomUUID } from 'expo-crypto';

import type { Message, SkipAnswerRequest } from '@/api/generated';

import { addFlightOperation } from './flightActions';
import type { FlightClient } from '../flightClient';

/** Each action resolves once it is on disk, and needs no connection. */
export interface MessageActions {
  /** Also acknowledges `readMessageIds`. */
  sendReply: (body: string, readMessageIds: string[]) => Promise<void>;
  acknowledgeMessage: (messageId: string) => Promise<void>;
  answerSkipRequest: (message: Message, answer: SkipAnswerRequest['answer']) => Promise<void>;
}

export function createMessageActions(client: FlightClient): MessageActions {
  return {
    sendReply: async (body, readMessageIds) => {
      await addFlightOperation(client, {
        type: 'reply',
        messageId: randomUUID(),
        body: messageBodyField.parse(body),
        readMessageIds,
      });
    },
    acknowledgeMessage: (messageId) =>
      addFlightOperation(client, { type: 'acknowledge_message', messageId }),
    answerSkipRequest: async ({ id: messageId, skipHoleNumber: holeNumber }, answer) => {
      if (holeNumber === null) throw new Error(`Message ${messageId} has no skipHoleNumber`);
      await addFlightOperation(client, { type: 'answer_skip', messageId, holeNumber, answer });
    },
  };
}

/** Ignores an alert that does not belong to the open flight. */
export async function acknowledgeAlert(client: FlightClient, alertId: string): Promise<void> {
  const { cachedFlight } = client.store.getState();
  if (cachedFlight?.flight.suspensions.some(({ id }) => id === alertId))
    await addFlightOperation(client, { type: 'acknowledge_suspension', suspensionId: alertId });
  else if (cachedFlight?.messages.some(({ id }) => id === alertId))
    await addFlightOperation(client, { type: 'acknowledge_message', messageId: alertId });
}
