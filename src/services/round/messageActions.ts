import { messageBodyField } from '@fairpace/domain';
import { randomUUID } from 'expo-crypto';

import type { Message, SkipAnswerRequest } from '@/api/generated';

import { addRoundOperation } from './roundActions';
import type { RoundClient } from './roundClient';

/** Each action resolves once it is on disk, and needs no connection. */
export interface MessageActions {
  /** Also acknowledges `readMessageIds`. */
  sendReply: (body: string, readMessageIds: string[]) => Promise<void>;
  acknowledgeMessage: (messageId: string) => Promise<void>;
  answerSkipRequest: (message: Message, answer: SkipAnswerRequest['answer']) => Promise<void>;
}

export function createMessageActions(client: RoundClient): MessageActions {
  return {
    sendReply: async (body, readMessageIds) => {
      await addRoundOperation(client, {
        type: 'reply',
        messageId: randomUUID(),
        body: messageBodyField.parse(body),
        readMessageIds,
      });
    },
    acknowledgeMessage: (messageId) =>
      addRoundOperation(client, { type: 'acknowledge_message', messageId }),
    answerSkipRequest: async ({ id: messageId, skipHoleNumber: holeNumber }, answer) => {
      if (holeNumber === null) throw new Error(`Message ${messageId} has no skipHoleNumber`);
      await addRoundOperation(client, { type: 'answer_skip', messageId, holeNumber, answer });
    },
  };
}

/** Ignores an alert that does not belong to the open round. */
export async function acknowledgeAlert(client: RoundClient, alertId: string): Promise<void> {
  const { round } = client.store.getState();
  if (round?.flight.suspensions.some(({ id }) => id === alertId))
    await addRoundOperation(client, { type: 'acknowledge_suspension', suspensionId: alertId });
  else if (round?.messages.some(({ id }) => id === alertId))
    await addRoundOperation(client, { type: 'acknowledge_message', messageId: alertId });
}
