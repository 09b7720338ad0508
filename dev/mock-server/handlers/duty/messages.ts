import { unionBy } from 'es-toolkit';

import type * as Api from '@/api/generated';

import { createHandler, findRecord } from '../../createHandler';
import { defineRecords } from '../../records';

interface MessageRecords {
  messages: Api.Message[];
  acknowledgedSuspensionIds: string[];
}

export const messageRecords = defineRecords<MessageRecords>(() => ({
  messages: [],
  acknowledgedSuspensionIds: [],
}));

/** Stores a message, by default a marshal's, and returns it. */
export function addMockMessage(overrides: Partial<Api.Message> = {}): Api.Message {
  const message: Api.Message = {
    id: `message-${messageRecords.messages.length + 1}`,
    flightId: 'flight-1',
    broadcastId: null,
    senderRole: 'marshal',
    senderName: null,
    body: 'Please close the gap',
    template: null,
    skipHoleNumber: null,
    skipAnswer: null,
    sentAt: Date.now(),
    ackAt: null,
    ...overrides,
  };
  messageRecords.messages = unionBy(messageRecords.messages, [message], ({ id }) => id);
  return message;
}

function updateMessage(id: string, changes: Partial<Api.Message>): Api.Message {
  return Object.assign(findRecord(messageRecords.messages, id), changes);
}

export const messageHandlers = [
  createHandler<Api.ListMessagesData, Api.ListMessagesResponse>(
    'get',
    '/flights/{flightId}/messages',
    () => messageRecords.messages,
  ),
  createHandler<Api.SendReplyData, Api.SendReplyResponse>(
    'post',
    '/flights/{flightId}/replies',
    ({ path, body }) => {
      for (const id of body.readMessageIds ?? []) updateMessage(id, { ackAt: Date.now() });
      return addMockMessage({
        id: body.id,
        body: body.body,
        sentAt: body.sentAt ?? Date.now(),
        flightId: path.flightId,
        senderRole: 'golfer',
      });
    },
  ),
  createHandler<Api.AcknowledgeMessageData, Api.AcknowledgeMessageResponse>(
    'post',
    '/flights/{flightId}/messages/{messageId}/acknowledgement',
    ({ path, body }) => updateMessage(path.messageId, { ackAt: body.at ?? Date.now() }),
  ),
  createHandler<Api.AnswerSkipRequestData, Api.AnswerSkipRequestResponse>(
    'post',
    '/flights/{flightId}/skip-requests/{messageId}/answer',
    ({ path, body }) =>
      updateMessage(path.messageId, { ackAt: body.at ?? Date.now(), skipAnswer: body.answer }),
  ),
  createHandler<Api.AcknowledgeSuspensionData, void>(
    'post',
    '/flights/{flightId}/suspensions/{suspensionId}/acknowledgement',
    ({ path }) => {
      messageRecords.acknowledgedSuspensionIds.push(path.suspensionId);
    },
  ),
];
