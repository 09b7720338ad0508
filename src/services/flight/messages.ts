import type { HoleLog } from '@fairpace/domain';
import { sortBy, unionBy } from 'es-toolkit';

import type { Message } from '@/api/generated';

import type { Operation } from './outbox/operations';

export function isUnread({ senderRole, ackAt, skipAnswer }: Message): boolean {
  return senderRole !== 'golfer' && ackAt === null && skipAnswer !== 'lapsed';
}

/** Marks a skip request whose hole the flight has left, before the server knows of it. */
export function markIfLapsed(message: Message, holeLogs: readonly HoleLog[]): Message {
  const hasLeftHole = holeLogs.some(
    ({ holeNumber, leftAt }) => holeNumber === message.skipHoleNumber && leftAt !== null,
  );
  return hasLeftHole && !message.skipAnswer ? { ...message, skipAnswer: 'lapsed' } : message;
}

/** An acknowledgement or answer is never undone, so responses and events can arrive in any order. */
export function mergeMessages(stored: Message[], received: Message[]): Message[] {
  const updated = received.map((message) => {
    const previous = stored.find(({ id }) => id === message.id);
    return {
      ...message,
      ackAt: message.ackAt ?? previous?.ackAt ?? null,
      skipAnswer: message.skipAnswer ?? previous?.skipAnswer ?? null,
    };
  });
  return sortBy(
    unionBy(updated, stored, ({ id }) => id),
    ['sentAt', 'id'],
  );
}

function createReply({ messageId, flightId, body, at }: Operation & { type: 'reply' }): Message {
  return {
    id: messageId,
    flightId,
    broadcastId: null,
    senderRole: 'golfer',
    senderName: null,
    body,
    template: null,
    skipHoleNumber: null,
    skipAnswer: null,
    sentAt: at,
    ackAt: null,
  };
}

function applyMessageOperation(messages: Message[], operation: Operation): Message[] {
  const acknowledgeMessages = (
    isMatch: (message: Message) => boolean,
    answer: Message['skipAnswer'] = null,
  ): Message[] =>
    messages.map((message) =>
      isMatch(message)
        ? {
            ...message,
            ackAt: message.ackAt ?? operation.at,
            skipAnswer: message.skipAnswer ?? answer,
          }
        : message,
    );

  switch (operation.type) {
    case 'reply':
      return unionBy(
        acknowledgeMessages(({ id }) => operation.readMessageIds?.includes(id) ?? false),
        [createReply(operation)],
        ({ id }) => id,
      );
    case 'acknowledge_message':
      return acknowledgeMessages(({ id }) => id === operation.messageId);
    case 'answer_skip':
      return acknowledgeMessages(({ id }) => id === operation.messageId, operation.answer);
    case 'acknowledge_suspension':
      return acknowledgeMessages(({ broadcastId }) => broadcastId === operation.suspensionId);
    default:
      return messages;
  }
}

/** The thread of flight `flightId` as it will be once the server has received `operations`. */
export function applyMessageOperations(
  flightId: string,
  messages: Message[],
  operations: Operation[],
): Message[] {
  return operations
    .filter((operation) => operation.flightId === flightId)
    .reduce(applyMessageOperation, messages);
}
